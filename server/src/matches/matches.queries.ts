import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { buildChickenSummaryJson } from '../chickens/chickens.queries.js';
import { buildSelection } from '../database/build-selection.js';
import { prepareStatement, runStatement } from '../database/prepared-statements.js';
import { NotFoundError } from '../errors/api-error.js';
import { buildMessageJson, buildMessageVisibleCondition } from '../messages/messages.queries.js';
import { User } from '../users/user.entity.js';
import { buildUserSummaryJson } from '../users/users.queries.js';
import { buildViewingJson } from '../viewings/viewings.queries.js';
import { buildMatchOpenCondition } from './match-access.js';
import { Match } from './match.entity.js';
import { type MatchRow, toMatchDto } from './matches.mappers.js';
import type { MatchDto } from './matches.schemas.js';

/** Returns a SQL expression for `columnForA` when the viewer is user A, and for `columnForB` otherwise. */
function buildViewerCase(columnForA: string, columnForB: string): string {
  return `(CASE WHEN match.user_a_id = :viewerId THEN match.${columnForA} ELSE match.${columnForB} END)`;
}

const OTHER_USER_ID = buildViewerCase('user_b_id', 'user_a_id');
const IS_OPEN = buildMatchOpenCondition('match', ':viewerId', OTHER_USER_ID);

export const NEW_MATCH_CONDITION = `(match.last_sequence = 0 AND ${IS_OPEN})`;

const READ_SEQUENCE = buildViewerCase('read_sequence_a', 'read_sequence_b');

export const UNREAD_COUNT = `(CASE
  WHEN match.last_sequence = ${READ_SEQUENCE} OR other_user.status = 'deletion_requested' THEN 0
  ELSE (SELECT count(*)::int FROM messages
    WHERE match_id = match.id AND sequence > ${READ_SEQUENCE} AND sender_id <> :viewerId) END)`;

const MATCH_ROW_COLUMNS: Record<keyof MatchRow, string> = {
  id: 'match.id',
  otherUser: `CASE WHEN other_user.status <> 'deletion_requested' THEN ${buildUserSummaryJson('other_user')} END`,
  myChicken: buildChickenSummaryJson(buildViewerCase('chicken_a_id', 'chicken_b_id')),
  // A block hides the chicken, so an unmatch hides it too: otherwise it would reveal the block.
  otherChicken: `CASE WHEN ${IS_OPEN}
    THEN ${buildChickenSummaryJson(buildViewerCase('chicken_b_id', 'chicken_a_id'))} END`,
  isReadOnly: `NOT ${IS_OPEN}`,
  isBlockedByMe: 'EXISTS (SELECT 1 FROM blocks WHERE blocker_id = :viewerId AND blocked_id = other_user.id)',
  lastMessage: `(SELECT ${buildMessageJson('message')} FROM messages message
    WHERE message.match_id = match.id AND ${buildMessageVisibleCondition('message')}
    ORDER BY message.sequence DESC LIMIT 1)`,
  lastSequence: 'match.last_sequence',
  unreadCount: UNREAD_COUNT,
  otherDeliveredSequence: buildViewerCase('delivered_sequence_b', 'delivered_sequence_a'),
  otherReadSequence: buildViewerCase('read_sequence_b', 'read_sequence_a'),
  nextViewing: `(SELECT ${buildViewingJson('viewing')} FROM viewings viewing
    WHERE viewing.match_id = match.id AND viewing.starts_at > :now
      AND viewing.status IN ('proposed', 'accepted') AND other_user.status = 'active'
    ORDER BY viewing.starts_at LIMIT 1)`,
  createdAt: 'match.created_at',
  lastMessageAt: 'match.last_message_at',
};

const MATCH_ROW_SELECTION = buildSelection(MATCH_ROW_COLUMNS);
const OTHER_USER_CONDITION = `other_user.id = ${OTHER_USER_ID}`;
const MEMBER_CONDITION = ':viewerId IN (match.user_a_id, match.user_b_id)';

// Every read receipt runs it, so it is prepared.
const SELECT_MATCH_SQL = `
  SELECT ${MATCH_ROW_SELECTION} FROM matches match JOIN users other_user ON ${OTHER_USER_CONDITION}
  WHERE ${MEMBER_CONDITION} AND match.id = :matchId`;

/** Selects the viewer's matches as `MatchRow`, with the aliases `match` and `other_user`. */
export function selectMatches(manager: EntityManager, viewerId: string): SelectQueryBuilder<Match> {
  return manager
    .createQueryBuilder(Match, 'match')
    .innerJoin(User, 'other_user', OTHER_USER_CONDITION)
    .select(MATCH_ROW_SELECTION)
    .where(MEMBER_CONDITION, { viewerId, now: new Date() });
}

/** Returns the match as `viewerId` sees it. Throws `not_found` unless the viewer is a member. */
export async function getMatchById(
  manager: EntityManager,
  matchId: string,
  viewerId: string,
): Promise<MatchDto> {
  const statement = prepareStatement(SELECT_MATCH_SQL, { matchId, viewerId, now: new Date() });
  const [row] = await runStatement<MatchRow>(manager, statement);
  if (!row) throw new NotFoundError('Match', matchId);
  return toMatchDto(row);
}
