import type { UseQueryResult } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/utils/error-message';
import { EmptyState } from './EmptyState';
import { SkeletonGroup } from './Skeleton';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch: () => unknown };
  /** `Skeleton` blocks in the shape of the content. */
  skeleton: ReactNode;
}

/** What a query shows while it has no data: the loading, offline or error state. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <EmptyState mascot="lacedHen" title={t('common.loadFailed')} message={t('common.loadsWhenOnline')} />
    );
  }
  if (!query.error) return <SkeletonGroup>{skeleton}</SkeletonGroup>;
  return (
    <EmptyState
      mascot="lacedHen"
      title={t('common.loadFailed')}
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), icon: RotateCw, onPress: query.refetch }}
    />
  );
}
