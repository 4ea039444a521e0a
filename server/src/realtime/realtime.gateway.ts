import {
  type OnGatewayConnection,
  type OnGatewayInit,
  WebSocketGateway,
  WebSocketServer,
} from '@nestjs/websockets';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Caller } from '../auth/caller.js';
import type { ServerEvents } from './realtime.schemas.js';

export type AuthenticatedSocket = Socket<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  { caller: Caller }
>;

/** Never empty: a broadcast without a room reaches every socket. */
type UserIds = [string, ...string[]];

const USER_EVENT = 'relay:user-event';

const getUserRoom = (userId: string): string => `user:${userId}`;
const getSessionRoom = (sessionId: string): string => `session:${sessionId}`;

/** Reaches a user's sockets on every instance. */
@WebSocketGateway()
export class RealtimeGateway implements OnGatewayInit, OnGatewayConnection {
  @WebSocketServer()
  private readonly server: Server;

  afterInit(server: Server): void {
    server.on(USER_EVENT, this.emitLocally.bind(this));
  }

  async handleConnection(socket: AuthenticatedSocket): Promise<void> {
    const { userId, sessionId } = socket.data.caller;
    await socket.join([getUserRoom(userId), getSessionRoom(sessionId)]);
  }

  /** Call it after the commit. An event may be lost or reordered; the database is the source of truth. */
  emitToUser<Event extends keyof ServerEvents>(
    userId: string,
    event: Event,
    payload: ServerEvents[Event],
  ): void {
    this.emitToUsers([userId], event, payload);
  }

  /** Like `emitToUser`, with one NOTIFY for all of `userIds`. */
  emitToUsers<Event extends keyof ServerEvents>(
    userIds: UserIds,
    event: Event,
    payload: ServerEvents[Event],
  ): void {
    // The adapter's own broadcast would wait for its NOTIFY before it reaches this instance's sockets.
    this.emitLocally(userIds, event, payload);
    this.server.serverSideEmit(USER_EVENT, userIds, event, payload);
  }

  disconnectSession(sessionId: string): void {
    this.server.in(getSessionRoom(sessionId)).disconnectSockets(true);
  }

  disconnectUser(userId: string): void {
    this.server.in(getUserRoom(userId)).disconnectSockets(true);
  }

  private emitLocally(userIds: UserIds, event: keyof ServerEvents, payload: object): void {
    this.server.local.to(userIds.map(getUserRoom)).emit(event, payload);
  }
}
