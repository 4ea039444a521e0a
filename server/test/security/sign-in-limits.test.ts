import dayjs from 'dayjs';
import { countBy, range } from 'es-toolkit';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { createLogger } from '../../src/logging/create-logger.js';
import { buildRateLimits } from '../../src/rate-limits/rate-limits.js';
import { generatePhone } from '../support/accounts.js';
import { setSystemTime } from '../support/clock.js';
import { createUser, generateEmail } from '../support/factories.js';
import { startTestApp, useTestApp } from '../support/test-app.js';

const useProductionLimits = ({ settings }) => ({
  rateLimits: buildRateLimits(settings),
  logger: createLogger('silent'),
});

const app = useTestApp(useProductionLimits);
const EMAIL = 'somchai@example.com';

beforeEach(() => app.manager.query('DELETE FROM rate_limits'));

const requestCode = (identifier, instance = app) => instance.anonymous.post('/auth/request', { identifier });
const advanceClock = (minutes) => setSystemTime(dayjs().add(minutes, 'minute').toDate());

async function startSecondInstance(settings = {}, overrideOptions = useProductionLimits) {
  const instance = await startTestApp({ ...app.settings, ...settings }, overrideOptions);
  onTestFinished(() => instance.nest.close());
  return instance;
}

it('rejects a resend within 60 s, with Retry-After', async () => {
  await requestCode(EMAIL).expect(204);

  const { body, headers } = await requestCode(' Somchai@Example.com').expect(429);

  expect(body).toMatchObject({ code: 'rate_limited', message: expect.stringContaining('at most 1 in 60 s') });
  expect(body.retryAfterSec).toBeGreaterThan(30);
  expect(body.retryAfterSec).toBeLessThanOrEqual(60);
  expect(headers['retry-after']).toBe(String(body.retryAfterSec));
});

it.each([
  { codeCount: 5, intervalMinutes: 1, expected: 'at most 5 in 3600 s' },
  { codeCount: 10, intervalMinutes: 60, expected: 'at most 10 in 86400 s' },
])('sends an identifier $expected', async ({ codeCount, intervalMinutes, expected }) => {
  for (let index = 0; index < codeCount; index++) {
    await requestCode(EMAIL).expect(204);
    advanceClock(intervalMinutes);
  }

  expect((await requestCode(EMAIL).expect(429)).body.message).toContain(expected);
});

it('does not count rejected resends toward the hourly limit', async () => {
  for (let index = 0; index < 7; index++) await requestCode(EMAIL);
  advanceClock(1);

  await requestCode(EMAIL).expect(204);
});

it('applies the same limits to an identifier change', async () => {
  const user = await createUser(app);
  await requestCode(EMAIL).expect(204);

  await user.post('/me/identifiers/request', { identifier: EMAIL }).expect(429);
});

it('sends 100 codes an hour for an IP address, which only a trusted proxy can set', async () => {
  const proxiedInstance = await startSecondInstance({ TRUST_PROXY_HOPS: 1 });
  await Promise.all(range(100).map(() => requestCode(generateEmail()).expect(204)));

  await requestCode(EMAIL).set('X-Forwarded-For', '203.0.113.7').expect(429);
  await requestCode(EMAIL, proxiedInstance).set('X-Forwarded-For', '203.0.113.7').expect(204);
});

it('stops SMS but not e-mail at SMS_DAILY_LIMIT', async () => {
  const instance = await startSecondInstance({ SMS_DAILY_LIMIT: 1 });
  await requestCode(generatePhone(), instance).expect(204);

  expect((await requestCode(generatePhone(), instance).expect(429)).body.message).toContain('smsPerDay');
  await requestCode(EMAIL, instance).expect(204);
});

it('sends one code for 20 concurrent requests to two instances', async () => {
  const instances = [app, await startSecondInstance()];

  const responses = await Promise.all(range(20).map((index) => requestCode(EMAIL, instances[index % 2])));

  expect(countBy(responses, (response) => response.status)).toEqual({ 204: 1, 429: 19 });
});

it.each([
  ['mailSender', EMAIL],
  ['smsSender', '+66812345678'],
])('reports a failure of %s and starts no resend countdown', async (senderName, identifier) => {
  vi.spyOn(app.senders[senderName], 'send').mockRejectedValueOnce(new Error('Connection refused'));

  expect((await requestCode(identifier)).body).toMatchObject({
    statusCode: 502,
    code: 'code_delivery_failed',
  });
  await requestCode(identifier).expect(204);
});

it('keeps the previous code valid after a failed resend', async () => {
  await requestCode(EMAIL).expect(204);
  advanceClock(1);
  vi.spyOn(app.senders.mailSender, 'send').mockRejectedValueOnce(new Error('Connection refused'));
  await requestCode(EMAIL).expect(502);

  const code = app.senders.findLatestCode(EMAIL);
  await app.anonymous.post('/auth/verify', { identifier: EMAIL, code }).expect(200);
});

it('answers sms_unavailable and offers only e-mail without an SMS gateway', async () => {
  const instance = await startSecondInstance({}, () => ({ smsSender: null }));

  expect((await requestCode('0812345678', instance)).body).toMatchObject({
    statusCode: 400,
    code: 'sms_unavailable',
  });
  expect((await instance.anonymous.get('/config')).body.signInMethods).toEqual(['email']);
});
