import type { SwipeAction } from '@/types/api';
import { createPersistedStore } from './create-persisted-store';

const RECENT_SWIPE_COUNT = 10;

interface LocalSwipe {
  chickenId: string;
  action: SwipeAction;
  /** In epoch milliseconds. */
  swipedAt: number;
}

/** The swipes made on this phone, newest first. They apply on top of cached data that predates them. */
export const useSwipeStore = createPersistedStore<{ swipes: LocalSwipe[] }>('swipes', { swipes: [] });

export function recordSwipe(chickenId: string, action: SwipeAction): void {
  useSwipeStore.setState(({ swipes }) => ({
    swipes: [
      { chickenId, action, swipedAt: Date.now() },
      ...swipes.filter((swipe) => swipe.chickenId !== chickenId),
    ],
  }));
}

export function removeSwipes(shouldRemove: (swipe: LocalSwipe, index: number) => boolean): void {
  useSwipeStore.setState(({ swipes }) => ({
    swipes: swipes.filter((swipe, index) => !shouldRemove(swipe, index)),
  }));
}

/** Keeps the most recent swipes, and the older ones for `requiredChickenIds`. */
export function pruneSwipes(requiredChickenIds: Set<string>): void {
  removeSwipes(({ chickenId }, index) => index >= RECENT_SWIPE_COUNT && !requiredChickenIds.has(chickenId));
}
