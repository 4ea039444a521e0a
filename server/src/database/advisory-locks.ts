import type { EntityManager } from 'typeorm';

/** Serializes the transactions that lock the same `key`. The lock is released when the transaction ends. */
export async function lockKey(manager: EntityManager, key: string): Promise<void> {
  await manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
}

/** Serializes the writes that depend on the relation between two users: likes, matches and blocks. */
export async function lockUserPair(
  manager: EntityManager,
  userId: string,
  otherUserId: string,
): Promise<void> {
  await lockKey(manager, `user-pair:${[userId, otherUserId].sort().join(':')}`);
}
