import { getReleaseAction } from '@/components/discover/swipe-threshold';

it.each([
  ['a slow drag past the distance to the right', 120, 0, 'like'],
  ['a slow drag past the distance to the left', -120, 0, 'pass'],
  ['a short flick to the right', 40, 900, 'like'],
  ['a short flick to the left', -40, -900, 'pass'],
  ['a short slow drag', 80, 200, undefined],
  ['a tap with a slipping finger', 12, 1500, undefined],
  ['a long drag that is flicked back', 150, -900, undefined],
])('resolves %s', (_description, offsetX, velocityX, expectedAction) => {
  expect(getReleaseAction(offsetX, velocityX)).toBe(expectedAction);
});
