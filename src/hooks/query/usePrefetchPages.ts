import { useEffect } from 'react';
import type { PagedQuery } from './usePagedQuery';

/** Loads the pages of `query` without scrolling. After a failure it continues at the next refetch. */
export function usePrefetchPages(query: PagedQuery<unknown>, maxPageCount: number): void {
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const pageCount = data?.pages.length ?? 0;
  const canFetchNextPage = hasNextPage && fetchStatus === 'idle' && !isError;

  useEffect(() => {
    if (canFetchNextPage && pageCount < maxPageCount) void fetchNextPage({ cancelRefetch: false });
  }, [canFetchNextPage, pageCount, maxPageCount, fetchNextPage]);
}
