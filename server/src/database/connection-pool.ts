import { noop } from 'es-toolkit';
import { Socket } from 'node:net';
import type pg from 'pg';
import type { Settings } from '../config/settings.js';

export class DatabaseTimeoutError extends Error {}

// pg's query_timeout would return the unresponsive connection to the pool, possibly inside its transaction.
function createSocket(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => {
    socket.destroy(
      new DatabaseTimeoutError(`PostgreSQL sent nothing for DATABASE_TIMEOUT_MS (${timeoutMs})`),
    );
  });
}

/**
 * The options of every pool of a running instance. A connection without traffic for `DATABASE_TIMEOUT_MS` is
 * destroyed, so a LISTEN connection needs traffic every `getHeartbeatIntervalMs`.
 */
export function buildPoolConfig(settings: Settings, additionalOptions = ''): pg.PoolConfig {
  const timeoutMs = settings.DATABASE_TIMEOUT_MS;
  return {
    connectionString: settings.DATABASE_URL,
    connectionTimeoutMillis: timeoutMs,
    idleTimeoutMillis: timeoutMs / 2,
    stream: () => createSocket(timeoutMs),
    // These two make PostgreSQL release the locks of a connection that the instance has abandoned.
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
    // Every query here is short. Starting parallel workers or compiling a plan takes longer than running it.
    options: `-c max_parallel_workers_per_gather=0 -c jit=off ${additionalOptions}`,
    // A client without an error listener crashes the process. Its queries receive the same error.
    onConnect: (client) => void client.on('error', noop),
  };
}

export function getHeartbeatIntervalMs(settings: Settings): number {
  return settings.DATABASE_TIMEOUT_MS / 5;
}
