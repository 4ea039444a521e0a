import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSetFavorite } from '@/hooks/favorites/useFavorites';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { Chicken, SwipeAction } from '@/types/api';
import { SwipeButtons } from './SwipeButtons';
import { SwipeCard, type SwipeCardHandle } from './SwipeCard';

interface CardStackProps {
  topCard: Chicken;
  nextCard: Chicken | undefined;
  lastSwipedId: string | undefined;
  onSwipe: (card: Chicken, action: SwipeAction) => void;
}

export function CardStack({ topCard, nextCard, lastSwipedId, onSwipe }: CardStackProps): ReactNode {
  const marginBottom = useBottomInset() + (useIsShortWindow() ? 4 : 16);
  const setFavorite = useSetFavorite();
  const topCardRef = useRef<SwipeCardHandle>(null);
  const revealProgress = useSharedValue(0);
  // One keyed list, so that the next card stays mounted when it becomes the top card.
  const cardsBackToFront = nextCard ? [nextCard, topCard] : [topCard];

  return (
    <View className="flex-1 px-3 pt-1" style={{ marginBottom }}>
      <View className="-mb-8 flex-1">
        {cardsBackToFront.map((card) => (
          <SwipeCard
            key={card.id}
            ref={card === topCard ? topCardRef : undefined}
            chicken={card}
            isTop={card === topCard}
            isRestored={card === topCard && card.id === lastSwipedId}
            revealProgress={revealProgress}
            onSwipe={onSwipe}
          />
        ))}
      </View>
      <SwipeButtons
        isFavorite={topCard.isFavorite}
        onSwipe={(action) => topCardRef.current?.startExit(action)}
        onFavoriteChange={(isFavorite) => setFavorite.mutate({ chickenId: topCard.id, isFavorite })}
      />
    </View>
  );
}
