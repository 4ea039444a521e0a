import { expect, it } from 'vitest';
import { RealtimeGateway } from '../../src/realtime/realtime.gateway.js';
import { RelayPool } from '../../src/realtime/relay-pool.js';
import { flushEvents, sendText } from '../support/chat.js';
import { createMatchedUsers, createUser } from '../support/factories.js';
import { connectSocket, recordEvents, waitForEvent } from '../support/sockets.js';
import { startTestApp } from '../support/test-app.js';
import {
  connectDirectClient,
  createFaultSettings,
  POLL_OPTIONS,
  startProxiedApp,
} from './support/instances.js';

/** User A's socket is on the first instance, and user B's on the second. */
async function createCrossInstanceChat(secondOverrides = {}) {
  const settings = await createFaultSettings();
  const firstApp = await startProxiedApp(settings);
  const secondApp = await startProxiedApp({ ...settings, ...secondOverrides });
  const { match, userA, userB } = await createMatchedUsers(firstApp);
  const socketB = await connectSocket(secondApp, userB);
  return {
    firstApp,
    secondApp,
    match,
    userA,
    userB,
    socketB,
    disconnectReason: waitForEvent(socketB, 'disconnect'),
  };
}

function emitMessage(app, user, body) {
  app.nest.get(RealtimeGateway).emitToUser(user.id, 'message:new', { body });
}

it.each([
  ['closed', (proxy) => proxy.cutConnections()],
  ['hung', (proxy) => proxy.hangConnections()],
])('closes the transports after a %s LISTEN connection is replaced', async (_description, startOutage) => {
  const { firstApp, secondApp, userB, socketB, disconnectReason } = await createCrossInstanceChat();

  startOutage(secondApp.proxy);
  await secondApp.anonymous.get('/health').expect(503);
  expect(socketB.connected).toBe(true);
  secondApp.proxy.restoreConnections();

  expect(await disconnectReason).toBe('transport close');
  const nextMessage = waitForEvent(await connectSocket(secondApp, userB), 'message:new');
  emitMessage(firstApp, userB, 'สวัสดีครับ');
  expect(await nextMessage).toEqual({ body: 'สวัสดีครับ' });
});

it('closes the transports after another instance lost its connections while it published', async () => {
  const { firstApp, userB, disconnectReason } = await createCrossInstanceChat({
    DATABASE_TIMEOUT_MS: 600_000,
  });

  firstApp.proxy.cutConnections();
  emitMessage(firstApp, userB, 'สวัสดีครับ');
  await firstApp.anonymous.get('/health').expect(503);
  firstApp.proxy.restoreConnections();

  expect(await disconnectReason).toBe('transport close');
});

it('closes the transports after another instance failed to publish an event above the NOTIFY limit', async () => {
  const { firstApp, match, userA, disconnectReason } = await createCrossInstanceChat({
    DATABASE_TIMEOUT_MS: 600_000,
  });
  await firstApp.manager.query('ALTER TABLE socket_io_attachments ADD CHECK (payload IS NULL)');

  await sendText(await connectSocket(firstApp, userA), match, '🐓'.repeat(2000));

  expect(await disconnectReason).toBe('transport close');
});

it('closes the transports after the heartbeat of another instance times out', async () => {
  const { firstApp, disconnectReason } = await createCrossInstanceChat();

  firstApp.proxy.cutConnections();

  expect(await disconnectReason).toBe('transport close');
});

it('keeps its sockets and LISTEN connections after another instance shuts down', async () => {
  const settings = await createFaultSettings();
  const app = await startProxiedApp(settings);
  const stoppedApp = await startTestApp(settings);
  const socket = await connectSocket(app, await createUser(app));
  const client = await connectDirectClient(settings);

  await stoppedApp.nest.close();
  const heartbeats = recordEvents(client, 'notification');
  await client.query('LISTEN "socket.io#/"');
  // Five heartbeats span DATABASE_TIMEOUT_MS.
  await expect.poll(() => heartbeats.length, POLL_OPTIONS).toBeGreaterThan(7);

  expect(await flushEvents(socket)).toEqual({});
});

it('frees the pool slot of a terminated LISTEN connection', async () => {
  const pool = new RelayPool(await createFaultSettings());
  const listenEnd = waitForEvent(pool.relayEvents, 'listenEnd');
  const client = await pool.connect();

  await expect(client.query('SELECT pg_terminate_backend(pg_backend_pid())')).rejects.toThrow();
  await listenEnd;

  expect(pool.totalCount).toBe(0);
});
