import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { SHADOWS } from '@/constants/theme';
import type { PagedQuery } from '@/hooks/query/usePagedQuery';
import { useThemeColors } from '@/hooks/useThemeColors';

interface ResultsContainerProps {
  results: PagedQuery<unknown>;
  /** Identifies the search that `results` was requested for. */
  searchKey: string;
  children: ReactNode;
}

/** Dims the previous search's list while the next loads, then remounts it to reset its scroll position. */
export function ResultsContainer({ results, searchKey, children }: ResultsContainerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { isPlaceholderData, isFetching } = results;
  const [loadedSearchKey, setLoadedSearchKey] = useState(searchKey);
  if (!isPlaceholderData && loadedSearchKey !== searchKey) setLoadedSearchKey(searchKey);

  return (
    <View className="flex-1">
      <View
        key={loadedSearchKey}
        className={clsx('flex-1', isPlaceholderData ? 'opacity-50' : 'opacity-100')}
      >
        {children}
      </View>
      {isPlaceholderData && isFetching && (
        <View className="absolute top-5 self-center rounded-full bg-surface p-2.5" style={SHADOWS.floating}>
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        </View>
      )}
    </View>
  );
}
