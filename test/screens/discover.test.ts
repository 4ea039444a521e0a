import { useNetInfo } from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { setTimeout as sleep } from 'node:timers/promises';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { invalidateQueries, queryClient } from '@/hooks/query/query-client';
import { queryKeys } from '@/hooks/query/query-keys';
import * as themeColors from '@/hooks/useThemeColors';
import { useDiscoverFiltersStore } from '@/stores/discover-filters-store';
import { useSwipeStore } from '@/stores/swipe-store';
import { getSentSwipes, refetchCards, serveCards, swipeCard, waitForTopCard } from '../support/discover';
import { server } from '../support/environment';
import { failWith } from '../support/fake-server';
import { buildChicken, buildMedia, buildPage } from '../support/fixtures';
import { pressButton, renderApp, setOnline } from '../support/render-app';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), selectionAsync: jest.fn() }));

const [first, second, third] = ['Phayu', 'Mook', 'Tawan'].map((name) => buildChicken({ name }));
const newChicken = buildChicken({ name: 'Nin' });

async function renderCards(cards) {
  serveCards(cards);
  server.handleRequest('getChicken', ({ params }) => cards.find(({ id }) => id === params.id));
  const result = renderApp();
  await waitForTopCard(cards[0]);
  await waitUntilIdle();
  return result;
}

async function waitUntilIdle() {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  // React Query notifies its observers in the next task.
  await act(() => sleep(10));
}

function dragCard(chicken, offsets) {
  fireGestureHandler(getByGestureTestId(`card-${chicken.id}`), [
    { state: State.BEGAN, translationX: 0 },
    ...offsets.map((translationX) => ({ state: State.ACTIVE, translationX })),
    { state: State.END, translationX: offsets.at(-1), velocityX: 0 },
  ]);
}

describe('a like that the server rejects', () => {
  beforeEach(async () => {
    server.handleRequest('saveSwipe', failWith(404, 'not_found'));
    await renderCards([first, second]);
    await swipeCard(first, 'Like');
    await waitFor(() => expect(getSentSwipes()).toHaveLength(1));
    await waitFor(() => expect(useSwipeStore.getState().swipes).toEqual([]));
    await waitUntilIdle();
  });

  it('keeps its card out of the stack', () => {
    expect(screen.queryByText(first.name, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it('does not hide the chicken once it is available again', async () => {
    await refetchCards();

    await swipeCard(second, 'Pass');

    await waitForTopCard(first);
  });
});

describe('swiping', () => {
  it('likes a card that is dragged to the right, with one haptic at the threshold', async () => {
    await renderCards([first, second]);

    dragCard(first, [20, 90, 130, 180]);

    await waitFor(() => expect(getSentSwipes()).toEqual([[first.id, 'like']]));
    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('shows the next card while the swipe has no response', async () => {
    await renderCards([first, second]);
    server.handleRequest('saveSwipe', () => new Promise(() => {}));

    await pressButton('Like');

    await waitForTopCard(second);
    await waitFor(() => expect(getSentSwipes()).toEqual([[first.id, 'like']]));
  });

  it('renders nothing during a drag', async () => {
    await renderCards([first, second]);
    // Every Text and Icon calls this hook when it renders.
    const renderSpy = jest.spyOn(themeColors, 'useThemeColors');

    await act(async () => dragCard(first, [20, 80, 160, -160, 40]));

    expect(renderSpy).toHaveBeenCalledTimes(0);
    await swipeCard(first, 'Pass');
    expect(renderSpy).toHaveBeenCalled();
  });

  it('sends one swipe, for the first card, when taps arrive while that card is leaving', async () => {
    const app = await renderCards([first, second]);
    const buttons = ['Like', 'Pass', 'Like', 'About Mook'].map((label) =>
      screen.getByLabelText(label, { includeHiddenElements: true }),
    );

    buttons.forEach((button) => fireEvent.press(button));
    await waitForTopCard(second);
    await act(() => sleep(600));

    await waitFor(() => expect(getSentSwipes()).toEqual([[first.id, 'like']]));
    expect(app.getPathname()).toBe('/');
  });

  it('requests the next page before the stack is empty', async () => {
    server.handleRequest('getDiscoverPage', ({ query }) =>
      query.cursor ? buildPage([third]) : buildPage([first, second], 'next'),
    );

    renderApp();

    await waitFor(() => expect(server.getRequests('getDiscoverPage')[1]?.query.cursor).toBe('next'));
  });
});

describe('undo', () => {
  it('restores a passed card that a refetch has already omitted', async () => {
    await renderCards([first, second]);
    await swipeCard(first, 'Pass');
    serveCards([second]);
    await refetchCards();

    await pressButton('Undo pass');

    await waitFor(() => expect(server.getRequests('deletePass')[0]?.params.chickenId).toBe(first.id));
    await waitForTopCard(first);
  });

  it('is disabled once a like follows the pass', async () => {
    await renderCards([first, second, third]);

    await swipeCard(first, 'Pass');
    await swipeCard(second, 'Like');

    expect(screen.getByLabelText('Undo pass')).toBeDisabled();
  });

  it('is disabled 5 s after the pass', async () => {
    await renderCards([first, second]);
    await swipeCard(first, 'Pass');
    expect(screen.getByLabelText('Undo pass')).toBeEnabled();

    await act(() => sleep(5050));

    expect(screen.getByLabelText('Undo pass')).toBeDisabled();
  });
});

describe('a refetch', () => {
  it.each([
    ['lists a newer chicken first', [newChicken, first]],
    ['moves the top card to a later page', [newChicken]],
  ])('keeps the top card when it %s', async (_description, refetchedCards) => {
    await renderCards([first]);
    serveCards(refetchedCards);

    await refetchCards();
    await screen.findByText(newChicken.name, { includeHiddenElements: true });
    await waitUntilIdle();

    await waitForTopCard(first);
  });

  it('removes a top card that was deleted or blocked', async () => {
    await renderCards([first, second]);
    serveCards([second]);
    server.handleRequest('getChicken', failWith(404, 'not_found'));

    await refetchCards();

    await waitForTopCard(second);
  });

  it('does not restore a card whose swipe is still in the outbox', async () => {
    server.handleRequest('saveSwipe', failWith(503, 'service_unavailable'));
    await renderCards([first]);
    await swipeCard(first, 'Like');
    serveCards([first, second]);

    await refetchCards();

    await waitForTopCard(second);
  });

  it('does not revert a star that was set while it was in flight', async () => {
    await renderCards([first, second]);
    let sendResponse;
    const response = new Promise((resolve) => (sendResponse = resolve));
    server.handleRequest('getDiscoverPage', () => response);
    invalidateQueries(queryKeys.discover);
    await pressButton('Add to favorites');
    await screen.findByLabelText('Remove from favorites');

    sendResponse(buildPage([first, second]));
    await waitUntilIdle();

    expect(screen.getByLabelText('Remove from favorites')).toBeOnTheScreen();
    await waitForTopCard(first);
  });
});

it('hides a swiped card in the cached stack of other filters, offline too', async () => {
  await renderCards([first, second]);
  serveCards([first]);
  act(() => void useDiscoverFiltersStore.setState({ filters: { sex: 'hen' } }));
  await swipeCard(first, 'Pass');
  setOnline(false);

  await pressButton('Reset filters');

  await waitForTopCard(second);
});

describe('a video', () => {
  const chicken = buildChicken({ media: [buildMedia(), buildMedia({ kind: 'video' })] });

  it('loads only when it is shown', async () => {
    useNetInfo.mockReturnValue({ details: { isConnectionExpensive: false } });
    await renderCards([chicken]);
    expect(screen.queryByTestId('video')).not.toBeOnTheScreen();

    await pressButton('Next photo');

    expect(screen.getByTestId('video').props.player.muted).toBe(true);
  });

  it('plays only after a tap on mobile data', async () => {
    useNetInfo.mockReturnValue({ details: { isConnectionExpensive: true } });
    await renderCards([chicken]);
    await pressButton('Next photo');
    expect(screen.queryByTestId('video')).not.toBeOnTheScreen();

    await pressButton('Play video');

    expect(screen.getByTestId('video')).toBeOnTheScreen();
  });
});
