import { type INestApplication, Logger } from '@nestjs/common';
import { createAdapter } from '@socket.io/postgres-adapter';
import { setTimeout } from 'node:timers/promises';
import type { Server, ServerOptions } from 'socket.io';
import { MAX_PAYLOAD_BYTES } from '../common/limits.js';
import type { Settings } from '../config/settings.js';
import { RelayMonitor } from './relay-monitor.js';
import { RelayPool } from './relay-pool.js';
import { SingleStreamIoAdapter } from './single-stream-io.adapter.js';

/** With the adapter's default of 8000, a payload at PostgreSQL's NOTIFY limit is lost. */
const NOTIFY_PAYLOAD_THRESHOLD_BYTES = 7000;
const POOL_END_TIMEOUT_MS = 1000;

/** Socket.IO over WebSocket, with events relayed between instances through PostgreSQL. */
export class PostgresIoAdapter extends SingleStreamIoAdapter {
  private readonly errorLogger = new Logger(PostgresIoAdapter.name);
  private readonly pool: RelayPool;
  private monitor?: RelayMonitor;

  constructor(
    app: INestApplication,
    private readonly settings: Settings,
  ) {
    super(app);
    this.pool = new RelayPool(settings);
  }

  override createIOServer(port: number, options?: ServerOptions): Server {
    const server = super.createIOServer(port, {
      ...options,
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: MAX_PAYLOAD_BYTES,
      adapter: createAdapter(this.pool, {
        payloadThreshold: NOTIFY_PAYLOAD_THRESHOLD_BYTES,
        errorHandler: (error) => this.handleRelayError(error),
      }),
    } as ServerOptions);
    this.monitor = new RelayMonitor(server, this.pool, this.settings);
    return server;
  }

  /** Nest calls it after the last HTTP response, so the events of the requests in flight are published. */
  override async dispose(): Promise<void> {
    await this.monitor?.stop();
    // The adapter never releases a LISTEN client that was connecting when the server closed.
    await Promise.race([this.pool.end(), setTimeout(POOL_END_TIMEOUT_MS)]);
  }

  /** The error may be a failed read of another instance's event from `socket_io_attachments`. */
  private handleRelayError(error: Error): void {
    this.errorLogger.error(error);
    this.monitor?.scheduleReconnect('the relay reported an error');
  }
}
