import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import type { MessageDto } from '../messages/messages.schemas.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import type { ViewingDto } from '../viewings/viewings.schemas.js';
import type { Match } from './match.entity.js';
import { getMatchById } from './matches.queries.js';

export type MatchMembers = Pick<Match, 'id' | 'userAId' | 'userBId'>;

/** Emits the events of a match to its members. Call it after the commit. */
@Injectable()
export class MatchEvents {
  constructor(
    private readonly manager: EntityManager,
    private readonly realtime: RealtimeGateway,
  ) {}

  emitNewMessage(match: MatchMembers, message: MessageDto): void {
    this.realtime.emitToUsers([match.userAId, match.userBId], 'message:new', message);
  }

  /** Emits `viewing:update` for each of `changedViewings`, then `match:update` with each member's own view. */
  async emitMatchUpdate(match: MatchMembers, changedViewings: ViewingDto[] = []): Promise<void> {
    await Promise.all(
      [match.userAId, match.userBId].map((userId) => {
        for (const viewing of changedViewings) this.realtime.emitToUser(userId, 'viewing:update', viewing);
        return this.emitMatchUpdateToMember(match.id, userId);
      }),
    );
  }

  async emitMatchUpdateToMember(matchId: string, userId: string): Promise<void> {
    this.realtime.emitToUser(userId, 'match:update', await getMatchById(this.manager, matchId, userId));
  }
}
