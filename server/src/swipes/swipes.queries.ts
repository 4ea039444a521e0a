import type { EntityManager } from 'typeorm';
import { Chicken } from '../chickens/chicken.entity.js';
import { selectVisibleChickens } from '../chickens/chickens.queries.js';
import { NotFoundError } from '../errors/api-error.js';
import { Swipe } from './swipe.entity.js';

export type NewSwipe = Omit<Swipe, 'createdAt'>;

const UPSERT_SWIPE_SQL = `
  WITH changed_swipe AS (
    INSERT INTO swipes (user_id, chicken_id, chicken_owner_id, action) VALUES ($1, $2, $3, $4)
    ON CONFLICT (user_id, chicken_id) DO UPDATE SET action = 'like', created_at = now()
      WHERE swipes.action = 'pass' AND excluded.action = 'like'
    RETURNING chicken_id, action
  )
  UPDATE chickens SET like_count = like_count + 1
  FROM changed_swipe WHERE chickens.id = changed_swipe.chicken_id AND changed_swipe.action = 'like'`;

/**
 * Stores the swipe and counts a new like. A pass can become a like; a like never changes.
 * Throws `not_found` unless the chicken is visible to the user.
 */
export async function upsertSwipe(
  manager: EntityManager,
  { userId, chickenId, chickenOwnerId, action }: NewSwipe,
): Promise<void> {
  const isVisible = await selectVisibleChickens(manager, userId).andWhere({ id: chickenId }).getExists();
  if (!isVisible) throw new NotFoundError('Chicken', chickenId);
  await manager.query(UPSERT_SWIPE_SQL, [userId, chickenId, chickenOwnerId, action]);
}

/** Returns the newest like by `userId` on an active chicken of `chickenOwnerId`. */
export function findLatestLike(
  manager: EntityManager,
  userId: string,
  chickenOwnerId: string,
): Promise<Swipe | null> {
  return manager
    .createQueryBuilder(Swipe, 'swipe')
    .innerJoin(Chicken, 'chicken', `chicken.id = swipe.chickenId AND chicken.status = 'active'`)
    .where({ userId, chickenOwnerId, action: 'like' })
    .orderBy('swipe.createdAt', 'DESC')
    .limit(1)
    .getOne();
}
