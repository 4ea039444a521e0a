import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Chicken } from '@/types/api';
import { getChickenQueryOptions } from './useChicken';

/**
 * Withholds a cached chicken until its refetch has ended or paused. A save replaces the whole media list, so a form
 * that started from a stale copy would delete the newer photos.
 */
export function useFreshChicken(chickenId: string): { query: UseQueryResult<Chicken>; chicken?: Chicken } {
  const query = useQuery({ ...getChickenQueryOptions(chickenId), refetchOnMount: 'always' });
  const [hasSettled, setHasSettled] = useState(false);
  if (!hasSettled && !query.isFetching) setHasSettled(true);
  return { query, chicken: hasSettled ? query.data : undefined };
}
