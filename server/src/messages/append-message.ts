import { randomUUID } from 'node:crypto';
import type { EntityManager } from 'typeorm';
import { prepareStatement, runStatement } from '../database/prepared-statements.js';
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
    WHERE id = :matchId AND :senderId IN (user_a_id, user_b_id) AND ${buildMatchOpenCondition('matches')}
    RETURNING id, user_a_id, user_b_id, last_sequence, last_message_at
  ), message AS (
    INSERT INTO messages (id, match_id, sender_id, client_id, kind, body, media_id, viewing_id, sequence, created_at)
    SELECT :messageId, :matchId, :senderId, :clientId, :kind, :body, :mediaId, :viewingId,
      last_sequence, last_message_at
    FROM open_match
    RETURNING *
  )
  SELECT json_build_object('id', open_match.id, 'userAId', user_a_id, 'userBId', user_b_id) AS match,
    ${buildMessageJson('message')} AS message,
    (graphile_worker.add_job(:jobName, :jobPayload::json, run_at := :runAt)).id AS "jobId"
  FROM open_match, message`;

/**
 * Stores the message with the match's next sequence and enqueues its push.
 * Throws `not_found` or `chat_read_only` as `lockOpenMatch` does, and a unique violation for a used `clientId`.
 */
export async function appendMessage(
  manager: EntityManager,
  newMessage: NewMessage,
): Promise<AppendedMessage> {
  const messageId = randomUUID();
  const jobPayload: typeof pushMessageJob.payloadType = { messageId };
  const job = {
    jobName: pushMessageJob.name,
    jobPayload,
    runAt: new Date(Date.now() + MESSAGE_PUSH_DELAY_MS),
  };
  const [row] = await runStatement<{ match: MatchMembers; message: MessageRow }>(
    manager,
    prepareStatement(APPEND_MESSAGE_SQL, { ...newMessage, messageId, ...job }),
  );
  if (row) return { match: row.match, message: toMessageDto(row.message) };

  const match = await getMemberMatch(manager, newMessage.matchId, newMessage.senderId);
  throw new ChatReadOnlyError(match.id);
}
