// Compares the entities with a temporary, fully migrated database. Usage: generate-migration.js <Name> [--check]
import { spawnSync } from 'node:child_process';
import { createTemporaryDatabase, dropDatabase, migrateDatabase } from './databases.js';

const [migrationName, ...flags] = process.argv.slice(2);
if (!migrationName) throw new Error('Missing argument: npm run migration:generate -- <Name>');

const databaseUrl = await createTemporaryDatabase();
try {
  await migrateDatabase(databaseUrl);
  const cliArguments = [
    'node_modules/typeorm/cli.js',
    '--dataSource=dist-dev/src/database/data-source.js',
    'migration:generate',
    `src/database/migrations/${migrationName}`,
    '--pretty',
    ...flags,
  ];
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  process.exitCode = spawnSync(process.execPath, cliArguments, { env, stdio: 'inherit' }).status ?? 1;
} finally {
  await dropDatabase(databaseUrl);
}
