import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { Page } from '@/types/api';
import { queryClient } from './query-client';

type ItemsUpdate<Item> = (items: Item[], pageIndex: number) => Item[];

/** Returns `data` with `update` applied to the items of each page. */
export function mapPagedItems<ListPage extends Page<unknown>>(
  data: InfiniteData<ListPage>,
  update: ItemsUpdate<ListPage['items'][number]>,
): InfiniteData<ListPage> {
  return { ...data, pages: data.pages.map((page, index) => ({ ...page, items: update(page.items, index) })) };
}

/** Applies `update` to each cached page of the paged queries whose key starts with `queryKey`. */
export function updatePagedItems<Item>(queryKey: QueryKey, update: ItemsUpdate<Item>): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) => data && mapPagedItems(data, update),
  );
}
