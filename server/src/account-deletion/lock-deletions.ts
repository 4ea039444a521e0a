import type { EntityManager } from 'typeorm';
import { lockKey } from '../database/advisory-locks.js';

/**
 * Serializes deletions and purges. Each locks the user's own chickens and the chickens that the user liked,
 * so those of two matched users would deadlock.
 */
export async function lockDeletions(manager: EntityManager): Promise<void> {
  await lockKey(manager, 'account-deletions');
}
