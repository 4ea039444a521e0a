import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/hooks/query/query-client';
import { device, server } from '../support/environment';
import { FakeChat } from '../support/fake-chat';
import { failWith } from '../support/fake-server';
import { buildChicken, buildMatch, buildMessage, buildPage, buildUser } from '../support/fixtures';
import { pressButton, renderApp, waitForSocket } from '../support/render-app';

function buildConversation(overrides = {}) {
  const match = buildMatch();
  return { ...match, lastMessage: buildMessage(match, 1), lastSequence: 1, ...overrides };
}

function serveConversations(matches, getSecondPage) {
  server.handleRequest('getMatchPage', ({ query }) => {
    if (query.kind === 'new') return buildPage([]);
    return query.cursor ? getSecondPage() : buildPage(matches, getSecondPage ? 'cursor' : null);
  });
}

async function renderMatches() {
  const chat = new FakeChat();
  renderApp('/matches');
  // The chats are downloaded once the socket has connected.
  await waitFor(() => expect(server.getRequests('getMessagePage')).toHaveLength(1));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return chat;
}

it('updates the last message and the tab badge from an event, without reloading the list', async () => {
  const chat = await renderMatches();
  const requestCount = server.getRequests('getMatchPage').length;

  server.emitEvent('message:new', chat.storeMessage({ body: 'See you\non Saturday' }));

  expect(await screen.findByRole('button', { name: /See you on Saturday/ })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Matches, 1 unread' })).toBeOnTheScreen();
  expect(server.getRequests('getMatchPage')).toHaveLength(requestCount);
});

it('shows a new match from an event', async () => {
  await renderMatches();

  server.emitEvent('match:new', buildMatch({ otherUser: buildUser({ displayName: 'Rim Ping Farm' }) }));

  expect(await screen.findByRole('button', { name: 'Rim Ping Farm' })).toBeOnTheScreen();
});

it.each([
  ['Removed', { otherChicken: null }],
  ['Deleted user', { otherUser: null, otherChicken: null, isReadOnly: true, lastMessage: null }],
])('shows "%s" from an event', async (expectedText, fields) => {
  const chat = await renderMatches();

  server.emitEvent('match:update', chat.updateMatch(fields));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("removes a user's chicken from Favorites when that user blocks the viewer", async () => {
  const chat = new FakeChat();
  const chicken = buildChicken({ owner: chat.match.otherUser });
  server.handleRequest('listFavorites', () =>
    buildPage([{ chickenId: chicken.id, chicken: chat.match.isReadOnly ? null : chicken }]),
  );
  renderApp('/favorites');
  await screen.findByText(chicken.name);
  await waitForSocket();

  server.emitEvent('match:update', chat.updateMatch({ isReadOnly: true }));

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

it('counts the unread messages of chats that are not loaded in the tab badge', async () => {
  serveConversations([buildConversation({ unreadCount: 1 })], failWith(503, 'service_unavailable'));
  server.handleRequest('getMatchSummary', () => ({ unreadCount: 7 }));

  renderApp('/favorites');

  expect(await screen.findByRole('tab', { name: 'Matches, 7 unread' })).toBeOnTheScreen();
});

it('downloads the chats one at a time on start, and reports each as delivered', async () => {
  const matches = [1, 2, 3].map(() => buildConversation({ unreadCount: 1 }));
  const concurrentCounts = [];
  let pendingCount = 0;
  serveConversations(matches);
  server.handleRequest('getMessagePage', async ({ params }) => {
    concurrentCounts.push(++pendingCount);
    await new Promise((resolve) => setTimeout(resolve, 50));
    pendingCount -= 1;
    return buildPage([matches.find(({ id }) => id === params.id).lastMessage]);
  });

  renderApp('/favorites');

  const expectedReceipts = matches.map(({ id, lastMessage }) => ({ matchId: id, messageId: lastMessage.id }));
  await waitFor(() => expect(server.getEvents('message:delivered')).toEqual(expectedReceipts));
  expect(concurrentCounts).toEqual([1, 1, 1]);
});

it('opens the editor from the empty list for a user without a chicken', async () => {
  const app = renderApp('/matches');

  await pressButton('Add a chicken');

  await waitFor(() => expect(app.getPathname()).toBe('/chicken/new'));
});

describe('a chat on the second page', () => {
  let chat;

  beforeEach(() => {
    chat = new FakeChat(2);
    chat.updateMatch({ unreadCount: 2 });
    const firstMatch = buildConversation();
    serveConversations([firstMatch], () => buildPage([chat.match]));
    server.handleRequest('getMessagePage', ({ params, query }) =>
      params.id === firstMatch.id ? buildPage([firstMatch.lastMessage]) : chat.getMessagePage(query),
    );
    renderApp('/favorites');
  });

  it('is reported as delivered on start', async () => {
    const expectedReceipt = { matchId: chat.match.id, messageId: chat.messages[1].id };

    await waitFor(() => expect(server.getEvents('message:delivered')).toEqual([expectedReceipt]));
  });

  it('is stored for offline use with its messages', async () => {
    const readCache = (key) => device.cacheStorage.getItem(key);

    await waitFor(async () => {
      expect(await readCache(`message-cache-${chat.match.id[0]}`)).toContain(chat.messages[0].id);
      expect(await readCache('match-cache')).toContain(chat.match.otherChicken.id);
    });
  });
});
