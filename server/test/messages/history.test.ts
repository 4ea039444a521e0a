import { range } from 'es-toolkit';
import { beforeAll, expect, it } from 'vitest';
import { appendTexts, sendText } from '../support/chat.js';
import { createMatchedUsers, createUser } from '../support/factories.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

const getSequences = (response) => response.body.items.map((message) => message.sequence);

let user;
let path;

beforeAll(async () => {
  const { match, userA, userB } = await createMatchedUsers(app);
  await appendTexts(app, match, userA, 60);
  user = userB;
  path = `/matches/${match.id}/messages`;
});

it('pages by 50, newest first', async () => {
  const firstPage = await user.get(path);
  const secondPage = await user.get(path, { cursor: firstPage.body.nextCursor });

  expect(getSequences(firstPage)).toEqual(range(60, 10, -1));
  expect(getSequences(secondPage)).toEqual(range(10, 0, -1));
  expect(secondPage.body.nextCursor).toBeNull();
});

it('pages oldest first from afterSequence', async () => {
  const firstPage = await user.get(path, { afterSequence: 0 });
  const secondPage = await user.get(path, { afterSequence: 0, cursor: firstPage.body.nextCursor });

  expect(getSequences(firstPage)).toEqual(range(1, 51));
  expect(getSequences(secondPage)).toEqual(range(51, 61));
});

it('returns the messages below beforeSequence, newest first', async () => {
  const page = await user.get(path, { beforeSequence: 4 });

  expect(getSequences(page)).toEqual([3, 2, 1]);
});

it('returns no cursor when exactly 50 messages follow afterSequence', async () => {
  const page = await user.get(path, { afterSequence: 10 });

  expect(getSequences(page)).toEqual(range(11, 61));
  expect(page.body.nextCursor).toBeNull();
});

it('delivers messages 1 to 61 to a member who reconnects while 61 is sent', async () => {
  const { match, userA, userB } = await createMatchedUsers(app);
  await appendTexts(app, match, userA, 60);
  const socketA = await connectSocket(app, userA);
  const liveMessage = waitForEvent(await connectSocket(app, userB), 'message:new');
  const getPage = (afterSequence) => userB.get(`/matches/${match.id}/messages`, { afterSequence });

  const [firstPage] = await Promise.all([getPage(0), sendText(socketA, match)]);
  const secondPage = await getPage(50);

  expect([...getSequences(firstPage), ...getSequences(secondPage)]).toEqual(range(1, 62));
  expect((await liveMessage).sequence).toBe(61);
});

it.each([
  ['afterSequence', '-1'],
  ['afterSequence', '1.5'],
  ['afterSequence', '2147483648'],
  ['afterSequence', 'first'],
  ['cursor', 'invalid'],
])('rejects %s=%s', async (field, value) => {
  const { body } = await user.get(path, { [field]: value }).expect(400);

  expect(Object.keys(body.fields)).toEqual([field]);
});

it('answers 404 to a user who is not a member', async () => {
  const nonMember = await createUser(app);

  await nonMember.get(path).expect(404);
});
