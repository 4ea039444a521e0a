import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { buildChickenSummaryJson } from '../chickens/chickens.queries.js';
import { FROM_OWNER_CHICKENS, selectVisibleUsers } from '../user-pages/user-pages.queries.js';
import type { User } from '../users/user.entity.js';
import { PREVIEW_CHICKEN_COUNT } from './likes.schemas.js';

// Only a like of an active chicken can complete a match.
const LAST_LIKE_BY_USER = `(SELECT DISTINCT ON (swipes.user_id) swipes.user_id, swipes.chicken_id, swipes.created_at
  FROM swipes JOIN chickens ON chickens.id = swipes.chicken_id AND chickens.owner_id = :viewerId
  WHERE swipes.chicken_owner_id = :viewerId AND swipes.action = 'like' AND chickens.status = 'active'
  ORDER BY swipes.user_id DESC, swipes.created_at DESC)`;

const NEVER_MATCHED_CONDITION = `NOT EXISTS (SELECT 1 FROM matches WHERE user_a_id = :viewerId AND user_b_id = owner.id)
  AND NOT EXISTS (SELECT 1 FROM matches WHERE user_b_id = :viewerId AND user_a_id = owner.id)`;

const PREVIEW_CHICKENS_JSON = `to_json(ARRAY(SELECT ${buildChickenSummaryJson('chickens.id')} ${FROM_OWNER_CHICKENS}
  ORDER BY chickens.created_at DESC, chickens.id DESC LIMIT ${PREVIEW_CHICKEN_COUNT}))`;

/** A query with the aliases `owner` (the user who liked) and `last_like`. Its raw rows are `ReceivedLikeRow`. */
export function selectReceivedLikes(manager: EntityManager, viewerId: string): SelectQueryBuilder<User> {
  return selectVisibleUsers(manager, viewerId)
    .innerJoin(LAST_LIKE_BY_USER, 'last_like', 'last_like.user_id = owner.id')
    .addSelect('last_like.created_at', 'likedAt')
    .addSelect(buildChickenSummaryJson('last_like.chicken_id'), 'likedChicken')
    .addSelect(PREVIEW_CHICKENS_JSON, 'chickens')
    .andWhere(NEVER_MATCHED_CONDITION);
}
