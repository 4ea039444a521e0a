import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { buildMediaJson } from '../media/media.queries.js';
import { buildViewingJson } from '../viewings/viewings.queries.js';
import { Message } from './message.entity.js';
import { type MessageRow, toMessageDto } from './messages.mappers.js';
import type { MessageDto } from './messages.schemas.js';

/** Returns a SQL expression for the `MessageRow` of the `messages` row named `alias`. */
export function buildMessageJson(alias: string): string {
  return `json_build_object('id', ${alias}.id, 'matchId', ${alias}.match_id, 'sequence', ${alias}.sequence,
    'senderId', ${alias}.sender_id, 'clientId', ${alias}.client_id, 'kind', ${alias}.kind,
    'body', ${alias}.body, 'createdAt', ${alias}.created_at,
    'image', (SELECT ${buildMediaJson('media')} FROM media WHERE media.id = ${alias}.media_id),
    'viewing', (SELECT ${buildViewingJson('viewings')} FROM viewings WHERE viewings.id = ${alias}.viewing_id))`;
}

/** Returns a SQL condition that hides a deleted user's messages until the purge removes the rows. */
export function buildMessageVisibleCondition(alias: string): string {
  return `(SELECT status FROM users WHERE id = ${alias}.sender_id) <> 'deletion_requested'`;
}

/** Selects the visible messages as `{ message: MessageRow }`, with the alias `message`. It checks no access. */
export function selectMessages(manager: EntityManager): SelectQueryBuilder<Message> {
  return manager
    .createQueryBuilder(Message, 'message')
    .select(buildMessageJson('message'), 'message')
    .where(buildMessageVisibleCondition('message'));
}

export async function findMessage(
  manager: EntityManager,
  key: Pick<Message, 'senderId' | 'clientId'>,
): Promise<MessageDto | undefined> {
  const row = await selectMessages(manager).andWhere(key).getRawOne<{ message: MessageRow }>();
  return row && toMessageDto(row.message);
}
