import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { EntityManager } from 'typeorm';
import { afterAll, beforeAll, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { buildDevOptions } from '../../dev/dev-options.js';
import { getDevSettings } from '../../dev/dev-settings.js';
import { FakeSenders } from '../../dev/fake-senders.js';
import { createApp } from '../../src/create-app.js';
import { createHttpClient } from './http-client.js';

/** Returns settings with a new database and media directory. */
export async function createTestSettings() {
  return getDevSettings({
    DATABASE_URL: await createTemporaryDatabase(inject('templateUrl')),
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'kaingam-media-')),
    LOG_LEVEL: 'error',
  });
}

export async function removeTestData(settings) {
  await dropDatabase(settings.DATABASE_URL);
  await rm(settings.MEDIA_DIRECTORY, { recursive: true, force: true });
}

/** Starts the real application on a free port. `overrideOptions(options)` returns the `AppOptions` to replace. */
export async function startTestApp(settings, overrideOptions?) {
  const senders = new FakeSenders();
  const options = buildDevOptions(settings, senders);
  const nest = await createApp({ ...options, ...overrideOptions?.(options) });
  await nest.listen(0, '127.0.0.1');
  const url = await nest.getUrl();
  return { nest, url, settings, senders, manager: nest.get(EntityManager), anonymous: createHttpClient(url) };
}

/** Gives the enclosing file or `describe` block one application with a database of its own. */
export function useTestApp(overrideOptions?) {
  const app = {} as Awaited<ReturnType<typeof startTestApp>>;
  beforeAll(async () => {
    Object.assign(app, await startTestApp(await createTestSettings(), overrideOptions));
  });
  afterAll(async () => {
    await app.nest.close();
    await removeTestData(app.settings);
  });
  return app;
}
