/**
 * The visibility rule, as SQL conditions. Every query for another user's data uses them.
 * The arguments are table aliases and SQL expressions from the source code, never request values.
 */

export function buildNotBlockedCondition(userId: string, viewerId = ':viewerId'): string {
  return `NOT EXISTS (SELECT 1 FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = ${userId})
    AND NOT EXISTS (SELECT 1 FROM blocks WHERE blocked_id = ${viewerId} AND blocker_id = ${userId})`;
}

/** A user is visible when active, and neither the user nor the viewer blocks the other. */
export function buildUserVisibleCondition(userAlias: string, viewerId = ':viewerId'): string {
  return `(${userAlias}.status = 'active' AND ${buildNotBlockedCondition(`${userAlias}.id`, viewerId)})`;
}

/** A chicken is visible when it is active and its owner is visible. */
export function buildChickenVisibleCondition(
  chickenAlias: string,
  ownerAlias: string,
  viewerId = ':viewerId',
): string {
  return `(${chickenAlias}.status = 'active' AND ${buildUserVisibleCondition(ownerAlias, viewerId)})`;
}

/** A viewer can read visible chickens, and the viewer's own drafts and hidden chickens. */
export function buildChickenReadableCondition(
  chickenAlias: string,
  ownerAlias: string,
  viewerId = ':viewerId',
): string {
  return `((${chickenAlias}.owner_id = ${viewerId} AND ${chickenAlias}.status <> 'deleted')
    OR ${buildChickenVisibleCondition(chickenAlias, ownerAlias, viewerId)})`;
}
