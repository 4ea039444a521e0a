import { describe, expect, it } from 'vitest';
import { PushService } from '../../src/notifications/push.service.js';
import { createUser, signIn } from '../support/factories.js';
import { registerDeviceToken } from '../support/notifications.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

/** Sends a push to `user` and returns the tokens that received it. */
async function listPushedTokens(user) {
  const startIndex = app.senders.pushes.length;
  await app.nest
    .get(PushService)
    .sendToUser(user.id, 'messages', () => ({ title: 'Title', body: 'Body', path: '/' }));
  return app.senders.pushes.slice(startIndex).map((push) => push.token);
}

describe('PUT /device-tokens', () => {
  it('keeps one token for each session of an account', async () => {
    const user = await createUser(app);
    const tokens = [
      await registerDeviceToken(user),
      await registerDeviceToken(await signIn(app, user.identifier)),
    ];

    expect((await listPushedTokens(user)).sort()).toEqual(tokens.sort());
  });

  it("replaces the session's previous token", async () => {
    const user = await createUser(app);
    await registerDeviceToken(user);

    const newToken = await registerDeviceToken(user);

    expect(await listPushedTokens(user)).toEqual([newToken]);
  });

  it('gives a token to the last account that registered it', async () => {
    const [firstUser, lastUser] = [await createUser(app), await createUser(app)];
    const token = await registerDeviceToken(firstUser);

    await registerDeviceToken(lastUser, token);

    expect(await listPushedTokens(firstUser)).toEqual([]);
    expect(await listPushedTokens(lastUser)).toEqual([token]);
  });

  it('leaves one owner when five accounts register a token at once', async () => {
    const users = await Promise.all(Array.from({ length: 5 }, () => createUser(app)));

    await Promise.all(users.map((user) => registerDeviceToken(user, 'shared-token')));

    const reachedTokens = [];
    for (const user of users) reachedTokens.push(...(await listPushedTokens(user)));
    expect(reachedTokens).toEqual(['shared-token']);
  });

  it('leaves one token when a session registers five at once', async () => {
    const user = await createUser(app);

    await Promise.all(Array.from({ length: 5 }, () => registerDeviceToken(user)));

    expect(await listPushedTokens(user)).toHaveLength(1);
  });

  it('is undone by sign-out', async () => {
    const user = await createUser(app);
    await registerDeviceToken(user);

    await user.post('/auth/sign-out').expect(204);

    expect(await listPushedTokens(user)).toEqual([]);
  });

  it.each([
    ['an empty token', { token: '' }],
    ['a token with NUL', { token: 'a\0b' }],
    ['an overlong token', { token: 'a'.repeat(1025) }],
    ['an unknown platform', { platform: 'web' }],
  ])('rejects %s', async (_description, overrides) => {
    const user = await createUser(app);

    const response = await user
      .put('/device-tokens', { token: 'abc', platform: 'ios', ...overrides })
      .expect(400);

    expect(Object.keys(response.body.fields)).toEqual(Object.keys(overrides));
  });
});
