import { selectionAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import type { SwipeAction } from '@/types/api';
import { getReleaseAction, SWIPE_DISTANCE } from './swipe-threshold';

const RETURN_SPRING = { duration: 350, dampingRatio: 0.75 };
/** With reduced motion the exit is a fade of the same duration, so that a double tap is still one swipe. */
const EXIT_TIMING = {
  duration: 300,
  easing: Easing.bezier(0.4, 0.15, 0.7, 1),
  reduceMotion: ReduceMotion.Never,
};
const MAX_RESTING_OFFSET = 4;

export interface CardMotion {
  dragX: SharedValue<number>;
  dragY: SharedValue<number>;
  /** -1 for a pass, 1 for a like, 0 before the exit starts. */
  exitDirection: SharedValue<number>;
  exitProgress: SharedValue<number>;
}

interface SwipeGestureOptions {
  chickenId: string;
  isTop: boolean;
  /** A restored card enters from the side to which it was passed. */
  isRestored: boolean;
  onExited: (action: SwipeAction) => void;
}

interface SwipeGesture {
  gesture: PanGesture;
  motion: CardMotion;
  startExit: (action: SwipeAction) => void;
  isAtRest: () => boolean;
}

const playThresholdHaptic = (): void => void selectionAsync();

/** Moves one card on the UI thread. React learns of a swipe only once the card has left. */
export function useSwipeGesture({
  chickenId,
  isTop,
  isRestored,
  onExited,
}: SwipeGestureOptions): SwipeGesture {
  const { width } = useWindowDimensions();
  const dragX = useSharedValue(isRestored ? -width : 0);
  const dragY = useSharedValue(0);
  const exitDirection = useSharedValue(0);
  const exitProgress = useSharedValue(0);

  useEffect(() => dragX.set(withSpring(0, RETURN_SPRING)), [dragX]);

  function animateExit(action: SwipeAction): void {
    'worklet';
    if (exitDirection.get() !== 0) return;
    exitDirection.set(action === 'like' ? 1 : -1);
    exitProgress.set(
      withTiming(1, EXIT_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onExited, action);
      }),
    );
  }

  const gesture = Gesture.Pan()
    .withTestId(`card-${chickenId}`)
    .enabled(isTop)
    .onChange(({ changeX, changeY }) => {
      if (exitDirection.get() !== 0) return;
      const wasBelowThreshold = Math.abs(dragX.get()) < SWIPE_DISTANCE;
      dragX.set(dragX.get() + changeX);
      dragY.set(dragY.get() + changeY);
      if (wasBelowThreshold && Math.abs(dragX.get()) >= SWIPE_DISTANCE) scheduleOnRN(playThresholdHaptic);
    })
    .onEnd(({ velocityX }, isCompleted) => {
      if (exitDirection.get() !== 0) return;
      const action = isCompleted ? getReleaseAction(dragX.get(), velocityX) : undefined;
      if (action) return animateExit(action);
      dragX.set(withSpring(0, RETURN_SPRING));
      dragY.set(withSpring(0, RETURN_SPRING));
    });

  return {
    gesture,
    motion: { dragX, dragY, exitDirection, exitProgress },
    startExit: (action) => scheduleOnUI(animateExit, action),
    isAtRest: () => exitDirection.get() === 0 && Math.hypot(dragX.get(), dragY.get()) < MAX_RESTING_OFFSET,
  };
}
