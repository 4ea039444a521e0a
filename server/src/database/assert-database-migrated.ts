import { DataSource, MigrationExecutor } from 'typeorm';
import { buildMigrationOptions } from './connection-options.js';

/** Accepts a database that is ahead of this build, as it is for the old instances during an upgrade. */
export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const dataSource = await new DataSource(buildMigrationOptions(databaseUrl)).initialize();
  const pendingMigrations = await new MigrationExecutor(dataSource)
    .getPendingMigrations()
    .finally(() => dataSource.destroy());
  if (pendingMigrations.length > 0) {
    throw new Error(
      `The database at DATABASE_URL has pending migrations (${pendingMigrations.length}). Run "npm run migration:run" first.`,
    );
  }
}
