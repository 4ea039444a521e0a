import { expect, it } from 'vitest';
import { createConnectedChat, flushEvents } from '../support/chat.js';
import { createUser, insertBlock } from '../support/factories.js';
import { connectSocket, recordEvents } from '../support/sockets.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

const emitChatEvent = (socket, event, match) => socket.emitWithAck(event, { matchId: match.id });

it("relays chat:typing only to the other member's sockets that joined the chat", async () => {
  const { match, userA, userB, socketA, socketB } = await createConnectedChat(app);
  const [secondSocketA, unjoinedSocketB] = [await connectSocket(app, userA), await connectSocket(app, userB)];
  for (const socket of [socketA, secondSocketA, socketB]) await emitChatEvent(socket, 'chat:join', match);
  const sockets = [socketB, unjoinedSocketB, socketA, secondSocketA];
  const events = sockets.map((socket) => recordEvents(socket, 'chat:typing'));

  expect(await emitChatEvent(socketA, 'chat:typing', match)).toEqual({});

  await Promise.all(sockets.map(flushEvents));
  expect(events).toEqual([[{ matchId: match.id }], [], [], []]);
});

it.each([
  ['chat:leave', ({ socketB, match }) => emitChatEvent(socketB, 'chat:leave', match)],
  ['a block', ({ userA, userB }) => insertBlock(app, userB, userA)],
])('relays nothing after %s', async (_cause, stopEvents) => {
  const chat = await createConnectedChat(app);
  const events = recordEvents(chat.socketB, 'chat:typing');
  await emitChatEvent(chat.socketB, 'chat:join', chat.match);
  await stopEvents(chat);

  await emitChatEvent(chat.socketA, 'chat:typing', chat.match);

  await flushEvents(chat.socketB);
  expect(events).toEqual([]);
});

it.each(['chat:join', 'chat:typing'])(
  'answers %s by a user who is not a member with not_found',
  async (event) => {
    const { match } = await createConnectedChat(app);
    const socket = await connectSocket(app, await createUser(app));

    expect((await emitChatEvent(socket, event, match)).error.code).toBe('not_found');
  },
);
