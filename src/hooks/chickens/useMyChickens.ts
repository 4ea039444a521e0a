import { keepPreviousData } from '@tanstack/react-query';
import { getMyChickens } from '@/services/chickens-service';
import type { OwnChickenPage, Sex } from '@/types/api';
import { queryKeys } from '../query/query-keys';
import { getPersistOptions } from '../query/query-persistence';
import { type PagedQuery, type PagedQueryOptions, usePagedQuery } from '../query/usePagedQuery';

/** These pages load without scrolling and stay on the phone, so that they can be searched offline. */
export const OFFLINE_PAGE_COUNT = 5;

interface MyChickensFilters {
  query?: string;
  sex?: Sex;
}

export function getMyChickensOptions({
  query,
  sex,
}: MyChickensFilters = {}): PagedQueryOptions<OwnChickenPage> {
  const filters = { query: query?.trim() || undefined, sex };
  const isFiltered = Boolean(filters.query || filters.sex);
  return {
    queryKey: [...queryKeys.myChickens, filters],
    getPage: (cursor) => getMyChickens({ ...filters, cursor }),
    ...(isFiltered ? { placeholderData: keepPreviousData } : getPersistOptions(OFFLINE_PAGE_COUNT)),
  };
}

export function useMyChickens(filters?: MyChickensFilters): PagedQuery<OwnChickenPage> {
  return usePagedQuery(getMyChickensOptions(filters));
}
