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
  /** For a part of a screen: no mascot, and Retry is not the main button. */
  isCompact?: boolean;
}

/** What a query shows while it has no data: the loading, offline or error state. */
export function QueryFallback({ query, skeleton, isCompact }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const mascot = isCompact ? undefined : 'lacedHen';
  if (query.isPaused) {
    return (
      <EmptyState mascot={mascot} title={t('common.loadFailed')} message={t('common.loadsWhenOnline')} />
    );
  }
  if (!query.error) return <SkeletonGroup>{skeleton}</SkeletonGroup>;
  return (
    <EmptyState
      mascot={mascot}
      title={t('common.loadFailed')}
      message={getErrorMessage(query.error)}
      action={{
        label: t('common.retry'),
        icon: RotateCw,
        variant: isCompact ? 'secondary' : 'primary',
        onPress: query.refetch,
      }}
    />
  );
}
