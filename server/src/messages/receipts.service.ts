import { Injectable } from '@nestjs/common';
import { uniq } from 'es-toolkit';
import { EntityManager } from 'typeorm';
import { prepareStatement, runStatement } from '../database/prepared-statements.js';
import { NotFoundError } from '../errors/api-error.js';
import { buildMatchOpenCondition, getOtherUserId } from '../matches/match-access.js';
import { MatchEvents } from '../matches/match-events.service.js';
import type { Match } from '../matches/match.entity.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import type { ReceiptRequest } from './messages.schemas.js';

const EVENT_BY_RECEIPT_KIND = { delivered: 'message:ack', read: 'message:read' } as const;
type ReceiptKind = keyof typeof EVENT_BY_RECEIPT_KIND;

interface ReceiptRow extends Pick<Match, 'userAId' | 'userBId'> {
  /** `null` if the match has no such message. */
  sequence: number | null;
  isChanged: boolean;
  isMatchOpen: boolean;
}

/** Returns the assignments that raise the `kind` sequence of the member `:userId` to that of `message`. */
function buildAssignments(kind: ReceiptKind): string[] {
  return ['a', 'b'].map((member) => {
    const column = `${kind}_sequence_${member}`;
    return `${column} = greatest(${column}, CASE WHEN user_${member}_id = :userId THEN message.sequence END)`;
  });
}

/** It selects one `ReceiptRow` for a member of the match, and none for another user. Read implies delivered. */
function buildReceiptSql(kind: ReceiptKind): string {
  const assignments = uniq<ReceiptKind>(['delivered', kind]).flatMap(buildAssignments);
  return `
    WITH message AS (SELECT sequence FROM messages WHERE id = :messageId AND match_id = :matchId),
    changed_match AS (
      UPDATE matches SET ${assignments.join(', ')} FROM message
      WHERE id = :matchId AND message.sequence > CASE
        WHEN user_a_id = :userId THEN ${kind}_sequence_a WHEN user_b_id = :userId THEN ${kind}_sequence_b END
      RETURNING id
    )
    SELECT user_a_id AS "userAId", user_b_id AS "userBId", (SELECT sequence FROM message),
      EXISTS (SELECT 1 FROM changed_match) AS "isChanged", ${buildMatchOpenCondition('matches')} AS "isMatchOpen"
    FROM matches WHERE id = :matchId AND :userId IN (user_a_id, user_b_id)`;
}

const SQL_BY_RECEIPT_KIND = { delivered: buildReceiptSql('delivered'), read: buildReceiptSql('read') };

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
    const statement = prepareStatement(SQL_BY_RECEIPT_KIND[kind], { userId, matchId, messageId });
    const [row] = await runStatement<ReceiptRow>(this.manager, statement);
    if (!row) throw new NotFoundError('Match', matchId);
    if (row.sequence === null) throw new NotFoundError('Message', messageId);
    if (!row.isChanged) return;

    const receipt = { matchId, messageId, sequence: row.sequence };
    if (row.isMatchOpen) {
      this.realtime.emitToUser(getOtherUserId(row, userId), EVENT_BY_RECEIPT_KIND[kind], receipt);
    }
    if (kind === 'read') await this.matchEvents.emitMatchUpdateToMember(matchId, userId);
  }
}
