import type { DataSourceOptions } from 'typeorm';
import { SnakeNamingStrategy } from './snake-naming-strategy.js';

type PostgresOptions = Extract<DataSourceOptions, { type: 'postgres' }>;

export const CONNECT_TIMEOUT_MS = 10_000;

export function buildConnectionOptions(databaseUrl: string): PostgresOptions {
  return {
    type: 'postgres',
    url: databaseUrl,
    namingStrategy: new SnakeNamingStrategy(),
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    // Selects the built-in gen_random_uuid(), which needs no extension.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
  };
}

/** Options that load the compiled entities and migrations. */
export function buildMigrationOptions(databaseUrl: string): PostgresOptions {
  return {
    ...buildConnectionOptions(databaseUrl),
    entities: [`${import.meta.dirname}/../**/*.entity.js`],
    migrations: [`${import.meta.dirname}/migrations/*.js`],
  };
}
