import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { buildNotBlockedCondition } from '../common/visibility.js';
import { ApiError, NotFoundError } from '../errors/api-error.js';
import { Match } from './match.entity.js';

export class ChatReadOnlyError extends ApiError {
  /** The message gives no cause, so that a block cannot be told from an unmatch. */
  constructor(matchId: string) {
    super('chat_read_only', `Match ${matchId} is read-only`);
  }
}

/**
 * Returns a SQL condition: the match is active, both members are active, and neither blocks the other.
 * A list passes its viewer's parameter as `userId`; with two columns, PostgreSQL may hash the whole blocks table.
 */
export function buildMatchOpenCondition(
  matchAlias: string,
  userId = `${matchAlias}.user_a_id`,
  otherUserId = `${matchAlias}.user_b_id`,
): string {
  return `(${matchAlias}.status = 'active'
    AND NOT EXISTS (SELECT 1 FROM users WHERE id IN (${userId}, ${otherUserId}) AND status <> 'active')
    AND ${buildNotBlockedCondition(otherUserId, userId)})`;
}

/** Returns the unique key of the match between two users. */
export function sortUserPair(userId: string, otherUserId: string): Pick<Match, 'userAId' | 'userBId'> {
  return userId < otherUserId
    ? { userAId: userId, userBId: otherUserId }
    : { userAId: otherUserId, userBId: userId };
}

export function getOtherUserId(match: Pick<Match, 'userAId' | 'userBId'>, userId: string): string {
  return match.userAId === userId ? match.userBId : match.userAId;
}

function selectMemberMatch(
  manager: EntityManager,
  matchId: string,
  userId: string,
): SelectQueryBuilder<Match> {
  return manager
    .createQueryBuilder(Match, 'match')
    .where('match.id = :matchId AND :userId IN (match.userAId, match.userBId)', { matchId, userId });
}

/** Throws `not_found` unless `userId` is a member of the match. */
export async function getMemberMatch(
  manager: EntityManager,
  matchId: string,
  userId: string,
): Promise<Match> {
  const match = await selectMemberMatch(manager, matchId, userId).getOne();
  if (!match) throw new NotFoundError('Match', matchId);
  return match;
}

/** Like `getMemberMatch`, and locks the row until the transaction ends. */
export async function lockMemberMatch(
  manager: EntityManager,
  matchId: string,
  userId: string,
): Promise<Match> {
  const match = await selectMemberMatch(manager, matchId, userId).setLock('for_no_key_update').getOne();
  if (!match) throw new NotFoundError('Match', matchId);
  return match;
}

function isMatchOpen(manager: EntityManager, matchId: string): Promise<boolean> {
  return manager
    .createQueryBuilder(Match, 'match')
    .where({ id: matchId })
    .andWhere(buildMatchOpenCondition('match'))
    .getExists();
}

/** Throws `chat_read_only` unless the match is open. */
export async function assertMatchOpen(manager: EntityManager, matchId: string): Promise<void> {
  if (!(await isMatchOpen(manager, matchId))) throw new ChatReadOnlyError(matchId);
}

/** Like `lockMemberMatch`, and throws `chat_read_only` unless the match is open. */
export async function lockOpenMatch(manager: EntityManager, matchId: string, userId: string): Promise<Match> {
  const match = await lockMemberMatch(manager, matchId, userId);
  // A second statement, because the locking one does not see a block that committed while it waited.
  await assertMatchOpen(manager, matchId);
  return match;
}
