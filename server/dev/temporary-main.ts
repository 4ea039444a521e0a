// The dev server on a temporary database and media directory, which it removes on SIGINT or SIGTERM.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { exitWithError } from '../src/common/exit-with-error.js';
import { createTemporaryDatabase, dropDatabase } from './databases.js';
import { getDevSettings } from './dev-settings.js';
import { FakeSenders } from './fake-senders.js';
import { startDevServer } from './start-dev-server.js';

async function runUntilSignal(): Promise<void> {
  const settings = getDevSettings({
    HOST: '127.0.0.1',
    PORT: process.env.PORT,
    DATABASE_URL: await createTemporaryDatabase(),
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'kaingam-media-')),
  });
  try {
    const app = await startDevServer(settings, new FakeSenders());
    // The screens benchmark parses this line.
    console.log(
      `Started with database ${settings.DATABASE_URL}, media directory ${settings.MEDIA_DIRECTORY}`,
    );
    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    await app.close();
  } finally {
    await dropDatabase(settings.DATABASE_URL);
    await rm(settings.MEDIA_DIRECTORY, { recursive: true });
  }
}

await runUntilSignal().catch(exitWithError);
process.exit();
