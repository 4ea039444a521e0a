import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { lockAccount } from '../auth/account-locks.js';
import { RetainedIdentifiersService } from '../auth/retained-identifiers.service.js';
import { Session } from '../auth/session.entity.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { User } from '../users/user.entity.js';
import { AccountDeletion } from './account-deletion.entity.js';
import { deleteSwipes } from './delete-swipes.js';

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly manager: EntityManager,
    private readonly realtime: RealtimeGateway,
    private readonly retainedIdentifiers: RetainedIdentifiersService,
  ) {}

  /** Signs the user out and hides the user's content. `AccountPurgeService` removes the data later. */
  async deleteAccount(userId: string): Promise<void> {
    await this.manager.transaction(async (manager) => {
      await this.closeAccount(manager, userId);
      await deleteSwipes(manager, userId);
    });
    this.realtime.disconnectUser(userId);
  }

  private async closeAccount(manager: EntityManager, accountId: string): Promise<void> {
    const account = await lockAccount(manager, accountId);
    // The lock keeps a concurrent suspension from being overwritten unseen.
    const user = await manager.findOne(User, {
      where: { id: accountId },
      lock: { mode: 'for_no_key_update' },
    });
    await this.retainedIdentifiers.releaseIdentifiers(manager, account, user?.status === 'hidden');
    await manager.update(User, accountId, { status: 'deletion_requested' });
    await manager.delete(Session, { accountId });
    await manager.insert(AccountDeletion, { accountId });
  }
}
