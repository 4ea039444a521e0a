import type { EntityManager } from 'typeorm';
import { lockKey } from '../database/advisory-locks.js';
import { ApiError } from '../errors/api-error.js';
import { Account } from './account.entity.js';
import type { Identifier } from './identifier.js';

/** Serializes the transactions that assign `identifier` to an account. */
export async function lockIdentifier(manager: EntityManager, identifier: Identifier): Promise<void> {
  await lockKey(manager, `identifier:${identifier.value}`);
}

/** Locks the account's row. Throws `unauthorized` if a concurrent request has deleted the account. */
export async function lockAccount(manager: EntityManager, accountId: string): Promise<Account> {
  const account = await manager.findOneOrFail(Account, {
    where: { id: accountId },
    lock: { mode: 'for_no_key_update' },
  });
  if (!account.phone && !account.email) throw new ApiError('unauthorized', `Account ${accountId} is deleted`);
  return account;
}
