import { keepPreviousData } from '@tanstack/react-query';
import { getMyChickens } from '@/services/chickens-service';
import type { OwnChickenPage, Sex } from '@/types/api';
import { queryKeys } from '../query/query-keys';
import { PERSIST_ALL } from '../query/query-persistence';
import { type PagedQuery, usePagedQuery } from '../query/usePagedQuery';

export function useMyChickens({
  query,
  sex,
}: { query?: string; sex?: Sex } = {}): PagedQuery<OwnChickenPage> {
  const filters = { query: query?.trim() || undefined, sex };
  const isFiltered = Boolean(filters.query || filters.sex);
  return usePagedQuery({
    queryKey: [...queryKeys.myChickens, filters],
    getPage: (cursor) => getMyChickens({ ...filters, cursor }),
    ...(isFiltered ? { placeholderData: keepPreviousData } : PERSIST_ALL),
  });
}
