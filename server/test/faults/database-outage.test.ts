import { expect, it } from 'vitest';
import { toApiError } from '../../src/errors/to-api-error.js';
import { User } from '../../src/users/user.entity.js';
import { createConnectedChat, sendText } from '../support/chat.js';
import { createUser } from '../support/factories.js';
import { connectSocket } from '../support/sockets.js';
import {
  connectDirectClient,
  createFaultSettings,
  lockTable,
  POLL_OPTIONS,
  startProxiedApp,
  waitUntilHealthy,
} from './support/instances.js';

const UNAVAILABLE = { statusCode: 503, code: 'service_unavailable' };
const OUTAGES = [
  ['close', (proxy) => proxy.cutConnections()],
  ['hang', (proxy) => proxy.hangConnections()],
];

it.each(OUTAGES)('answers 503 while connections %s, and then recovers', async (_description, startOutage) => {
  const app = await startProxiedApp(await createFaultSettings());
  const { match, userA, socketA } = await createConnectedChat(app);

  startOutage(app.proxy);
  const errors = await Promise.all([
    app.anonymous.get('/health').then((response) => response.body),
    userA.get('/matches').then((response) => response.body),
    sendText(socketA, match).then((result) => result.error),
    connectSocket(app, userA).catch((error) => error.data),
  ]);
  expect(errors).toMatchObject(Array(4).fill(UNAVAILABLE));

  app.proxy.restoreConnections();
  await waitUntilHealthy(app);
  await userA.get('/matches').expect(200);
});

it.each(OUTAGES)('rolls back a transaction when connections %s', async (_description, startOutage) => {
  const settings = await createFaultSettings();
  const app = await startProxiedApp(settings);
  const user = await createUser(app);
  const client = await connectDirectClient(settings);

  const transaction = app.manager.transaction(async (manager) => {
    await manager.update(User, user.id, { displayName: 'ไร่สุข' });
    startOutage(app.proxy);
  });

  expect(await transaction.catch(toApiError)).toMatchObject({ code: 'service_unavailable' });
  await expect
    .poll(
      async () => (await client.query('SELECT display_name FROM users FOR UPDATE NOWAIT')).rows,
      POLL_OPTIONS,
    )
    .toEqual([{ display_name: user.displayName }]);
});

it('answers 503 when PostgreSQL terminates the connection of a running query', async () => {
  const settings = await createFaultSettings({ DATABASE_TIMEOUT_MS: 60_000 });
  const user = await createUser(await startProxiedApp(settings));
  const { waitForBlockedQuery, terminateBlockedQuery, unlockTable } = await lockTable(settings, 'favorites');

  const [response] = await Promise.all([
    user.get('/favorites'),
    waitForBlockedQuery().then(terminateBlockedQuery),
  ]);
  await unlockTable();

  expect(response.body).toMatchObject(UNAVAILABLE);
});

it('does not report an invalid query as an outage', async () => {
  const app = await startProxiedApp(await createFaultSettings());

  expect(await app.manager.query('SELECT 1 / 0').catch(toApiError)).toMatchObject({ code: 'internal_error' });
});
