import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { DataSource } from 'typeorm';
import { connectClient } from '../src/database/connect-client.js';
import { buildMigrationOptions } from '../src/database/connection-options.js';
import { DEFAULT_DATABASE_URL } from './dev-settings.js';

const getDatabaseName = (databaseUrl: string): string =>
  decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `sql` in the `postgres` database of the server at `databaseUrl`. */
async function queryMaintenanceDatabase(
  databaseUrl: string,
  sql: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const existing = await queryMaintenanceDatabase(
    databaseUrl,
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [name],
  );
  if (existing.rowCount) return;
  const template = pg.escapeIdentifier(templateUrl ? getDatabaseName(templateUrl) : 'template0');
  const sql = `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${template} ENCODING 'UTF8'`;
  await queryMaintenanceDatabase(databaseUrl, sql);
}

/** Creates a database with a random name on the server at `DATABASE_URL`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const name = `kaingam_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, name);
  await createDatabaseIfMissing(databaseUrl, templateUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const dataSource = await new DataSource(buildMigrationOptions(databaseUrl)).initialize();
  try {
    await dataSource.runMigrations();
  } finally {
    await dataSource.destroy();
  }
}
