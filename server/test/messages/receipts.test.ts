import { expect, it } from 'vitest';
import { appendTexts, createConnectedChat, flushEvents, getMatch } from '../support/chat.js';
import { createMatchedUsers, insertBlock } from '../support/factories.js';
import { connectSocket, recordEvents, waitForEvent } from '../support/sockets.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

const sendReceipt = (socket, event, { matchId, id }) => socket.emitWithAck(event, { matchId, messageId: id });

it('relays message:delivered as message:ack and leaves the messages unread', async () => {
  const { match, userA, userB, socketA, socketB } = await createConnectedChat(app);
  const [, message] = await appendTexts(app, match, userA, 3);
  const event = waitForEvent(socketA, 'message:ack');

  expect(await sendReceipt(socketB, 'message:delivered', message)).toEqual({});

  expect(await event).toEqual({ matchId: match.id, messageId: message.id, sequence: 2 });
  expect(await getMatch(userA, match)).toMatchObject({ otherDeliveredSequence: 2, otherReadSequence: 0 });
  expect(await getMatch(userB, match)).toMatchObject({ otherDeliveredSequence: 0, unreadCount: 3 });
});

it('relays message:read, which implies delivery', async () => {
  const { match, userB, socketA, socketB } = await createConnectedChat(app);
  const [, message] = await appendTexts(app, match, userB, 3);
  const event = waitForEvent(socketB, 'message:read');

  expect(await sendReceipt(socketA, 'message:read', message)).toEqual({});

  expect(await event).toEqual({ matchId: match.id, messageId: message.id, sequence: 2 });
  expect(await getMatch(userB, match)).toMatchObject({ otherDeliveredSequence: 2, otherReadSequence: 2 });
});

it("emits the new unread count to the reader's other socket", async () => {
  const { match, userA, userB, socketB } = await createConnectedChat(app);
  const [, message] = await appendTexts(app, match, userA, 3);
  const event = waitForEvent(await connectSocket(app, userB), 'match:update');

  await sendReceipt(socketB, 'message:read', message);

  expect((await event).unreadCount).toBe(1);
});

it('ignores a receipt that an earlier one covers', async () => {
  const { match, userA, socketA, socketB } = await createConnectedChat(app);
  const [firstMessage, secondMessage] = await appendTexts(app, match, userA, 2);
  const readEvents = recordEvents(socketA, 'message:read');
  const deliveryEvents = recordEvents(socketA, 'message:ack');
  await sendReceipt(socketB, 'message:read', secondMessage);

  await sendReceipt(socketB, 'message:read', firstMessage);
  await sendReceipt(socketB, 'message:delivered', firstMessage);

  await flushEvents(socketA);
  expect([readEvents, deliveryEvents]).toMatchObject([[{ sequence: 2 }], []]);
  expect(await getMatch(userA, match)).toMatchObject({ otherDeliveredSequence: 2, otherReadSequence: 2 });
});

it('hides from a blocked user that the blocker has read', async () => {
  const { match, userA, userB, socketA, socketB } = await createConnectedChat(app);
  const [message] = await appendTexts(app, match, userA, 1);
  await insertBlock(app, userB, userA);
  const readEvents = recordEvents(socketA, 'message:read');

  await sendReceipt(socketB, 'message:read', message);

  await flushEvents(socketA);
  expect(readEvents).toEqual([]);
  expect(await getMatch(userA, match)).toMatchObject({ otherDeliveredSequence: 0, otherReadSequence: 0 });
});

it('keeps the delivered sequence when an earlier message is read', async () => {
  const { match, userA, socketB } = await createConnectedChat(app);
  const [firstMessage, secondMessage] = await appendTexts(app, match, userA, 2);
  await sendReceipt(socketB, 'message:delivered', secondMessage);

  await sendReceipt(socketB, 'message:read', firstMessage);

  expect(await getMatch(userA, match)).toMatchObject({ otherDeliveredSequence: 2, otherReadSequence: 1 });
});

it("answers not_found for a message of other users' match", async () => {
  const { match, socketA } = await createConnectedChat(app);
  const otherChat = await createMatchedUsers(app);
  const [message] = await appendTexts(app, otherChat.match, otherChat.userA);

  for (const matchId of [match.id, otherChat.match.id]) {
    const { error } = await sendReceipt(socketA, 'message:read', { ...message, matchId });
    expect(error.code).toBe('not_found');
  }
});
