import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { assertMatchOpen, getMemberMatch, getOtherUserId } from '../matches/match-access.js';
import type { AuthenticatedSocket } from '../realtime/realtime.gateway.js';
import type { ServerEvents } from '../realtime/realtime.schemas.js';

/** The sockets of one member that have the chat open. */
const getChatRoom = (matchId: string, userId: string): string => `chat:${matchId}:${userId}`;

@Injectable()
export class TypingService {
  constructor(private readonly manager: EntityManager) {}

  async joinChat(socket: AuthenticatedSocket, matchId: string): Promise<void> {
    const { userId } = socket.data.caller;
    await getMemberMatch(this.manager, matchId, userId);
    await socket.join(getChatRoom(matchId, userId));
  }

  async leaveChat(socket: AuthenticatedSocket, matchId: string): Promise<void> {
    await socket.leave(getChatRoom(matchId, socket.data.caller.userId));
  }

  async relayTyping(socket: AuthenticatedSocket, matchId: string): Promise<void> {
    const { userId } = socket.data.caller;
    const match = await getMemberMatch(this.manager, matchId, userId);
    await assertMatchOpen(this.manager, matchId);
    const event: ServerEvents['chat:typing'] = { matchId };
    socket.to(getChatRoom(matchId, getOtherUserId(match, userId))).emit('chat:typing', event);
  }
}
