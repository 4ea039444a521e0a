import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Page } from '@/types/api';

type Cursor = string | undefined;

export type PagedQuery<ListPage> = UseInfiniteQueryResult<InfiniteData<ListPage>>;

export type PagedQueryOptions<ListPage> = Omit<
  UseInfiniteQueryOptions<ListPage, Error, InfiniteData<ListPage>, QueryKey, Cursor>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam'
> & { getPage: (cursor: Cursor) => Promise<ListPage> };

/** An infinite query over an API list. */
export function usePagedQuery<ListPage extends Page<unknown>>({
  getPage,
  ...options
}: PagedQueryOptions<ListPage>): PagedQuery<ListPage> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => getPage(pageParam),
    initialPageParam: undefined as Cursor,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** Returns the items of all loaded pages. */
export function usePagedItems<Item>({ data }: PagedQuery<Page<Item>>): Item[] {
  return useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
}
