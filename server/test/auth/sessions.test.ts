import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { setSystemTime } from '../support/clock.js';
import { createUser, signIn } from '../support/factories.js';
import { createHttpClient } from '../support/http-client.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

const refreshSession = ({ refreshToken }) => app.anonymous.post('/auth/refresh', { refreshToken });

describe('access token', () => {
  it('expires after 15 minutes', async () => {
    const user = await signIn(app);
    setSystemTime(dayjs().add(901, 'second'));

    expect((await user.get('/me')).status).toBe(401);
  });

  it('opens no content route before onboarding', async () => {
    const user = await signIn(app);

    expect((await user.get('/discover')).body.code).toBe('profile_required');
  });

  it('is required in the socket handshake', async () => {
    await expect(connectSocket(app, { accessToken: undefined })).rejects.toMatchObject({
      data: { code: 'unauthorized' },
    });
  });
});

describe('POST /auth/refresh', () => {
  it('returns a valid access token to each of two concurrent requests', async () => {
    const user = await signIn(app);

    const responses = await Promise.all([refreshSession(user), refreshSession(user)]);

    for (const { body } of responses) {
      expect((await createHttpClient(app.url, body.accessToken).get('/me')).status).toBe(200);
    }
  });

  it('rejects a refresh token that was unused for 90 days', async () => {
    const user = await signIn(app);
    setSystemTime(dayjs().add(91, 'day'));

    expect((await refreshSession(user)).body.code).toBe('refresh_token_invalid');
  });

  it('counts the 90 days from the last use', async () => {
    const user = await signIn(app);
    setSystemTime(dayjs().add(60, 'day'));
    await refreshSession(user);
    setSystemTime(dayjs().add(60, 'day'));

    expect((await refreshSession(user)).status).toBe(200);
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes both tokens', async () => {
    const user = await signIn(app);

    await user.post('/auth/sign-out').expect(204);

    expect((await user.get('/me')).status).toBe(401);
    expect((await refreshSession(user)).status).toBe(401);
  });

  it("closes the session's socket", async () => {
    const user = await createUser(app);
    const disconnection = waitForEvent(await connectSocket(app, user), 'disconnect');

    await user.post('/auth/sign-out');

    expect(await disconnection).toBe('io server disconnect');
  });

  it("keeps the account's other sessions", async () => {
    const firstSession = await signIn(app);
    const secondSession = await signIn(app, firstSession.identifier);

    await firstSession.post('/auth/sign-out');

    expect((await secondSession.get('/me')).status).toBe(200);
  });
});
