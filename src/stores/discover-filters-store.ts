import type { QueryOf } from '@/types/api';
import { createPersistedStore } from './create-persisted-store';

export type DiscoverFilters = Omit<QueryOf<'getDiscoverPage'>, 'cursor'>;

export const useDiscoverFiltersStore = createPersistedStore<{ filters: DiscoverFilters }>(
  'discover-filters',
  { filters: {} },
);

export function countFilters(filters: DiscoverFilters): number {
  const { province, region, breed, sex, isOpenForBreeding } = filters;
  return [province ?? region, breed, sex, isOpenForBreeding].filter(Boolean).length;
}
