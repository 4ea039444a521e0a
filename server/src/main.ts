import { generateRandomCode } from './auth/generate-random-code.js';
import { exitWithError } from './common/exit-with-error.js';
import { parseSettings } from './config/settings.js';
import { createApp } from './create-app.js';
import { assertDatabaseMigrated } from './database/assert-database-migrated.js';
import { connectClient } from './database/connect-client.js';
import { createLogger } from './logging/create-logger.js';
import { buildRateLimits } from './rate-limits/rate-limits.js';
import { createSenders } from './senders/create-senders.js';

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const client = await connectClient(settings.DATABASE_URL);
  await client.end();
  await assertDatabaseMigrated(settings.DATABASE_URL);

  const app = await createApp({
    settings,
    logger: createLogger(settings.LOG_LEVEL),
    ...createSenders(settings),
    generateCode: generateRandomCode,
    rateLimits: buildRateLimits(settings),
  });
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen(settings.PORT, settings.HOST);
}

await startServer().catch(exitWithError);
