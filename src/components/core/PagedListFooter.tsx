import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { PagedQuery } from '@/hooks/query/usePagedQuery';
import { useThemeColors } from '@/hooks/useThemeColors';
import { getErrorMessage } from '@/utils/error-message';
import { Button } from './Button';
import { Text } from './Text';

/** Below loaded items: a spinner for the next page, or the failure of a refresh or of the next page. */
export function PagedListFooter({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} className="py-5" />;
  }
  if (!query.error) return null;
  return (
    <View className="items-center gap-2 py-4">
      <Text variant="small" color="muted" className="text-center">
        {getErrorMessage(query.error)}
      </Text>
      <Button
        label={t('common.retry')}
        variant="secondary"
        size="small"
        isLoading={query.isFetching}
        onPress={query.isFetchNextPageError ? query.fetchNextPage : query.refetch}
      />
    </View>
  );
}
