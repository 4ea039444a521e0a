import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { server } from '../support/environment';
import { failWith } from '../support/fake-server';
import { buildChicken, buildMatch, buildPage, buildUser, MY_USER_ID } from '../support/fixtures';
import { pressButton, renderApp, setOnline, waitForSocket } from '../support/render-app';

const user = buildUser();
const match = buildMatch({ otherUser: user });

describe('user page', () => {
  function renderUserPage(overrides = {}) {
    const userDetail = {
      ...user,
      bio: null,
      // 1 June in Bangkok.
      createdAt: '2026-05-31T18:00:00.000Z',
      chickenCount: 0,
      matchId: null,
      ...overrides,
    };
    server.handleRequest('getUser', () => userDetail);
    return renderApp(`/user/${userDetail.id}`);
  }

  it('shows the sign-up month in Bangkok time', async () => {
    renderUserPage();

    expect(await screen.findByText('Member since Jun 2026')).toBeOnTheScreen();
  });

  it('offers no chat without a match', async () => {
    renderUserPage();

    await screen.findByText('No chickens on show yet');

    expect(screen.queryByRole('button', { name: 'Open chat' })).toBeNull();
  });

  it('offers editing in place of report and block on the own page', async () => {
    renderUserPage({ id: MY_USER_ID });

    expect(await screen.findByRole('button', { name: 'Edit profile' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'More options' })).toBeNull();
  });

  it('reports the user', async () => {
    renderUserPage();
    await pressButton('More options');
    await pressButton('Report this user');

    fireEvent.press(await screen.findByRole('radio', { name: 'Fraud' }));
    await pressButton('Send report');

    await waitFor(() =>
      expect(server.getRequests('createReport')[0].body).toMatchObject({ userId: user.id, reason: 'fraud' }),
    );
  });

  it('says that a user who is not visible is no longer available', async () => {
    server.handleRequest('getUser', failWith(404, 'not_found'));

    renderApp(`/user/${user.id}`);

    expect(await screen.findByText('This farm page is no longer available')).toBeOnTheScreen();
  });
});

describe('likes', () => {
  function serveReceivedLike(chickens = [match.otherChicken]) {
    const like = {
      user,
      likedAt: '2026-12-01T00:00:00.000Z',
      likedChicken: match.myChicken,
      chickens,
      chickenCount: chickens.length,
    };
    server.handleRequest('listReceivedLikes', () => ({ ...buildPage([like]), totalCount: 1 }));
  }

  it('says that a user has no chicken yet', async () => {
    serveReceivedLike([]);

    renderApp('/likes');

    expect(await screen.findByText(/This keeper has no chicken yet/)).toBeOnTheScreen();
  });

  it('shows a like as queued until the server has it', async () => {
    serveReceivedLike();
    server.handleRequest('saveSwipe', failWith(503, 'service_unavailable'));
    renderApp('/likes');
    await screen.findByText('Liked your Khamin');
    setOnline(false);

    await pressButton('Like Thong Thae back');

    expect(await screen.findByText('You liked Thong Thae. You’ll match once it’s sent.')).toBeOnTheScreen();
  });

  it('removes a user from the received likes after a match', async () => {
    serveReceivedLike();
    renderApp('/likes');
    await screen.findByText('Liked your Khamin');
    await waitForSocket();
    server.handleRequest('listReceivedLikes', () => ({ ...buildPage([]), totalCount: 0 }));

    server.emitEvent('match:new', match);

    expect(await screen.findByText('No new likes yet')).toBeOnTheScreen();
  });

  it('opens My Chickens from the empty state', async () => {
    renderApp('/likes');

    await pressButton('Go to My Chickens');

    expect(await screen.findByRole('tab', { name: 'My Chickens', selected: true })).toBeOnTheScreen();
  });

  it('lists the chickens that the user liked', async () => {
    server.handleRequest('listSentLikes', () => buildPage([buildChicken({ name: 'Pompom' })]));
    renderApp('/likes');

    fireEvent.press(await screen.findByRole('radio', { name: 'You liked' }));

    expect(await screen.findByText('Pompom')).toBeOnTheScreen();
  });
});
