import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { Page } from '@/types/api';
import { queryClient } from './query-client';

/** Applies `update` to each cached page of the paged queries whose key starts with `queryKey`. */
export function updatePagedItems<Item>(
  queryKey: QueryKey,
  update: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, items: update(page.items, index) })),
      },
  );
}
