import { getAccount } from '@/services/account-service';
import { getSession, useSessionStore } from '@/stores/session-store';
import { server, startTestSession } from '../support/environment';
import { failWith } from '../support/fake-server';
import { buildAccount } from '../support/fixtures';

beforeEach(() => {
  startTestSession();
  server.handleRequest('refreshSession', () => ({ accessToken: 'new-token' }));
  server.handleRequest('getAccount', ({ headers }) =>
    headers.authorization === 'Bearer new-token' ? buildAccount() : failWith(401, 'unauthorized')(),
  );
});

it('refreshes once for five concurrent requests with an expired token, and retries all five', async () => {
  const accounts = await Promise.all(Array.from({ length: 5 }, getAccount));

  expect(accounts).toEqual(Array(5).fill(buildAccount()));
  expect(server.getRequests('refreshSession')).toHaveLength(1);
});

it('refreshes an old token before it sends the request', async () => {
  useSessionStore.setState({ session: { ...getSession(), accessTokenReceivedAt: Date.now() - 15 * 60_000 } });

  await getAccount();

  expect(server.getRequests('getAccount')).toHaveLength(1);
});

it('ends the session when the server rejects the refresh token', async () => {
  server.handleRequest('refreshSession', failWith(401, 'refresh_token_invalid'));

  await expect(getAccount()).rejects.toMatchObject({ code: 'refresh_token_invalid' });

  expect(getSession()).toBeNull();
});

it('keeps the session when the refresh fails with a 5xx', async () => {
  server.handleRequest('refreshSession', failWith(503, 'service_unavailable'));

  await expect(getAccount()).rejects.toMatchObject({ code: 'service_unavailable' });

  expect(getSession()).not.toBeNull();
});

it('keeps the session when the server is unreachable', async () => {
  useSessionStore.setState({ session: { ...getSession(), accessTokenReceivedAt: 0 } });
  await server.stop();

  await expect(getAccount()).rejects.toMatchObject({ code: 'network_error' });

  expect(getSession()).not.toBeNull();
});
