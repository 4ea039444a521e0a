import { Any, type EntityManager } from 'typeorm';
import { User } from '../users/user.entity.js';

/** Deletes the user's swipes and subtracts the likes from each chicken's `likeCount`. */
export async function deleteSwipes(manager: EntityManager, userId: string): Promise<void> {
  const likes = await manager.query<{ chickenId: string; ownerId: string }[]>(
    `WITH deleted_swipes AS (DELETE FROM swipes WHERE user_id = $1 RETURNING *)
     SELECT chicken_id AS "chickenId", chicken_owner_id AS "ownerId" FROM deleted_swipes WHERE action = 'like'`,
    [userId],
  );
  // A profile edit locks the owner and then all of the owner's chickens; the same order prevents a deadlock.
  await manager.find(User, {
    select: { id: true },
    where: { id: Any(likes.map((like) => like.ownerId)) },
    lock: { mode: 'pessimistic_read' },
  });
  const chickenIds = likes.map((like) => like.chickenId);
  await manager.query('UPDATE chickens SET like_count = like_count - 1 WHERE id = ANY($1)', [chickenIds]);
}
