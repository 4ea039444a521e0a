import type { INestApplication } from '@nestjs/common';
import type { Settings } from '../src/config/settings.js';
import { createApp } from '../src/create-app.js';
import { createDatabaseIfMissing, migrateDatabase } from './databases.js';
import { buildDevOptions } from './dev-options.js';
import type { FakeSenders } from './fake-senders.js';
import { RecordingsModule } from './recordings.module.js';

export async function startDevServer(settings: Settings, senders: FakeSenders): Promise<INestApplication> {
  await createDatabaseIfMissing(settings.DATABASE_URL);
  await migrateDatabase(settings.DATABASE_URL);

  const app = await createApp(buildDevOptions(settings, senders), [RecordingsModule.register(senders)]);
  // The browser preview has another origin. A phone needs no CORS.
  app.enableCors({ exposedHeaders: ['Retry-After', 'Content-Disposition'], maxAge: 7200 });
  await app.listen(settings.PORT, settings.HOST);
  return app;
}
