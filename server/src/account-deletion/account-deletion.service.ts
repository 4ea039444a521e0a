import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { lockAccount } from '../auth/account-locks.js';
import { RetainedIdentifiersService } from '../auth/retained-identifiers.service.js';
import { Session } from '../auth/session.entity.js';
import { getOtherUserId } from '../matches/match-access.js';
import { MatchEvents } from '../matches/match-events.service.js';
import { Match } from '../matches/match.entity.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { User } from '../users/user.entity.js';
import { cancelFutureViewings } from '../viewings/cancel-future-viewings.js';
import { AccountDeletion } from './account-deletion.entity.js';
import { deleteSwipes } from './delete-swipes.js';
import { lockDeletions } from './lock-deletions.js';

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly manager: EntityManager,
    private readonly matchEvents: MatchEvents,
    private readonly realtime: RealtimeGateway,
    private readonly retainedIdentifiers: RetainedIdentifiersService,
  ) {}

  /** Signs the user out and hides the user's content. `AccountPurgeService` removes the data later. */
  async deleteAccount(userId: string): Promise<void> {
    const { matches, cancelledViewings } = await this.manager.transaction(async (manager) => {
      await lockDeletions(manager);
      await this.closeAccount(manager, userId);
      await deleteSwipes(manager, userId);
      const matches = await this.lockMatches(manager, userId);
      const matchIds = matches.map((match) => match.id);
      return { matches, cancelledViewings: await cancelFutureViewings(manager, matchIds) };
    });

    this.realtime.disconnectUser(userId);
    for (const match of matches) {
      const otherUserId = getOtherUserId(match, userId);
      // The deleted user's proposals disappear with that user's messages.
      for (const viewing of cancelledViewings.filter(({ proposerId }) => proposerId === otherUserId)) {
        this.realtime.emitToUser(otherUserId, 'viewing:update', viewing);
      }
      await this.matchEvents.emitMatchUpdateToMember(match.id, otherUserId);
    }
  }

  private async closeAccount(manager: EntityManager, accountId: string): Promise<void> {
    const account = await lockAccount(manager, accountId);
    // Without the lock, a concurrent suspension would be overwritten.
    const user = await manager.findOne(User, {
      where: { id: accountId },
      lock: { mode: 'for_no_key_update' },
    });
    await this.retainedIdentifiers.releaseIdentifiers(manager, account, user?.status === 'hidden');
    await manager.update(User, accountId, { status: 'deletion_requested' });
    await manager.delete(Session, { accountId });
    await manager.insert(AccountDeletion, { accountId });
  }

  /** A concurrent viewing proposal holds the same lock, so it is either cancelled or rejected. */
  private lockMatches(manager: EntityManager, userId: string): Promise<Match[]> {
    return manager.find(Match, {
      where: [{ userAId: userId }, { userBId: userId }],
      order: { id: 'ASC' },
      lock: { mode: 'for_no_key_update' },
    });
  }
}
