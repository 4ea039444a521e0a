import { waitFor } from '@testing-library/react-native';
import { getHistoryQueryOptions } from '@/hooks/chat/history-query';
import { syncHistory, trimClosedHistories } from '@/hooks/chat/history-sync';
import { cacheMessage, cacheViewing, getCachedHistory } from '@/hooks/chat/message-cache';
import { cacheMatch, findCachedMatch, getMatchListKey } from '@/hooks/matches/match-cache';
import { invalidateLiveQueries } from '@/hooks/query/live-updates';
import { queryClient } from '@/hooks/query/query-client';
import { queryKeys } from '@/hooks/query/query-keys';
import { server, startTestSession } from '../support/environment';
import { FakeChat } from '../support/fake-chat';
import { buildMatch, buildMessage, buildPage, MY_USER_ID } from '../support/fixtures';
import { buildViewing } from '../support/viewings';

const buildRange = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const buildList = (...pages) => ({ pages, pageParams: pages.map(() => undefined) });
const setList = (kind, ...pages) => queryClient.setQueryData(getMatchListKey(kind), buildList(...pages));
const getListedIds = (kind) =>
  queryClient.getQueryData(getMatchListKey(kind)).pages.map((page) => page.items.map(({ id }) => id));
const getSequences = (chat) => getCachedHistory(chat.match.id).messages.map(({ sequence }) => sequence);
const buildConversation = (id, day) =>
  buildMatch({ id, lastSequence: 1, lastMessageAt: `2026-01-0${day}T00:00:00.000Z` });

function storeViewing(chat) {
  const viewing = buildViewing(chat.match);
  const message = chat.storeMessage({ kind: 'viewing', body: null, viewing });
  return {
    message,
    viewing,
    accepted: { ...viewing, status: 'accepted', updatedAt: '2026-12-02T00:00:00.000Z' },
  };
}

beforeEach(() => {
  startTestSession();
  queryClient.clear();
  queryClient.setQueryDefaults([], { gcTime: Infinity });
});

describe('messages', () => {
  it('orders duplicated and reordered events by sequence', async () => {
    const chat = new FakeChat();
    await syncHistory(chat.match);
    const [second, third] = chat.storeMessages(2);
    setList('conversation', buildPage([chat.match]));

    [third, second, third].forEach(cacheMessage);

    expect(getSequences(chat)).toEqual([1, 2, 3]);
    expect(getCachedHistory(chat.match.id).syncedSequence).toBe(3);
  });

  it('keeps an event that arrives during the first fetch', async () => {
    const chat = new FakeChat();
    setList('conversation', buildPage([chat.match]));
    const pendingFetch = queryClient.fetchQuery(getHistoryQueryOptions(chat.match.id));

    cacheMessage(buildMessage(chat.match, 2));
    await pendingFetch;

    expect(getSequences(chat)).toEqual([1, 2]);
  });

  it('makes no request for a chat that is current', async () => {
    const chat = new FakeChat();
    await syncHistory(chat.match);

    await syncHistory(chat.match);

    expect(server.getRequests('getMessagePage')).toHaveLength(1);
  });

  it('starts again from the newest page after 1,000 missed messages', async () => {
    const chat = new FakeChat();
    await syncHistory(chat.match);
    chat.storeMessages(1000);

    await syncHistory(chat.match);

    expect(getSequences(chat)).toEqual(buildRange(952, 1001));
    expect(getCachedHistory(chat.match.id).hasOlderMessages).toBe(true);
  });

  it('keeps the last 50 messages of a closed chat', async () => {
    const chat = new FakeChat();
    await syncHistory(chat.match);
    chat.storeMessages(60);
    await syncHistory(chat.match);

    trimClosedHistories();

    expect(getSequences(chat)).toEqual(buildRange(12, 61));
  });

  it("removes a deleted user's messages, and does not treat their sequences as a gap", async () => {
    const chat = new FakeChat();
    const ownMessage = chat.storeMessage({ senderId: MY_USER_ID });
    await syncHistory(chat.match);
    chat.storeMessages(2);
    chat.messages = [ownMessage];
    setList('conversation', buildPage([chat.updateMatch({ otherUser: null, lastMessage: ownMessage })]));

    expect(await syncHistory(chat.match)).toBe(true);
    expect(getSequences(chat)).toEqual([2]);
  });

  it("loads the user's own messages when every cached one was a deleted user's", async () => {
    const chat = new FakeChat(0);
    const ownMessage = chat.storeMessage({ senderId: MY_USER_ID });
    chat.storeMessages(50);
    await syncHistory(chat.match);
    chat.messages = [ownMessage];
    await syncHistory(chat.updateMatch({ otherUser: null }));

    await queryClient.fetchQuery(getHistoryQueryOptions(chat.match.id));

    expect(getSequences(chat)).toEqual([1]);
  });
});

describe('viewings', () => {
  it('ignores an update that is older than the cached viewing', async () => {
    const chat = new FakeChat(0);
    const { viewing, accepted } = storeViewing(chat);
    await syncHistory(chat.match);

    [accepted, viewing].forEach(cacheViewing);

    expect(getCachedHistory(chat.match.id).messages[0].viewing).toEqual(accepted);
  });

  it('fetches a status that changed while offline', async () => {
    const chat = new FakeChat(0);
    const { message, accepted } = storeViewing(chat);
    chat.storeMessages(3);
    await syncHistory(chat.match);
    message.viewing = accepted;

    invalidateLiveQueries(queryKeys.messages);
    await syncHistory(chat.match);

    expect(getCachedHistory(chat.match.id).messages[0].viewing).toEqual(accepted);
  });
});

describe('matches', () => {
  it('moves a new match to the conversations with its first message, and a late match:new leaves it there', () => {
    const match = buildMatch({ id: 'a' });
    setList('new', buildPage([match]));
    setList('conversation', buildPage([buildConversation('b', 1)]));

    cacheMessage(buildMessage(match, 1));
    cacheMatch(match);

    expect([getListedIds('new'), getListedIds('conversation')]).toEqual([[[]], [['a', 'b']]]);
  });

  it('moves a conversation from a later page to the top without a request', () => {
    const [first, second, third] = [
      buildConversation('a', 3),
      buildConversation('b', 2),
      buildConversation('c', 1),
    ];
    setList('conversation', buildPage([first], 'cursor'), buildPage([second, third]));

    cacheMessage(buildMessage(third, 2));

    expect(getListedIds('conversation')).toEqual([['c', 'a'], ['b']]);
    expect(queryClient.isFetching()).toBe(0);
  });

  it('leaves out a match that belongs to a page that is not loaded', () => {
    setList('conversation', buildPage([buildConversation('a', 3)], 'cursor'));

    cacheMatch(buildConversation('b', 1));

    expect(getListedIds('conversation')).toEqual([['a']]);
  });

  it('counts a duplicated message once', () => {
    const match = buildConversation('a', 1);
    const message = buildMessage(match, 2);
    setList('conversation', buildPage([match]));

    [message, message].forEach(cacheMessage);

    expect(findCachedMatch('a').unreadCount).toBe(1);
  });

  it('keeps both an event and the newer fields of a response that predates it', async () => {
    const match = buildConversation('a', 1);
    setList('conversation', buildPage([match]));
    const pendingFetch = queryClient.fetchQuery({
      queryKey: getMatchListKey('conversation'),
      queryFn: async () => buildList(buildPage([{ ...match, otherChicken: null }])),
      staleTime: 0,
    });

    cacheMessage(buildMessage(match, 2));
    await pendingFetch;

    expect(findCachedMatch('a')).toMatchObject({ lastSequence: 2, unreadCount: 1, otherChicken: null });
  });

  it('reloads the unread count after a gap', async () => {
    const chat = new FakeChat();
    setList('conversation', buildPage([chat.match]));
    chat.updateMatch({ unreadCount: 3 });

    cacheMessage(chat.storeMessages(3).at(-1));

    await waitFor(() => expect(findCachedMatch(chat.match.id).unreadCount).toBe(3), { timeout: 20_000 });
  });
});
