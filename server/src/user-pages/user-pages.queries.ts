import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { buildUserVisibleCondition } from '../common/visibility.js';
import { User } from '../users/user.entity.js';

/** The `FROM` and `WHERE` clauses for the visible chickens of a user that `selectVisibleUsers` selected. */
export const FROM_OWNER_CHICKENS = `FROM chickens WHERE chickens.owner_id = owner.id AND chickens.status = 'active'`;

const ACTIVE_MATCH_ID = `(SELECT matches.id FROM matches
  WHERE user_a_id = least(owner.id, :viewerId) AND user_b_id = greatest(owner.id, :viewerId)
    AND matches.status = 'active')`;

/** A query with the alias `owner` and the parameter `viewerId`. Its raw rows are `UserDetailRow`. */
export function selectVisibleUsers(manager: EntityManager, viewerId: string): SelectQueryBuilder<User> {
  return manager
    .createQueryBuilder(User, 'owner')
    .select('owner.id', 'id')
    .addSelect('owner.displayName', 'displayName')
    .addSelect('owner.province', 'province')
    .addSelect('owner.avatarMediaId', 'avatarMediaId')
    .addSelect('owner.bio', 'bio')
    .addSelect('owner.createdAt', 'createdAt')
    .addSelect(`(SELECT count(*)::int ${FROM_OWNER_CHICKENS})`, 'chickenCount')
    .addSelect(ACTIVE_MATCH_ID, 'matchId')
    .where(buildUserVisibleCondition('owner'), { viewerId });
}
