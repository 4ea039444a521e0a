import { Logger } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import type { Server } from 'socket.io';
import type { Settings } from '../config/settings.js';
import { getHeartbeatIntervalMs } from '../database/connection-pool.js';
import type { RelayPool } from './relay-pool.js';

const HEARTBEAT_EVENT = 'relay:heartbeat';

interface Heartbeat {
  instanceId: string;
  /** The number of relay queries that have failed since the instance started. */
  failureCount: number;
  /** The instance has published all its events and exits. */
  isFinal: boolean;
}

interface Peer {
  failureCount: number;
  expiryTimer: NodeJS.Timeout;
}

/**
 * NOTIFY has no redelivery. When this instance may have missed an event, the monitor closes the transports of its
 * sockets, so that each app reconnects and fetches what it missed.
 */
export class RelayMonitor {
  private readonly logger = new Logger(RelayMonitor.name);
  private readonly instanceId = randomUUID();
  private readonly peers = new Map<string, Peer>();
  private readonly heartbeatTimer: NodeJS.Timeout;
  private failureCount = 0;
  private reconnectReason?: string;

  constructor(
    private readonly server: Server,
    private readonly pool: RelayPool,
    private readonly settings: Settings,
  ) {
    pool.relayEvents.on('listenEnd', () => this.scheduleReconnect('the LISTEN connection ended'));
    pool.relayEvents.on('queryFailure', () => this.failureCount++);
    // A notification, if only this instance's own heartbeat, proves that it receives events. An app that
    // reconnected before that would miss the events between its fetch and the new LISTEN.
    pool.relayEvents.on('notification', () => this.runScheduledReconnect());
    server.on(HEARTBEAT_EVENT, (heartbeat: Heartbeat) => this.handleHeartbeat(heartbeat));
    this.heartbeatTimer = setInterval(() => this.sendHeartbeat(), getHeartbeatIntervalMs(settings));
    this.sendHeartbeat();
  }

  scheduleReconnect(reason: string): void {
    this.reconnectReason ??= reason;
  }

  async stop(): Promise<void> {
    clearInterval(this.heartbeatTimer);
    for (const peer of this.peers.values()) clearTimeout(peer.expiryTimer);
    await this.pool.waitForPendingQueries();
    this.sendHeartbeat({ isFinal: true });
    await this.pool.waitForPendingQueries();
  }

  private sendHeartbeat({ isFinal } = { isFinal: false }): void {
    const heartbeat: Heartbeat = { instanceId: this.instanceId, failureCount: this.failureCount, isFinal };
    this.server.serverSideEmit(HEARTBEAT_EVENT, heartbeat);
  }

  private handleHeartbeat({ instanceId, failureCount, isFinal }: Heartbeat): void {
    const peer = this.peers.get(instanceId);
    clearTimeout(peer?.expiryTimer);
    if (failureCount > (peer?.failureCount ?? 0)) {
      this.scheduleReconnect(`instance ${instanceId} failed to publish`);
    }
    if (isFinal) {
      this.peers.delete(instanceId);
      return;
    }
    // A killed instance may have acknowledged a write without publishing its events.
    const expiryTimer = setTimeout(() => {
      this.peers.delete(instanceId);
      this.scheduleReconnect(`the heartbeat of instance ${instanceId} timed out`);
    }, this.settings.DATABASE_TIMEOUT_MS);
    this.peers.set(instanceId, { failureCount, expiryTimer });
    // A new instance must know this one from its start, to notice its failure.
    if (!peer) this.sendHeartbeat();
  }

  private runScheduledReconnect(): void {
    if (!this.reconnectReason) return;
    const { sockets } = this.server.sockets;
    this.logger.warn(`Reconnecting ${sockets.size} sockets: ${this.reconnectReason}`);
    this.reconnectReason = undefined;
    // Unlike disconnect(), a closed transport makes a Socket.IO client reconnect.
    for (const socket of sockets.values()) socket.conn.close();
  }
}
