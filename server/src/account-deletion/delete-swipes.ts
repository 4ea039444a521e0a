import type { EntityManager } from 'typeorm';

/** Deletes the user's swipes and subtracts the likes from each chicken's `likeCount`. */
export async function deleteSwipes(manager: EntityManager, userId: string): Promise<void> {
  await manager.query(
    `WITH deleted_swipes AS (DELETE FROM swipes WHERE user_id = $1 RETURNING chicken_id, action)
     UPDATE chickens SET like_count = like_count - 1
     FROM deleted_swipes WHERE chickens.id = deleted_swipes.chicken_id AND deleted_swipes.action = 'like'`,
    [userId],
  );
}
