import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { DataSource } from 'typeorm';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { buildConnectionOptions } from '../../src/database/connection-options.js';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const templateUrl = await createTemporaryDatabase();
  const migrationModules = import.meta.glob('../../src/database/migrations/*.ts', { eager: true });
  const migrations = Object.values(migrationModules).flatMap(Object.values);

  const dataSource = await new DataSource({
    ...buildConnectionOptions(templateUrl),
    migrations,
  }).initialize();
  await dataSource.runMigrations();
  await dataSource.destroy();
  await runWorkerMigrations({ connectionString: templateUrl });

  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
