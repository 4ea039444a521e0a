import { pruneSwipes, recordSwipe, useSwipeStore } from '@/stores/swipe-store';

beforeEach(() => useSwipeStore.setState({ swipes: [] }));

it('keeps the last 10 swipes and the required older ones', () => {
  [...'abcdefghijklm'].forEach((chickenId) => recordSwipe(chickenId, 'pass'));

  pruneSwipes(new Set(['b']));

  expect(useSwipeStore.getState().swipes.map((swipe) => swipe.chickenId)).toEqual([...'mlkjihgfedb']);
});

it('replaces a pass with a later like', () => {
  recordSwipe('a', 'pass');

  recordSwipe('a', 'like');

  expect(useSwipeStore.getState().swipes).toMatchObject([{ chickenId: 'a', action: 'like' }]);
});
