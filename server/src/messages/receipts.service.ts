import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { NotFoundError } from '../errors/api-error.js';
import { getMemberMatch, getOtherUserId } from '../matches/match-access.js';
import { MatchEvents } from '../matches/match-events.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { Message } from './message.entity.js';
import type { ReceiptRequest } from './messages.schemas.js';

const EVENT_BY_RECEIPT_KIND = { delivered: 'message:ack', read: 'message:read' } as const;
type ReceiptKind = keyof typeof EVENT_BY_RECEIPT_KIND;

/** Returns an UPDATE of match `$1` that only raises a member's sequence to `$2`. Read implies delivered. */
function buildReceiptUpdate(kind: ReceiptKind, member: 'a' | 'b'): string {
  const assignments = [`delivered_sequence_${member} = greatest(delivered_sequence_${member}, $2)`];
  if (kind === 'read') assignments.push(`read_sequence_${member} = $2`);
  return `UPDATE matches SET ${assignments.join(', ')} WHERE id = $1 AND ${kind}_sequence_${member} < $2`;
}

@Injectable()
export class ReceiptsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly matchEvents: MatchEvents,
    private readonly realtime: RealtimeGateway,
  ) {}

  /** A receipt that an earlier one already covers changes nothing and emits nothing. */
  async saveReceipt(
    userId: string,
    kind: ReceiptKind,
    { matchId, messageId }: ReceiptRequest,
  ): Promise<void> {
    const match = await getMemberMatch(this.manager, matchId, userId);
    const message = await this.manager.findOne(Message, {
      select: { sequence: true },
      where: { id: messageId, matchId },
    });
    if (!message) throw new NotFoundError('Message', messageId);

    const [, rowCount] = await this.manager.query<[unknown[], number]>(
      buildReceiptUpdate(kind, match.userAId === userId ? 'a' : 'b'),
      [matchId, message.sequence],
    );
    if (rowCount === 0) return;

    const receipt = { matchId, messageId, sequence: message.sequence };
    this.realtime.emitToUser(getOtherUserId(match, userId), EVENT_BY_RECEIPT_KIND[kind], receipt);
    if (kind === 'read') await this.matchEvents.emitMatchUpdateToMember(matchId, userId);
  }
}
