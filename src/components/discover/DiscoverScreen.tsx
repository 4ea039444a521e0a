import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/core/Screen';
import { useCardStack } from '@/hooks/discover/useCardStack';
import { useSwipe } from '@/hooks/swipes/useSwipe';
import { useUndoPass } from '@/hooks/swipes/useUndoPass';
import { useDiscoverFiltersStore } from '@/stores/discover-filters-store';
import type { Chicken, SwipeAction } from '@/types/api';
import { CardStack } from './CardStack';
import { CardStackFallback } from './CardStackFallback';
import { DiscoverHeader } from './DiscoverHeader';

export function DiscoverScreen(): ReactNode {
  const { t } = useTranslation();
  const filters = useDiscoverFiltersStore((state) => state.filters);
  const { query, cards, pinCard } = useCardStack(filters);
  const swipeChicken = useSwipe();
  const [lastSwipedCard, setLastSwipedCard] = useState<Chicken>();
  const undoPass = useUndoPass(lastSwipedCard?.id);
  const [topCard, nextCard] = cards;

  const swipeCard = useCallback(
    (card: Chicken, action: SwipeAction) => {
      swipeChicken(card.id, action);
      setLastSwipedCard(card);
    },
    [swipeChicken],
  );

  function restoreLastCard(): void {
    undoPass?.();
    if (lastSwipedCard) pinCard(lastSwipedCard);
  }

  return (
    <Screen
      header={<DiscoverHeader filters={filters} canUndo={undoPass !== undefined} onUndo={restoreLastCard} />}
      offlineMessage={t('common.offline')}
    >
      {topCard ? (
        <CardStack
          topCard={topCard}
          nextCard={nextCard}
          lastSwipedId={lastSwipedCard?.id}
          onSwipe={swipeCard}
        />
      ) : (
        <CardStackFallback query={query} filters={filters} />
      )}
    </Screen>
  );
}
