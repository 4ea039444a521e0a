import type { SwipeAction } from '@/types/api';

export const SWIPE_DISTANCE = 100;
/** In points per second. */
const FLICK_VELOCITY = 700;
/** Keeps a tap with a slipping finger from counting as a flick. */
const MIN_FLICK_DISTANCE = 30;

/** Returns the action of a drag that ends at `offsetX` with `velocityX`, or undefined if the card returns. */
export function getReleaseAction(offsetX: number, velocityX: number): SwipeAction | undefined {
  'worklet';
  const outwardVelocity = velocityX * Math.sign(offsetX);
  const requiredDistance = outwardVelocity >= FLICK_VELOCITY ? MIN_FLICK_DISTANCE : SWIPE_DISTANCE;
  if (Math.abs(offsetX) < requiredDistance || outwardVelocity <= -FLICK_VELOCITY) return undefined;
  return offsetX > 0 ? 'like' : 'pass';
}
