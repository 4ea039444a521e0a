import { afterAll, beforeAll, expect, it } from 'vitest';
import { getMatch, postSwipe, sendText } from '../support/chat.js';
import { createMatchedUsers } from '../support/factories.js';
import { createHttpClient } from '../support/http-client.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { startTestApp, useTestApp } from '../support/test-app.js';

const ONE_PER_MINUTE = { points: 1, durationSec: 60 };

const overrideRateLimits = ({ rateLimits }) => ({
  rateLimits: { ...rateLimits, messagesPerMinute: ONE_PER_MINUTE, swipesPerMinute: ONE_PER_MINUTE },
});

const firstApp = useTestApp(overrideRateLimits);
let secondApp;

beforeAll(async () => {
  secondApp = await startTestApp(firstApp.settings, overrideRateLimits);
});
afterAll(() => secondApp.nest.close());

it('relays a message above the NOTIFY size limit, its receipt and typing between instances', async () => {
  const { match, userA, userB } = await createMatchedUsers(firstApp);
  const [socketA, socketB] = [await connectSocket(firstApp, userA), await connectSocket(secondApp, userB)];
  const [matchId, body] = [match.id, '🐓'.repeat(2000)];
  const events = [
    waitForEvent(socketB, 'chat:typing'),
    waitForEvent(socketB, 'message:new'),
    waitForEvent(socketA, 'message:read'),
  ];

  await socketB.emitWithAck('chat:join', { matchId });
  await socketA.emitWithAck('chat:typing', { matchId });
  const { message } = await sendText(socketA, match, body);
  await socketB.emitWithAck('message:read', { matchId, messageId: message.id });

  expect(await Promise.all(events)).toMatchObject([{ matchId }, { body }, { messageId: message.id }]);
});

it('shares the message rate limit between instances', async () => {
  const { match, userA } = await createMatchedUsers(firstApp);
  await sendText(await connectSocket(firstApp, userA), match);

  const { error } = await sendText(await connectSocket(secondApp, userA), match);

  expect(error).toMatchObject({ statusCode: 429, code: 'rate_limited', retryAfterSec: expect.any(Number) });
  expect((await getMatch(userA, match)).lastSequence).toBe(1);
});

it('shares the swipe rate limit between instances', async () => {
  const { userA, chickenB } = await createMatchedUsers(firstApp);
  await postSwipe(userA, chickenB, 'like').expect(200);

  const secondClient = createHttpClient(secondApp.url, userA.accessToken);

  await postSwipe(secondClient, chickenB, 'like').expect(429).expect('Retry-After', /^\d+$/);
});
