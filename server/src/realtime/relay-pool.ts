import { Logger } from '@nestjs/common';
import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Settings } from '../config/settings.js';
import { buildPoolConfig } from '../database/connection-pool.js';

const POOL_SIZE = 5;

/** The pool of @socket.io/postgres-adapter. It reports the faults that the adapter ignores. */
export class RelayPool extends pg.Pool {
  readonly relayEvents = new EventEmitter<{ notification: []; listenEnd: []; queryFailure: [] }>();
  private readonly logger = new Logger(RelayPool.name);
  private readonly acquiredClients = new Set<pg.PoolClient>();
  private readonly pendingQueries = new Set<Promise<unknown>>();

  constructor(settings: Settings) {
    super({ ...buildPoolConfig(settings), max: POOL_SIZE, application_name: 'kaingam-relay' });
    this.on('error', (error) => this.logger.warn(error.message));
    this.on('acquire', (client) => this.acquiredClients.add(client));
    this.on('release', (_error, client) => this.acquiredClients.delete(client));
    this.on('connect', (client) => this.observeClient(client));
  }

  // The adapter's errorHandler is not called when an event above its payloadThreshold fails to publish.
  override query = ((sql: string, values?: unknown[]) =>
    this.trackQuery(super.query(sql, values))) as pg.Pool['query'];

  async waitForPendingQueries(): Promise<void> {
    await Promise.allSettled(this.pendingQueries);
  }

  private async trackQuery(query: Promise<pg.QueryResult>): Promise<pg.QueryResult> {
    this.pendingQueries.add(query);
    try {
      return await query;
    } catch (error) {
      this.relayEvents.emit('queryFailure');
      throw error;
    } finally {
      this.pendingQueries.delete(query);
    }
  }

  private observeClient(client: pg.PoolClient): void {
    client.on('notification', () => this.relayEvents.emit('notification'));
    client.once('end', () => {
      // Only the LISTEN client is still acquired when it ends. The adapter replaces it without a release, which
      // would exhaust the pool after POOL_SIZE outages.
      if (!this.acquiredClients.has(client)) return;
      client.release(true);
      this.relayEvents.emit('listenEnd');
    });
  }
}
