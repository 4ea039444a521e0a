import dayjs from 'dayjs';
import { randomUUID } from 'node:crypto';
import { appendMessage } from '../../src/messages/append-message.js';
import { User } from '../../src/users/user.entity.js';
import { Viewing } from '../../src/viewings/viewing.entity.js';
import { createMatchedUsers } from './factories.js';
import { connectSocket } from './sockets.js';

export function postSwipe(user, chicken, action, clientId = randomUUID()) {
  return user.post('/swipes', { clientId, chickenId: chicken.id, action });
}

/** Matched users with one socket each. */
export async function createConnectedChat(app) {
  const matchedUsers = await createMatchedUsers(app);
  const socketA = await connectSocket(app, matchedUsers.userA);
  const socketB = await connectSocket(app, matchedUsers.userB);
  return { ...matchedUsers, socketA, socketB };
}

/** Resolves with `{ message }` or `{ error }`. */
export function sendText(socket, match, body = 'สวัสดีครับ', clientId = randomUUID()) {
  return socket.emitWithAck('message:send', { matchId: match.id, clientId, kind: 'text', body });
}

/** Resolves once `socket` has received every event that its instance emitted before this call. */
export function flushEvents(socket) {
  return socket.emitWithAck('chat:leave', { matchId: randomUUID() });
}

/** Stores text messages without a socket, and returns them oldest first. */
export async function appendTexts(app, match, sender, messageCount = 1) {
  const messages = [];
  for (let index = 0; index < messageCount; index++) {
    const { message } = await appendMessage(app.manager, {
      matchId: match.id,
      senderId: sender.id,
      clientId: randomUUID(),
      kind: 'text',
      body: `ข้อความ ${index + 1}`,
    });
    messages.push(message);
  }
  return messages;
}

/** Inserts a viewing that user A proposed for `dayCount` days from now. */
export function insertViewing(app, match, dayCount, status) {
  return app.manager.save(Viewing, {
    matchId: match.id,
    proposerId: match.userAId,
    startsAt: dayjs().add(dayCount, 'day').toDate(),
    placeName: 'ฟาร์มสันทราย',
    status,
  });
}

export function setUserStatus(app, user, status) {
  return app.manager.update(User, user.id, { status });
}

export async function getMatch(user, match) {
  return (await user.get(`/matches/${match.id}`).expect(200)).body;
}
