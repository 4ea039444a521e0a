import type { EntityManager } from 'typeorm';
import { prepareStatement, runStatement } from '../database/prepared-statements.js';
import { buildMatchOpenCondition } from '../matches/match-access.js';
import { Match } from '../matches/match.entity.js';
import type { MessageRow } from '../messages/messages.mappers.js';
import { buildMessageJson } from '../messages/messages.queries.js';
import { User } from '../users/user.entity.js';

interface UnreadMessageRow {
  message: MessageRow;
  senderName: string;
  recipientId: string;
}

const SELECT_UNREAD_MESSAGE_SQL = `
  SELECT ${buildMessageJson('message')} AS message, sender.display_name AS "senderName",
    CASE sender.id WHEN match.user_a_id THEN match.user_b_id ELSE match.user_a_id END AS "recipientId"
  FROM messages message
  JOIN matches match ON match.id = message.match_id
  JOIN users sender ON sender.id = message.sender_id
  WHERE message.id = :messageId AND ${buildMatchOpenCondition('match')} AND message.sequence >
    CASE sender.id WHEN match.user_a_id THEN match.read_sequence_b ELSE match.read_sequence_a END`;

/** Returns the message if its match is open and its recipient has not read it. */
export async function findUnreadMessage(
  manager: EntityManager,
  messageId: string,
): Promise<UnreadMessageRow | undefined> {
  const statement = prepareStatement(SELECT_UNREAD_MESSAGE_SQL, { messageId });
  return (await runStatement<UnreadMessageRow>(manager, statement))[0];
}

export function findOpenMatch(manager: EntityManager, matchId: string): Promise<Match | null> {
  return manager
    .createQueryBuilder(Match, 'match')
    .where({ id: matchId })
    .andWhere(buildMatchOpenCondition('match'))
    .getOne();
}

export async function getDisplayName(manager: EntityManager, userId: string): Promise<string> {
  const user = await manager.findOneByOrFail(User, { id: userId });
  return user.displayName;
}
