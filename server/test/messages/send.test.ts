import { range, sortBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  appendTexts,
  createConnectedChat,
  flushEvents,
  postSwipe,
  sendText,
  setUserStatus,
} from '../support/chat.js';
import { createUser, insertChicken } from '../support/factories.js';
import { connectSocket, recordEvents, waitForEvent } from '../support/sockets.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

describe('message:send', () => {
  it('acknowledges the stored message and emits it to both members', async () => {
    const { match, userA, userB, socketA, socketB } = await createConnectedChat(app);
    const events = [socketA, socketB].map((socket) => waitForEvent(socket, 'message:new'));

    const { message } = await sendText(socketA, match, ' สวัสดีครับ\n');

    expect(message).toMatchObject({ matchId: match.id, senderId: userA.id, sequence: 1, body: 'สวัสดีครับ' });
    expect(await Promise.all(events)).toEqual([message, message]);
    expect((await userB.get(`/matches/${match.id}/messages`)).body.items).toEqual([message]);
  });

  it.each([
    ['2,000 emoji', '🐓'.repeat(2000)],
    ['quotes, markup and placeholders', `'a' "b" <i> \\ $1 :viewerId`],
  ])('delivers %s unchanged', async (_description, body) => {
    const { match, socketA, socketB } = await createConnectedChat(app);
    const event = waitForEvent(socketB, 'message:new');

    await sendText(socketA, match, body);

    expect((await event).body).toBe(body);
  });

  it.each([
    ['only spaces', '  '],
    ['2,001 characters', 'ก'.repeat(2001)],
    ['a NUL character', 'a\0b'],
  ])('rejects a body with %s', async (_description, body) => {
    const { match, socketA } = await createConnectedChat(app);

    const { error } = await sendText(socketA, match, body);

    expect(error).toMatchObject({ code: 'validation_failed', fields: { body: expect.any(String) } });
  });

  it('rejects the kind viewing', async () => {
    const { match, socketA } = await createConnectedChat(app);
    const request = { matchId: match.id, clientId: randomUUID(), kind: 'viewing', viewingId: randomUUID() };

    const { error } = await socketA.emitWithAck('message:send', request);

    expect(Object.keys(error.fields)).toEqual(['kind']);
  });

  it('answers not_found to a user who is not a member', async () => {
    const { match } = await createConnectedChat(app);
    const socket = await connectSocket(app, await createUser(app));

    expect((await sendText(socket, match)).error.code).toBe('not_found');
  });

  it('rejects a sender who was suspended after connecting', async () => {
    const { match, userA, socketA } = await createConnectedChat(app);
    await setUserStatus(app, userA, 'hidden');

    expect((await sendText(socketA, match)).error.code).toBe('account_suspended');
  });

  it('gives concurrent messages consecutive sequences and timestamps in the same order', async () => {
    const { match, socketA, socketB } = await createConnectedChat(app);

    const results = await Promise.all(
      range(40).map((index) => sendText(index % 2 ? socketA : socketB, match)),
    );

    const messages = sortBy(
      results.map((result) => result.message),
      ['sequence'],
    );
    const timestamps = messages.map((message) => message.createdAt);
    expect(messages.map((message) => message.sequence)).toEqual(range(1, 41));
    expect(timestamps).toEqual(timestamps.toSorted());
  });
});

describe('a resend', () => {
  it('stores and emits concurrent duplicates once, and leaves no gap in the sequence', async () => {
    const { match, socketA, socketB } = await createConnectedChat(app);
    const events = recordEvents(socketB, 'message:new');
    const clientId = randomUUID();

    const results = await Promise.all(range(5).map(() => sendText(socketA, match, '1', clientId)));
    await sendText(socketA, match, '2');

    await flushEvents(socketB);
    expect(events).toMatchObject([
      { sequence: 1, body: '1' },
      { sequence: 2, body: '2' },
    ]);
    expect(results).toEqual(Array(5).fill({ message: events[0] }));
  });

  it('returns the stored message after the chat turned read-only', async () => {
    const { match, userB, socketA } = await createConnectedChat(app);
    const { message } = await sendText(socketA, match);
    await userB.post(`/matches/${match.id}/unmatch`).expect(200);

    expect(await sendText(socketA, match, message.body, message.clientId)).toEqual({ message });
  });

  it('announces a message that was committed but never emitted', async () => {
    const { match, userA, socketA, socketB } = await createConnectedChat(app);
    const [message] = await appendTexts(app, match, userA);
    const event = waitForEvent(socketB, 'match:update');

    await sendText(socketA, match, message.body, message.clientId);

    expect(await event).toMatchObject({ lastSequence: 1, lastMessage: message, unreadCount: 1 });
  });

  it("rejects a clientId of the sender's message in another match", async () => {
    const { match, userA, chickenA, socketA } = await createConnectedChat(app);
    const thirdUser = await createUser(app);
    await postSwipe(thirdUser, chickenA, 'like');
    const { body } = await postSwipe(userA, await insertChicken(app, thirdUser), 'like');
    const { message } = await sendText(socketA, match);

    const { error } = await sendText(socketA, body.match, message.body, message.clientId);

    expect(Object.keys(error.fields)).toEqual(['clientId']);
  });
});

it.each(['message:send', 'message:delivered', 'message:read', 'chat:join', 'chat:leave', 'chat:typing'])(
  'answers %s without a payload with validation_failed',
  async (event) => {
    const socket = await connectSocket(app, await createUser(app));

    expect((await socket.emitWithAck(event)).error.code).toBe('validation_failed');
  },
);
