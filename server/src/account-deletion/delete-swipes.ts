import type { EntityManager } from 'typeorm';

/** Deletes the user's swipes and subtracts the likes from each chicken's `likeCount`. */
export async function deleteSwipes(manager: EntityManager, userId: string): Promise<void> {
  // The chickens are locked in id order, so that two concurrent deletions cannot deadlock.
  await manager.query(
    `WITH deleted_swipes AS (DELETE FROM swipes WHERE user_id = $1 RETURNING chicken_id, action),
      liked_chickens AS (
        SELECT id FROM chickens WHERE id IN (SELECT chicken_id FROM deleted_swipes WHERE action = 'like')
        ORDER BY id FOR NO KEY UPDATE)
    UPDATE chickens SET like_count = like_count - 1 WHERE id IN (SELECT id FROM liked_chickens)`,
    [userId],
  );
}
