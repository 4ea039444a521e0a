import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { FieldError } from '../errors/api-error.js';
import { Account } from './account.entity.js';
import { type Identifier, IDENTIFIER_KINDS } from './identifier.js';
import { KeyedHasher } from './keyed-hasher.service.js';
import { RetainedIdentifier } from './retained-identifier.entity.js';

/** Prevents a user from evading a suspension by deleting the account and signing in again. */
@Injectable()
export class RetainedIdentifiersService {
  constructor(private readonly hasher: KeyedHasher) {}

  /** Replaces the account's identifiers with their keyed hashes. */
  async releaseIdentifiers(manager: EntityManager, account: Account, isSuspended: boolean): Promise<void> {
    for (const kind of IDENTIFIER_KINDS) {
      const value = account[kind];
      if (!value) continue;
      const identifierHash = this.hasher.hashIdentifier({ kind, value });
      await manager.insert(RetainedIdentifier, { identifierHash, accountId: account.id, isSuspended });
    }
    await manager.update(Account, account.id, { phone: null, email: null });
  }

  /** Records that `accountId` now holds `identifier`. Throws `identifier_suspended` for a suspended user's. */
  async claimIdentifier(manager: EntityManager, identifier: Identifier, accountId: string): Promise<void> {
    const identifierHash = this.hasher.hashIdentifier(identifier);
    // The update comes first: it locks the rows, so a concurrent suspension is either seen or sees the successor.
    await manager.update(RetainedIdentifier, { identifierHash }, { successorAccountId: accountId });
    if (await manager.existsBy(RetainedIdentifier, { identifierHash, isSuspended: true })) {
      throw new FieldError(
        'identifier_suspended',
        'identifier',
        'The identifier is retained from a suspended account',
      );
    }
  }
}
