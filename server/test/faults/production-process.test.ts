import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { startInstance } from '../../bench/support/instance-process.js';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { getDevSettings } from '../../dev/dev-settings.js';
import { postSwipe } from '../support/chat.js';
import { createUser, insertChicken } from '../support/factories.js';
import { createHttpClient } from '../support/http-client.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { createFaultSettings, lockTable, POLL_OPTIONS, startProxiedApp } from './support/instances.js';

const BUILD_TIMEOUT_MS = 300_000;

beforeAll(async () => void (await promisify(execFile)('npm', ['run', 'build'])), BUILD_TIMEOUT_MS);

it('finishes a request in flight on SIGTERM, publishes its event, and exits with 0', async () => {
  const settings = await createFaultSettings({ DATABASE_TIMEOUT_MS: 60_000 });
  const otherApp = await startProxiedApp(settings);
  const instance = await startInstance(settings);
  onTestFinished(() => void instance.childProcess.kill('SIGKILL'));
  const [userA, userB] = [await createUser(otherApp), await createUser(otherApp)];
  await postSwipe(userB, await insertChicken(otherApp, userA), 'like').expect(200);
  const chickenB = await insertChicken(otherApp, userB);
  const matchEvent = waitForEvent(await connectSocket(otherApp, userB), 'match:new');
  const disconnectReason = waitForEvent(await connectSocket(instance, userA), 'disconnect');
  const { waitForBlockedQuery, unlockTable } = await lockTable(settings, 'swipes');
  const client = createHttpClient(instance.url, userA.accessToken);
  const swipeResult = postSwipe(client, chickenB, 'like').then((response) => response.body);
  await waitForBlockedQuery();

  instance.childProcess.kill('SIGTERM');
  await vi.waitFor(() => expect(client.get('/health')).rejects.toThrow('ECONNREFUSED'), POLL_OPTIONS);
  await unlockTable();

  expect(await disconnectReason).toBe('transport close');
  expect((await swipeResult).match.id).toBe((await matchEvent).id);
  expect(await instance.exitCode).toBe(0);
});

it('names the command to run when it starts before the migrations', async () => {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));

  await expect(startInstance(getDevSettings({ DATABASE_URL: databaseUrl }))).rejects.toThrow(
    /code 1: The database at DATABASE_URL has pending migrations \(\d+\)\. Run "npm run migration:run" first\.\n$/,
  );
});
