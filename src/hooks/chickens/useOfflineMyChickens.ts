import type { InfiniteData } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Chicken, OwnChickenPage, Sex } from '@/types/api';
import { matchesQuery } from '@/utils/text';
import { useIsOnline } from '../query/app-status';
import { mapPagedItems } from '../query/paged-cache';
import { type PagedQuery, usePagedItems, usePagedQuery } from '../query/usePagedQuery';
import { usePrefetchPages } from '../query/usePrefetchPages';
import { useDebouncedValue } from '../useDebouncedValue';
import { getMyChickensOptions, OFFLINE_PAGE_COUNT, useMyChickens } from './useMyChickens';

/** Like `useMyChickens`, but filters the cached chickens and asks the server only if they are incomplete. */
export function useOfflineMyChickens(query: string, sex: Sex | undefined): PagedQuery<OwnChickenPage> {
  const filterPages = useCallback(
    (data: InfiniteData<OwnChickenPage>) => {
      const isMatch = (chicken: Chicken): boolean =>
        (!sex || chicken.sex === sex) && matchesQuery([chicken.name, chicken.bandNumber ?? ''], query);
      return mapPagedItems(data, (chickens) => chickens.filter(isMatch));
    },
    [query, sex],
  );
  const cachedResult = usePagedQuery({ ...getMyChickensOptions(), select: filterPages });
  const hasCachedMatches = usePagedItems(cachedResult).length > 0;

  usePrefetchPages(cachedResult, OFFLINE_PAGE_COUNT);

  const debouncedQuery = useDebouncedValue(query);
  const needsServer = useIsOnline() && cachedResult.hasNextPage;
  const serverResult = useMyChickens(needsServer ? { query: debouncedQuery, sex } : {});
  const isServerResultCurrent = debouncedQuery === query && !serverResult.isPlaceholderData;

  if (!needsServer) return cachedResult;
  return (serverResult.isSuccess && isServerResultCurrent) || !hasCachedMatches ? serverResult : cachedResult;
}
