import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getChicken } from '@/services/chickens-service';
import type { Chicken } from '@/types/api';
import { queryKeys } from '../query/query-keys';

export function getChickenQueryOptions(chickenId: string): {
  queryKey: QueryKey;
  queryFn: () => Promise<Chicken>;
} {
  return { queryKey: [...queryKeys.chicken, chickenId], queryFn: () => getChicken(chickenId) };
}

export function useChicken(chickenId: string): UseQueryResult<Chicken> {
  return useQuery(getChickenQueryOptions(chickenId));
}
