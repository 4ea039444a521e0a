import pg from 'pg';
import { CONNECT_TIMEOUT_MS } from './connection-options.js';

/** Opens one connection. The error is one line that names `DATABASE_URL` and omits the password. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const address = `${client.user}@${client.host}:${client.port}`;
    throw new Error(
      `Cannot connect to PostgreSQL at ${address} (${message || code}). Start it, or set DATABASE_URL.`,
      { cause: error },
    );
  }
}
