import { afterAll, beforeAll, expect, it } from 'vitest';
import { pushViewingReminderJob } from '../../src/viewings/viewings.jobs.js';
import { postSwipe, sendText } from '../support/chat.js';
import { createMatchedUsers, createUser, insertChicken } from '../support/factories.js';
import { createHttpClient } from '../support/http-client.js';
import { runJobs } from '../support/jobs.js';
import { createJpeg, createUploadTarget, downloadFile } from '../support/media.js';
import { getPushTitles, registerDeviceToken } from '../support/notifications.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { startTestApp, useTestApp } from '../support/test-app.js';
import { createAcceptedViewing } from '../support/viewings.js';

const firstApp = useTestApp();
let secondApp;

const createSecondClient = (user) => createHttpClient(secondApp.url, user.accessToken);

beforeAll(async () => {
  secondApp = await startTestApp(firstApp.settings);
});
afterAll(() => secondApp.nest.close());

it('creates one match for simultaneous likes on two instances, and announces it on both', async () => {
  const [userA, userB] = [await createUser(firstApp), await createUser(firstApp)];
  const [chickenA, chickenB] = [await insertChicken(firstApp, userA), await insertChicken(firstApp, userB)];
  const sockets = [await connectSocket(firstApp, userA), await connectSocket(secondApp, userB)];
  const events = sockets.map((socket) => waitForEvent(socket, 'match:new'));

  await Promise.all([
    postSwipe(userA, chickenB, 'like').expect(200),
    postSwipe(createSecondClient(userB), chickenA, 'like').expect(200),
  ]);

  const { items } = (await userA.get('/matches')).body;
  expect(items).toHaveLength(1);
  expect(await Promise.all(events)).toMatchObject([{ id: items[0].id }, { id: items[0].id }]);
});

it('relays a delivery receipt', async () => {
  const { match, userA, userB } = await createMatchedUsers(firstApp);
  const [socketA, socketB] = [await connectSocket(firstApp, userA), await connectSocket(secondApp, userB)];
  const { message } = await sendText(socketA, match);
  const receipt = waitForEvent(socketA, 'message:ack');

  await socketB.emitWithAck('message:delivered', { matchId: match.id, messageId: message.id });

  expect(await receipt).toEqual({ matchId: match.id, messageId: message.id, sequence: 1 });
});

it('applies a sign-out to the socket and the requests on the other instance', async () => {
  const user = await createUser(firstApp);
  const disconnectReason = waitForEvent(await connectSocket(secondApp, user), 'disconnect');

  await user.post('/auth/sign-out').expect(204);

  expect(await disconnectReason).toBe('io server disconnect');
  await createSecondClient(user).get('/matches').expect(401);
});

it('serves a photo that the other instance received', async () => {
  const user = await createUser(firstApp);
  const { id, uploadUrl } = await createUploadTarget(user, { purpose: 'avatar' });

  const { body: media } = await createSecondClient(user)
    .put(uploadUrl, await createJpeg())
    .expect(200);
  await user.put('/me/profile', { displayName: 'ไร่สุข', province: 'TH-50', avatarMediaId: id }).expect(200);

  expect(await downloadFile(firstApp, media.url)).toEqual(await downloadFile(secondApp, media.url));
});

it('sends each reminder once', async () => {
  const { userA } = await createAcceptedViewing(firstApp);
  const token = await registerDeviceToken(userA);
  await userA.patch('/me/settings', { language: 'en' }).expect(200);

  await runJobs(firstApp, pushViewingReminderJob.name);

  const titles = [firstApp, secondApp].flatMap((app) => getPushTitles(app, token));
  expect(titles.filter((title) => title.startsWith('Viewing in')).sort()).toEqual([
    'Viewing in 1 hour',
    'Viewing in 24 hours',
  ]);
});
