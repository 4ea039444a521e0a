import { keepPreviousData } from '@tanstack/react-query';
import { getBreedSummaries, searchChickens, searchUsers } from '@/services/search-service';
import type { BreedSummaryPage, ChickenPage, QueryOf, UserDetailPage } from '@/types/api';
import { queryKeys } from '../query/query-keys';
import { PERSIST_FIRST_PAGE } from '../query/query-persistence';
import { type PagedQuery, usePagedQuery } from '../query/usePagedQuery';

export type SearchFilters = Omit<QueryOf<'searchChickens'>, 'query' | 'cursor'>;

export function useChickenSearch(query: string, filters: SearchFilters): PagedQuery<ChickenPage> {
  return usePagedQuery({
    queryKey: [...queryKeys.search, 'chickens', query, filters],
    getPage: (cursor) => searchChickens({ ...filters, query, cursor }),
    placeholderData: keepPreviousData,
  });
}

export function useUserSearch(query: string): PagedQuery<UserDetailPage> {
  return usePagedQuery({
    queryKey: [...queryKeys.search, 'users', query],
    getPage: (cursor) => searchUsers({ query, cursor }),
    placeholderData: keepPreviousData,
  });
}

export function useBreedSummaries(): PagedQuery<BreedSummaryPage> {
  return usePagedQuery({
    queryKey: [...queryKeys.search, 'breeds'],
    getPage: getBreedSummaries,
    ...PERSIST_FIRST_PAGE,
  });
}
