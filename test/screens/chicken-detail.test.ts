import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getSentSwipes, serveCards, waitForTopCard } from '../support/discover';
import { server } from '../support/environment';
import { failWith } from '../support/fake-server';
import { buildChicken, buildMatch, buildMedia, buildPage, buildUser, MY_USER_ID } from '../support/fixtures';
import { pressButton, renderApp, setOnline, waitForSocket } from '../support/render-app';

const chicken = buildChicken({ name: 'Tawan', likeCount: 7, bandNumber: 'KR-204' });
const nextChicken = buildChicken({ name: 'Mook' });

function renderDetail(overrides = {}) {
  server.handleRequest('getChicken', () => ({ ...chicken, ...overrides }));
  return renderApp(`/chicken/${chicken.id}`);
}

describe('Chicken Detail', () => {
  it.each(['/', '/favorites'])('opens offline from the cached list at %s', async (path) => {
    serveCards([chicken]);
    server.handleRequest('listFavorites', () => buildPage([{ chickenId: chicken.id, chicken }]));
    renderApp(path);
    await screen.findByText('Tawan');
    setOnline(false);

    act(() => router.push(`/chicken/${chicken.id}`));

    expect(await screen.findByText('KR-204')).toBeOnTheScreen();
  });

  it.each([
    ['health', 'Health'],
    ['unknown', 'About'],
  ])('opens ?tab=%s on the tab %s', async (tab, expectedName) => {
    server.handleRequest('getChicken', () => chicken);

    renderApp(`/chicken/${chicken.id}?tab=${tab}`);

    expect(await screen.findByRole('tab', { name: expectedName })).toBeSelected();
  });

  it('counts a like before the server has it', async () => {
    server.handleRequest('saveSwipe', failWith(503, 'service_unavailable'));
    renderDetail();

    await pressButton('Like');

    expect(screen.getByLabelText('8 likes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Liked')).toBeOnTheScreen();
  });

  it('removes the card from the stack after a like', async () => {
    serveCards([chicken, nextChicken]);
    renderDetail();

    await pressButton('Like');
    await pressButton('Back');

    await waitForTopCard(nextChicken);
  });

  it('replaces a cached chicken with "No longer available" after a 404, and removes its card', async () => {
    serveCards([chicken, nextChicken]);
    server.handleRequest('getChicken', failWith(404, 'not_found'));
    renderApp();

    await pressButton('About Tawan');
    await screen.findByText('No longer available');
    await pressButton('See other chickens');

    await waitForTopCard(nextChicken);
  });

  it.each([
    [{ status: 'draft' }, 'Draft'],
    [{ status: 'hidden' }, 'Under review'],
    [{ flockStatus: 'sold' }, 'Marked as sold'],
  ])('shows the owner Edit and the notice for %j', async (fields, expectedTitle) => {
    renderDetail({ ...fields, owner: buildUser({ id: MY_USER_ID }) });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByLabelText('Edit chicken')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Like|Report)$/)).not.toBeOnTheScreen();
  });

  it('plays a tapped video with sound, on mobile data too', async () => {
    renderDetail({ media: [buildMedia({ kind: 'video' })] });

    await pressButton('Play video');

    expect(screen.getByTestId('video').props.player.muted).toBe(false);
  });
});

describe('a new match', () => {
  const match = buildMatch({ otherChicken: { ...chicken, cover: chicken.media[0] } });

  async function completeMatch() {
    server.handleRequest('saveSwipe', () => ({ match }));
    server.handleRequest('getMatch', () => match);
    const app = renderDetail();
    await waitForSocket();
    await pressButton('Like');
    await screen.findByText('It’s a match!');
    return app;
  }

  it('opens its chat from the modal', async () => {
    const app = await completeMatch();

    await pressButton('Send message');

    expect(app.getPathname()).toBe(`/chat/${match.id}`);
  });

  it('shows the modal and no banner when match:new arrives before the response', async () => {
    server.handleRequest('saveSwipe', failWith(503, 'service_unavailable'));
    renderDetail();
    await waitForSocket();
    await pressButton('Like');

    server.emitEvent('match:new', match);

    expect(await screen.findByText('It’s a match!')).toBeOnTheScreen();
    expect(screen.queryByText('New match', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it('is announced once, although a late event and a second response repeat it', async () => {
    await completeMatch();
    await pressButton('Keep swiping');
    await waitFor(() => expect(screen.queryByText('It’s a match!')).not.toBeOnTheScreen());

    server.emitEvent('match:new', match);
    await pressButton('Liked');
    await pressButton('Liked');
    await waitFor(() => expect(getSentSwipes()).toHaveLength(3));

    expect(screen.queryByText(/^(It’s a match!|New match)$/)).not.toBeOnTheScreen();
  });

  it("shows a banner that opens the chat when the other user's like completes it", async () => {
    server.handleRequest('getMatch', () => match);
    const app = renderApp();
    await waitForSocket();

    server.emitEvent('match:new', match);
    fireEvent.press(await screen.findByText('New match'));

    expect(app.getPathname()).toBe(`/chat/${match.id}`);
    expect(screen.queryByText('It’s a match!')).not.toBeOnTheScreen();
  });
});
