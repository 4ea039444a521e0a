import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChickenGridSkeleton, ChickenTile } from '@/components/chicken/ChickenTile';
import { EmptyState } from '@/components/core/EmptyState';
import { PagedList } from '@/components/core/PagedList';
import { type SearchFilters, useChickenSearch } from '@/hooks/search/useSearch';
import { ResultsContainer } from './ResultsContainer';

interface ChickenResultsProps {
  query: string;
  filters: SearchFilters;
  onClearQuery: () => void;
  /** Omitted while no filter is set. */
  onResetFilters?: () => void;
}

export function ChickenResults({
  query,
  filters,
  onClearQuery,
  onResetFilters,
}: ChickenResultsProps): ReactNode {
  const { t } = useTranslation();
  const results = useChickenSearch(query, filters);
  return (
    <ResultsContainer results={results} searchKey={JSON.stringify([query, filters])}>
      <PagedList
        query={results}
        numColumns={2}
        getKey={(chicken) => chicken.id}
        renderItem={(chicken) => <ChickenTile chicken={chicken} />}
        skeleton={<ChickenGridSkeleton />}
        empty={
          <EmptyState
            mascot="bantam"
            title={t('search.noChickensTitle')}
            message={t(onResetFilters ? 'search.noChickensWithFilters' : 'search.noChickensMessage')}
            action={
              onResetFilters
                ? { label: t('discover.filters.reset'), onPress: onResetFilters }
                : { label: t('search.clear'), onPress: onClearQuery }
            }
          />
        }
      />
    </ResultsContainer>
  );
}
