import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/core/EmptyState';
import { QueryFallback } from '@/components/core/QueryFallback';
import { ScrollContainer } from '@/components/core/ScrollContainer';
import { Skeleton } from '@/components/core/Skeleton';
import { applyFilters } from '@/hooks/discover/discover-cache';
import type { PagedQuery } from '@/hooks/query/usePagedQuery';
import { useOutboxEntries } from '@/hooks/session/session-services';
import { useClearPasses } from '@/hooks/swipes/useClearPasses';
import { countFilters, type DiscoverFilters } from '@/stores/discover-filters-store';
import type { ChickenPage } from '@/types/api';

interface CardStackFallbackProps {
  query: PagedQuery<ChickenPage>;
  filters: DiscoverFilters;
}

function CardSkeleton(): ReactNode {
  return (
    <View className="-mx-2 mb-8 mt-1 grow justify-end gap-3 px-5">
      <Skeleton className="absolute inset-0 rounded-swipe-card" />
      <View className="h-8 w-44 rounded-full bg-surface" />
      <View className="h-4 w-28 rounded-full bg-surface" />
      <View className="h-7 w-64 rounded-full bg-surface" />
      <View className="-mb-8 mt-2 flex-row items-center justify-center gap-7">
        <Skeleton className="h-16 w-16 rounded-full border-4 border-background" />
        <Skeleton className="h-control w-control rounded-full border-4 border-background" />
        <Skeleton className="h-16 w-16 rounded-full border-4 border-background" />
      </View>
    </View>
  );
}

function EmptyCardStack({ query, filters }: CardStackFallbackProps): ReactNode {
  const { t } = useTranslation();
  const clearPasses = useClearPasses();
  // A pass that reaches the server after the passes were cleared would hide its chicken again.
  const hasQueuedSwipes = useOutboxEntries((entries) => entries.some((entry) => entry.kind === 'swipe'));
  const hasFilters = countFilters(filters) > 0;
  return (
    <EmptyState
      mascot="rooster"
      title={t(hasFilters ? 'discover.emptyTitle' : 'discover.emptyUnfilteredTitle')}
      message={t(clearPasses.isSuccess ? 'discover.noPassedChickens' : 'discover.emptyMessage')}
      action={
        hasFilters
          ? { label: t('discover.filters.reset'), onPress: () => applyFilters({}) }
          : { label: t('discover.checkForNew'), isLoading: query.isFetching, onPress: query.refetch }
      }
    >
      <Button
        label={t('discover.showPassed')}
        icon={RotateCcw}
        variant="text"
        size="small"
        isDisabled={hasQueuedSwipes}
        isLoading={clearPasses.isPending}
        onPress={clearPasses.mutate}
      />
    </EmptyState>
  );
}

/** What Discover shows without a card: the loading, offline, error or empty state. */
export function CardStackFallback({ query, filters }: CardStackFallbackProps): ReactNode {
  const isExhausted = query.isSuccess && !query.hasNextPage;
  return (
    <ScrollContainer>
      {isExhausted ? (
        <EmptyCardStack query={query} filters={filters} />
      ) : (
        <QueryFallback query={query} skeleton={<CardSkeleton />} />
      )}
    </ScrollContainer>
  );
}
