import { type InfiniteData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hasErrorCode } from '@/services/api-error';
import type { Chicken, Page } from '@/types/api';
import { getChickenQueryOptions } from '../chickens/useChicken';
import { removeCachedCard } from '../discover/discover-cache';
import { queryClient } from '../query/query-client';
import { queryKeys } from '../query/query-keys';

/** An item of any list. Some are chickens, some wrap one, and the rest have none of these properties. */
type ListItem = Partial<Chicken> & { chicken?: Partial<Chicken> | null };

function findListedChicken(chickenId: string): Chicken | undefined {
  const { discover, favorites, likes, myChickens, search, users } = queryKeys;
  return [discover, favorites, myChickens, search, users, likes]
    .flatMap((queryKey) => queryClient.getQueriesData<Partial<InfiniteData<Page<ListItem>>>>({ queryKey }))
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .map((item) => item.chicken ?? item)
    .find((item): item is Chicken => item.id === chickenId && item.media !== undefined);
}

/** Starts with the chicken's copy from any cached list, and always asks the server for the current one. */
export function useChickenDetail(chickenId: string): {
  query: UseQueryResult<Chicken>;
  isUnavailable: boolean;
} {
  const query = useQuery({
    ...getChickenQueryOptions(chickenId),
    initialData: () => findListedChicken(chickenId),
    staleTime: 0,
  });
  const isUnavailable = hasErrorCode(query.error, 'not_found');

  useEffect(() => {
    if (isUnavailable) removeCachedCard(chickenId);
  }, [isUnavailable, chickenId]);

  return { query, isUnavailable };
}
