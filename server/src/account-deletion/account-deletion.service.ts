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
import type { ViewingDto } from '../viewings/viewings.schemas.js';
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
    const { matches, cancelledViewings } = await this.manager.transaction((manager) =>
      this.closeAccount(manager, userId),
    );

    this.realtime.disconnectUser(userId);
    for (const viewing of cancelledViewings) {
      // The deleted user's own proposals disappear with that user's messages.
      if (viewing.proposerId !== userId)
        this.realtime.emitToUser(viewing.proposerId, 'viewing:update', viewing);
    }
    for (const match of matches) {
      await this.matchEvents.emitMatchUpdateToMember(match.id, getOtherUserId(match, userId));
    }
  }

  private async closeAccount(
    manager: EntityManager,
    userId: string,
  ): Promise<{ matches: Match[]; cancelledViewings: ViewingDto[] }> {
    await lockDeletions(manager);
    const account = await lockAccount(manager, userId);
    // Without the lock, a concurrent suspension would be overwritten.
    const user = await manager.findOne(User, { where: { id: userId }, lock: { mode: 'for_no_key_update' } });

    await manager.update(User, userId, { status: 'deletion_requested' });
    await deleteSwipes(manager, userId);
    const matches = await this.lockMatches(manager, userId);
    const matchIds = matches.map((match) => match.id);
    const cancelledViewings = await cancelFutureViewings(manager, matchIds);

    await manager.delete(Session, { accountId: userId });
    await manager.insert(AccountDeletion, { accountId: userId });
    // Last, to avoid deadlocks: changing a unique column blocks the foreign key checks of concurrent writes.
    await this.retainedIdentifiers.releaseIdentifiers(manager, account, user?.status === 'hidden');
    return { matches, cancelledViewings };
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
