import { type OnGatewayConnection, WebSocketGateway, WebSocketServer } from '@nestjs/websockets';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Caller } from '../auth/caller.js';
import type { ServerEvents } from './realtime.schemas.js';

export type AuthenticatedSocket = Socket<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  { caller: Caller }
>;

const getUserRoom = (userId: string): string => `user:${userId}`;
const getSessionRoom = (sessionId: string): string => `session:${sessionId}`;

/** Reaches a user's sockets on every instance. */
@WebSocketGateway()
export class RealtimeGateway implements OnGatewayConnection {
  @WebSocketServer()
  private readonly server: Server;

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
    this.server.to(getUserRoom(userId)).emit(event, payload);
  }

  disconnectSession(sessionId: string): void {
    this.server.in(getSessionRoom(sessionId)).disconnectSockets(true);
  }

  disconnectUser(userId: string): void {
    this.server.in(getUserRoom(userId)).disconnectSockets(true);
  }
}
