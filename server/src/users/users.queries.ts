import { buildUserVisibleCondition } from '../common/visibility.js';

/** Returns a SQL expression for the `UserSummaryRow` of the `users` row named `alias`. */
export function buildUserSummaryJson(alias: string): string {
  return `json_build_object('id', ${alias}.id, 'displayName', ${alias}.display_name,
    'province', ${alias}.province, 'avatarMediaId', ${alias}.avatar_media_id)`;
}

/**
 * Returns a SQL condition: the user is visible to `:viewerId`, or is in that viewer's blocks or matches.
 * Blocks and reports accept these users, because a refusal would tell a matched user's block from an unmatch.
 */
export function buildUserKnownCondition(alias: string): string {
  return `(${buildUserVisibleCondition(alias)}
    OR EXISTS (SELECT 1 FROM blocks WHERE blocker_id = :viewerId AND blocked_id = ${alias}.id)
    OR EXISTS (SELECT 1 FROM matches
      WHERE user_a_id = least(${alias}.id, :viewerId) AND user_b_id = greatest(${alias}.id, :viewerId)))`;
}
