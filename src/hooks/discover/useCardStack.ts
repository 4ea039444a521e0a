import { useFocusEffect } from 'expo-router';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { getDiscoverPage } from '@/services/discover-service';
import type { DiscoverFilters } from '@/stores/discover-filters-store';
import { useSwipeStore } from '@/stores/swipe-store';
import type { Chicken, ChickenPage } from '@/types/api';
import { queryClient } from '../query/query-client';
import { queryKeys } from '../query/query-keys';
import { PERSIST_ALL } from '../query/query-persistence';
import { type PagedQuery, usePagedItems, usePagedQuery } from '../query/usePagedQuery';
import { getDiscoverQueryKey, removeSwipedPages } from './discover-cache';
import { usePhotoPrefetch } from './usePhotoPrefetch';
import { usePinnedCards } from './usePinnedCards';

/** The next page is requested when this many cards remain. */
const NEXT_PAGE_THRESHOLD = 10;

interface CardStack {
  query: PagedQuery<ChickenPage>;
  /** The top card comes first. */
  cards: Chicken[];
  pinCard: (card: Chicken) => void;
}

function refetchStaleCards(): void {
  void queryClient.refetchQueries(
    { queryKey: queryKeys.discover, type: 'active', stale: true },
    { cancelRefetch: false },
  );
}

export function useCardStack(filters: DiscoverFilters): CardStack {
  const query = usePagedQuery({
    queryKey: getDiscoverQueryKey(filters),
    getPage: (cursor) => getDiscoverPage({ ...filters, cursor }),
    ...PERSIST_ALL,
  });
  const swipes = useSwipeStore((state) => state.swipes);
  const swipedIds = useMemo(() => new Set(swipes.map((swipe) => swipe.chickenId)), [swipes]);
  const { cards, pinCard } = usePinnedCards(filters, usePagedItems(query), swipedIds);
  usePhotoPrefetch(cards);
  useFocusEffect(refetchStaleCards);

  const loadNextPage = useEffectEvent(() => {
    if (!query.hasNextPage) return;
    removeSwipedPages(filters, swipedIds);
    void query.fetchNextPage({ cancelRefetch: false });
  });
  // Runs after each swipe and each response, so a failed request is repeated by the next swipe and not in a loop.
  useEffect(() => {
    if (cards.length <= NEXT_PAGE_THRESHOLD) loadNextPage();
  }, [cards.length, query.dataUpdatedAt]);

  return { query, cards, pinCard };
}
