import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { countFilters, type DiscoverFilters, useDiscoverFiltersStore } from '@/stores/discover-filters-store';
import type { Chicken, ChickenPage } from '@/types/api';
import { updatePagedItems } from '../query/paged-cache';
import { queryClient } from '../query/query-client';
import { queryKeys } from '../query/query-keys';

type CardPages = InfiniteData<ChickenPage>;

export function getDiscoverQueryKey(filters: DiscoverFilters): QueryKey {
  return [...queryKeys.discover, filters];
}

/** Returns the ids of the cards of every cached filter combination. */
export function getCachedCardIds(): string[] {
  return queryClient
    .getQueriesData<CardPages>({ queryKey: queryKeys.discover })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items.map((chicken) => chicken.id));
}

export function removeCachedCard(chickenId: string): void {
  updatePagedItems<Chicken>(queryKeys.discover, (cards) => cards.filter(({ id }) => id !== chickenId));
}

/** Bounds the offline cache to three card stacks: the unfiltered one, the previous one and the new one. */
export function applyFilters(filters: DiscoverFilters): void {
  const nextQuery = queryClient.getQueryCache().find({ queryKey: getDiscoverQueryKey(filters) });
  queryClient.removeQueries({
    queryKey: queryKeys.discover,
    predicate: (query) =>
      query !== nextQuery &&
      query.getObserversCount() === 0 &&
      countFilters(query.queryKey[1] as DiscoverFilters) > 0,
  });
  useDiscoverFiltersStore.setState({ filters });
}

/** A refetch requests as many pages as are cached, so pages without an unswiped card must not accumulate. */
export function removeSwipedPages(filters: DiscoverFilters, swipedIds: Set<string>): void {
  queryClient.setQueryData<CardPages>(getDiscoverQueryKey(filters), (data) => {
    if (!data) return undefined;
    // The last page holds the next cursor.
    const pages = data.pages.filter(
      (page) => page === data.pages.at(-1) || page.items.some(({ id }) => !swipedIds.has(id)),
    );
    if (pages.length === data.pages.length) return undefined;
    // The first parameter stays empty, so that a refetch starts at the newest chicken.
    return { pages, pageParams: data.pageParams.slice(0, pages.length) };
  });
}
