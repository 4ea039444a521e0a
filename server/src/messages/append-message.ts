import { randomUUID } from 'node:crypto';
import type { EntityManager } from 'typeorm';
import { buildMatchOpenCondition, ChatReadOnlyError, getMemberMatch } from '../matches/match-access.js';
import type { MatchMembers } from '../matches/match-events.service.js';
import { MESSAGE_PUSH_DELAY_MS, pushMessageJob } from '../notifications/notifications.jobs.js';
import type { Message } from './message.entity.js';
import { type MessageRow, toMessageDto } from './messages.mappers.js';
import { buildMessageJson } from './messages.queries.js';
import type { MessageDto } from './messages.schemas.js';

/** Of `body`, `mediaId` and `viewingId`, exactly the one that belongs to `kind` is set. */
type NewMessage = Pick<Message, 'matchId' | 'senderId' | 'clientId' | 'kind'> &
  Partial<Pick<Message, 'body' | 'mediaId' | 'viewingId'>>;

export interface AppendedMessage {
  match: MatchMembers;
  message: MessageDto;
}

// One statement is atomic without a transaction, so a text message costs one round trip. The UPDATE locks the
// match, which puts sequences in commit order, and a failed INSERT undoes it, which leaves no gap.
const APPEND_MESSAGE_SQL = `
  WITH open_match AS (
    UPDATE matches SET last_sequence = last_sequence + 1, last_message_at = clock_timestamp()
    WHERE id = $2 AND $3 IN (user_a_id, user_b_id) AND ${buildMatchOpenCondition('matches')}
    RETURNING id, user_a_id, user_b_id, last_sequence, last_message_at
  ), message AS (
    INSERT INTO messages (id, match_id, sender_id, client_id, kind, body, media_id, viewing_id, sequence, created_at)
    SELECT $1, $2, $3, $4, $5, $6, $7, $8, last_sequence, last_message_at FROM open_match
    RETURNING *
  )
  SELECT json_build_object('id', open_match.id, 'userAId', user_a_id, 'userBId', user_b_id) AS match,
    ${buildMessageJson('message')} AS message,
    (graphile_worker.add_job($9, $10::json, run_at := $11)).id AS "jobId"
  FROM open_match, message`;

/**
 * Stores the message with the match's next sequence and enqueues its push.
 * Throws `not_found` or `chat_read_only` as `lockOpenMatch` does, and a unique violation for a used `clientId`.
 */
export async function appendMessage(
  manager: EntityManager,
  { matchId, senderId, clientId, kind, body, mediaId, viewingId }: NewMessage,
): Promise<AppendedMessage> {
  const messageId = randomUUID();
  const columnValues = [messageId, matchId, senderId, clientId, kind, body, mediaId, viewingId];
  const jobPayload: typeof pushMessageJob.payloadType = { messageId };
  const jobValues = [pushMessageJob.name, jobPayload, new Date(Date.now() + MESSAGE_PUSH_DELAY_MS)];

  const [row] = await manager.query<{ match: MatchMembers; message: MessageRow }[]>(APPEND_MESSAGE_SQL, [
    ...columnValues,
    ...jobValues,
  ]);
  if (row) return { match: row.match, message: toMessageDto(row.message) };

  const match = await getMemberMatch(manager, matchId, senderId);
  throw new ChatReadOnlyError(match.id);
}
