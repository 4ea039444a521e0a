import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { hasErrorCode } from '@/services/api-error';
import type { DiscoverFilters } from '@/stores/discover-filters-store';
import type { Chicken } from '@/types/api';
import { getChickenQueryOptions } from '../chickens/useChicken';

/** The top card, and the one that a drag reveals. */
const VISIBLE_CARD_COUNT = 2;

/** Returns those of `cards` that the server still offers, assuming so until it has answered. */
function useAvailableCards(cards: Chicken[]): Chicken[] {
  const results = useQueries({
    queries: cards.map((card) => ({ ...getChickenQueryOptions(card.id), initialData: card, staleTime: 0 })),
  });
  return results.flatMap(({ data, error }) =>
    data?.flockStatus === 'in_flock' && !data.isLiked && !hasErrorCode(error, 'not_found') ? [data] : [],
  );
}

/**
 * Returns the unswiped cards, with the visible ones kept in front of whatever a refetch brings.
 * A visible card that a refetch omits is either unavailable or on a later page, so it is requested separately.
 */
export function usePinnedCards(
  filters: DiscoverFilters,
  loadedCards: Chicken[],
  swipedIds: Set<string>,
): { cards: Chicken[]; pinCard: (card: Chicken) => void } {
  const [pinned, setPinned] = useState({ filters, cards: [] as Chicken[] });
  const pinnedCards = pinned.filters === filters ? pinned.cards.filter(({ id }) => !swipedIds.has(id)) : [];
  const omittedCards = useAvailableCards(
    pinnedCards.filter(({ id }) => !loadedCards.some((card) => card.id === id)),
  );

  const cardsById = new Map([...omittedCards, ...loadedCards].map((card) => [card.id, card]));
  const orderedIds = new Set([...pinnedCards, ...loadedCards].map(({ id }) => id));
  const cards = [...orderedIds].filter((id) => !swipedIds.has(id)).flatMap((id) => cardsById.get(id) ?? []);

  const visibleCards = cards.slice(0, VISIBLE_CARD_COUNT);
  if (pinned.filters !== filters || !shallow(visibleCards, pinned.cards)) {
    setPinned({ filters, cards: visibleCards });
  }
  return { cards, pinCard: (card) => setPinned({ filters, cards: [card, ...visibleCards] }) };
}
