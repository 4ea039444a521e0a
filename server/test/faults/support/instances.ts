import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { DatabaseProxy } from '../../../bench/faults/database-proxy.js';
import { createTestSettings, removeTestData, startTestApp } from '../../support/test-app.js';

export const POLL_OPTIONS = { timeout: 20_000 };

/** Returns the settings of a database that is dropped when the test ends. */
export async function createFaultSettings(overrides = {}) {
  const settings = await createTestSettings();
  onTestFinished(() => removeTestData(settings));
  return { ...settings, LOG_LEVEL: 'silent', DATABASE_TIMEOUT_MS: 2000, ...overrides };
}

/** Starts an instance that reaches the database through its own `proxy`, and stops it when the test ends. */
export async function startProxiedApp(settings) {
  const proxy = new DatabaseProxy(settings.DATABASE_URL);
  const app = await startTestApp({ ...settings, DATABASE_URL: await proxy.start() });
  onTestFinished(async () => {
    proxy.cutConnections();
    proxy.restoreConnections();
    await waitUntilHealthy(app);
    await app.nest.close();
    proxy.stop();
  });
  return { ...app, proxy };
}

export async function waitUntilHealthy(app) {
  await expect.poll(async () => (await app.anonymous.get('/health')).status, POLL_OPTIONS).toBe(200);
}

/** Opens a connection that no outage affects. */
export async function connectDirectClient(settings) {
  const client = new pg.Client({ connectionString: settings.DATABASE_URL });
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** Blocks every query on `tableName` until `unlockTable` is called. */
export async function lockTable(settings, tableName) {
  const client = await connectDirectClient(settings);
  await client.query(`BEGIN; LOCK TABLE ${tableName}`);
  const blockedPidsSql =
    'SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))';
  return {
    waitForBlockedQuery: () =>
      expect.poll(async () => (await client.query(blockedPidsSql)).rowCount, POLL_OPTIONS).toBe(1),
    terminateBlockedQuery: () =>
      client.query(`SELECT pg_terminate_backend(pid) FROM (${blockedPidsSql}) blocked`),
    unlockTable: () => client.query('ROLLBACK'),
  };
}
