import { memo, type ReactNode, type Ref, useImperativeHandle } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import type { Chicken, SwipeAction } from '@/types/api';
import { CardFace } from './CardFace';
import { SwipeStamp } from './SwipeStamp';
import { useSwipeGesture } from './useSwipeGesture';

const TILT_DEG_PER_WINDOW_WIDTH = 20;
/** In window widths. The corner of a tilted card needs more than one. */
const EXIT_DISTANCE = 1.4;
const NEXT_CARD_SCALE = 0.93;

export interface SwipeCardHandle {
  /** Plays the swipe animation and then calls `onSwipe`. Ignored while the card is already leaving. */
  startExit: (action: SwipeAction) => void;
}

interface SwipeCardProps {
  chicken: Chicken;
  isTop: boolean;
  isRestored: boolean;
  /** How far the top card has uncovered the next one, from 0 to 1. The top card writes it. */
  revealProgress: SharedValue<number>;
  onSwipe: (chicken: Chicken, action: SwipeAction) => void;
  ref?: Ref<SwipeCardHandle>;
}

export const SwipeCard = memo(function SwipeCard(props: SwipeCardProps): ReactNode {
  const { chicken, isTop, isRestored, revealProgress, onSwipe, ref } = props;
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const { gesture, motion, startExit, isAtRest } = useSwipeGesture({
    chickenId: chicken.id,
    isTop,
    isRestored,
    onExited: (action) => onSwipe(chicken, action),
  });
  const { dragX, dragY, exitDirection, exitProgress } = motion;
  useImperativeHandle(ref, () => ({ startExit }));

  useAnimatedReaction(
    () => Math.min(Math.abs(dragX.get()) / width + exitProgress.get(), 1),
    (progress) => {
      if (isTop) revealProgress.set(progress);
    },
  );

  const cardStyle = useAnimatedStyle(() => {
    if (isMotionReduced) {
      return { opacity: 1 - exitProgress.get(), transform: [{ translateX: dragX.get() }] };
    }
    const offsetX = dragX.get() + exitDirection.get() * exitProgress.get() * width * EXIT_DISTANCE;
    return {
      transform: [
        { translateX: offsetX },
        { translateY: dragY.get() },
        { rotate: `${((offsetX / width) * TILT_DEG_PER_WINDOW_WIDTH).toFixed(2)}deg` },
        { scale: isTop ? 1 : interpolate(revealProgress.get(), [0, 1], [NEXT_CARD_SCALE, 1]) },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID={isTop ? 'top-card' : undefined}
        aria-hidden={!isTop}
        pointerEvents={isTop ? 'auto' : 'none'}
        style={[StyleSheet.absoluteFill, cardStyle]}
      >
        <CardFace chicken={chicken} isTop={isTop} canTap={() => isTop && isAtRest()} />
        <SwipeStamp action="like" motion={motion} />
        <SwipeStamp action="pass" motion={motion} />
      </Animated.View>
    </GestureDetector>
  );
});
