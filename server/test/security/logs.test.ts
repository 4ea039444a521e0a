import { expect, it, onTestFinished, vi } from 'vitest';
import { createLogger } from '../../src/logging/create-logger.js';
import { useScenario } from './support/use-scenario.js';
import { PUBLIC_REQUESTS } from './support/valid-requests.js';

let logText = '';
const logger = createLogger('info', { write: (line) => (logText += line) });
const { app, scenario, sendValidRequest } = useScenario({ logger, generateCode: () => '024681' });

/** With word boundaries, because an id or a timestamp may contain the digits. */
const CODE_PATTERN = /\b024681\b/;

it('logs requests without a code, token, identifier or text', async () => {
  const { user, otherUser, shareToken } = scenario;

  for (const name of [...Object.keys(PUBLIC_REQUESTS), 'GET /search/users'])
    await sendValidRequest(name, user);

  await vi.waitFor(() => expect(logText).toContain('"path":"/search/users"'));
  expect(logText).not.toMatch(CODE_PATTERN);
  const tokens = [user.accessToken, user.refreshToken, user.deviceToken, shareToken];
  const secrets = [...tokens, user.identifier, user.phone, user.marker, otherUser.marker];
  expect(secrets.filter((secret) => logText.includes(secret))).toEqual([]);
});

it("logs a failed query without the message's text", async () => {
  await app.manager.query('ALTER TABLE messages ADD CONSTRAINT failing_check CHECK (false) NOT VALID');
  onTestFinished(() => app.manager.query('ALTER TABLE messages DROP CONSTRAINT failing_check'));

  const { error } = await sendValidRequest('EVENT message:send', scenario.user);

  expect(error.code).toBe('internal_error');
  expect(logText).toContain('failing_check');
  expect(logText).not.toContain(scenario.user.marker);
});

it("logs a sender's failure without the code and recipient that it quotes", async () => {
  vi.spyOn(app.senders.smsSender, 'send').mockImplementationOnce(async (to, text) => {
    throw new Error(`Gateway rejected ${to}: ${text}`);
  });

  await app.anonymous.post('/auth/request', { identifier: scenario.user.phone }).expect(502);

  expect(logText).toContain('Gateway rejected');
  expect(logText).not.toContain(scenario.user.phone);
  expect(logText).not.toMatch(CODE_PATTERN);
});
