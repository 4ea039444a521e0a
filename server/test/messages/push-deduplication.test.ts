import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createConnectedChat, postSwipe, sendText } from '../support/chat.js';
import { createUser, insertChicken } from '../support/factories.js';
import { runJobs } from '../support/jobs.js';
import { getPushes, registerDeviceToken } from '../support/notifications.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

it('stores 1, 2, 3, 4 with one push each when the acknowledgement of 1 is lost', async () => {
  const { match, userB, socketA } = await createConnectedChat(app);
  const token = await registerDeviceToken(userB);
  const clientIdByBody = { 1: randomUUID(), 2: randomUUID(), 3: randomUUID(), 4: randomUUID() };

  for (const body of ['1', '1', '2', '3', '4']) await sendText(socketA, match, body, clientIdByBody[body]);

  await runJobs(app, 'push_message');
  const { body: page } = await userB.get(`/matches/${match.id}/messages`, { afterSequence: 0 });
  expect(page.items.map((message) => message.body)).toEqual(['1', '2', '3', '4']);
  expect(getPushes(app, token)).toHaveLength(4);
});

it('pushes a match once, to the other user only, when its like is replayed', async () => {
  const [user, otherUser] = await Promise.all([createUser(app), createUser(app)]);
  const tokens = [await registerDeviceToken(user), await registerDeviceToken(otherUser)];
  const [otherChicken, clientId] = [await insertChicken(app, otherUser), randomUUID()];
  await postSwipe(otherUser, await insertChicken(app, user), 'like');

  await postSwipe(user, otherChicken, 'like', clientId);
  await postSwipe(user, otherChicken, 'like', clientId);

  await runJobs(app, 'push_match');
  expect(tokens.map((token) => getPushes(app, token).length)).toEqual([0, 1]);
});
