import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { buildChickenSummaryJson } from '../chickens/chickens.queries.js';
import { FROM_OWNER_CHICKENS, selectVisibleUsers } from '../user-pages/user-pages.queries.js';
import type { User } from '../users/user.entity.js';
import { PREVIEW_CHICKEN_COUNT } from './likes.schemas.js';

// Only a like of an active chicken can complete a match. PostgreSQL hashes each NOT IN list once, where NOT EXISTS
// would probe an index for every like. The outer ORDER BY lets a page stop before it has joined every user.
const LAST_LIKE_BY_UNMATCHED_USER = `(SELECT * FROM (
    SELECT DISTINCT ON (user_id) user_id, chicken_id, created_at FROM swipes
    WHERE chicken_owner_id = :viewerId AND action = 'like'
      AND chicken_id NOT IN (SELECT id FROM chickens WHERE owner_id = :viewerId AND status <> 'active')
      AND user_id NOT IN (SELECT user_b_id FROM matches WHERE user_a_id = :viewerId
        UNION ALL SELECT user_a_id FROM matches WHERE user_b_id = :viewerId)
    ORDER BY user_id DESC, created_at DESC
  ) likes ORDER BY created_at DESC, user_id DESC)`;

const PREVIEW_CHICKENS_JSON = `to_json(ARRAY(SELECT ${buildChickenSummaryJson('chickens.id')} ${FROM_OWNER_CHICKENS}
  ORDER BY chickens.created_at DESC, chickens.id DESC LIMIT ${PREVIEW_CHICKEN_COUNT}))`;

/** A query with the aliases `owner` (the user who liked) and `last_like`. Its raw rows are `ReceivedLikeRow`. */
export function selectReceivedLikes(manager: EntityManager, viewerId: string): SelectQueryBuilder<User> {
  return selectVisibleUsers(manager, viewerId)
    .innerJoin(LAST_LIKE_BY_UNMATCHED_USER, 'last_like', 'last_like.user_id = owner.id')
    .addSelect('last_like.created_at', 'likedAt')
    .addSelect(buildChickenSummaryJson('last_like.chicken_id'), 'likedChicken')
    .addSelect(PREVIEW_CHICKENS_JSON, 'chickens');
}
