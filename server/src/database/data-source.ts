import { DataSource } from 'typeorm';
import { buildMigrationOptions } from './connection-options.js';

const databaseUrl = process.env.DATABASE_URL;
if (!databaseUrl) throw new Error('DATABASE_URL is not set');

/** The data source of the TypeORM CLI. */
export default new DataSource(buildMigrationOptions(databaseUrl));
