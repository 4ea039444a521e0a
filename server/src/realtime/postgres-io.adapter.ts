import { type INestApplication, Logger } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import type { Server, ServerOptions } from 'socket.io';
import { MAX_PAYLOAD_BYTES } from '../common/limits.js';

/** With the adapter's default of 8000, a payload at PostgreSQL's NOTIFY limit is lost. */
const NOTIFY_PAYLOAD_THRESHOLD_BYTES = 7000;
const POOL_END_TIMEOUT_MS = 1000;

/** Socket.IO over WebSocket, with events relayed between instances through PostgreSQL. */
export class PostgresIoAdapter extends IoAdapter {
  private readonly errorLogger = new Logger(PostgresIoAdapter.name);
  private readonly pool: pg.Pool;

  constructor(app: INestApplication, databaseUrl: string) {
    super(app);
    this.pool = new pg.Pool({ connectionString: databaseUrl, max: 5 });
    this.pool.on('error', this.logError);
    // Without a listener on each client, a dropped LISTEN connection crashes the process.
    this.pool.on('connect', (client) => client.on('error', this.logError));
  }

  override createIOServer(port: number, options?: ServerOptions): Server {
    return super.createIOServer(port, {
      ...options,
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: MAX_PAYLOAD_BYTES,
      adapter: createAdapter(this.pool, {
        payloadThreshold: NOTIFY_PAYLOAD_THRESHOLD_BYTES,
        errorHandler: this.logError,
      }),
    } as ServerOptions);
  }

  override async dispose(): Promise<void> {
    // pool.end() never resolves after the adapter has replaced a dropped LISTEN connection.
    await Promise.race([this.pool.end(), setTimeout(POOL_END_TIMEOUT_MS)]);
  }

  private readonly logError = (error: Error): void => this.errorLogger.error(error);
}
