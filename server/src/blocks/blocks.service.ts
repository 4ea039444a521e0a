import { Injectable } from '@nestjs/common';
import { EntityManager, Not } from 'typeorm';
import { buildPage, type PageQuery, paginateNewestFirst } from '../common/pagination.js';
import { lockUserPair } from '../database/advisory-locks.js';
import { FieldError, NotFoundError } from '../errors/api-error.js';
import { sortUserPair } from '../matches/match-access.js';
import { MatchEvents } from '../matches/match-events.service.js';
import { Match } from '../matches/match.entity.js';
import { User } from '../users/user.entity.js';
import { toUserSummaryDto, type UserSummaryRow } from '../users/users.mappers.js';
import { buildUserKnownCondition, buildUserSummaryJson } from '../users/users.queries.js';
import { cancelFutureViewings } from '../viewings/cancel-future-viewings.js';
import { Block } from './block.entity.js';
import type { BlockedUserPageDto } from './blocks.schemas.js';

interface BlockedUserRow {
  user: UserSummaryRow;
  blockedAt: Date;
}

@Injectable()
export class BlocksService {
  constructor(
    private readonly manager: EntityManager,
    private readonly matchEvents: MatchEvents,
  ) {}

  async getBlockedUserPage(blockerId: string, { cursor }: PageQuery): Promise<BlockedUserPageDto> {
    const query = this.manager
      .createQueryBuilder(Block, 'block')
      .innerJoin(User, 'blocked', `blocked.id = block.blockedId AND blocked.status = 'active'`)
      .select(buildUserSummaryJson('blocked'), 'user')
      .addSelect('block.createdAt', 'blockedAt')
      .where({ blockerId });
    const [totalCount, rows] = await Promise.all([
      query.clone().getCount(),
      paginateNewestFirst(query, ['block.createdAt', 'block.blockedId'], cursor).getRawMany<BlockedUserRow>(),
    ]);
    const page = buildPage(
      rows,
      (row) => toUserSummaryDto(row.user),
      (row) => [row.blockedAt, row.user.id],
    );
    return { ...page, totalCount };
  }

  /** Accepts only a user whom the blocker can already see, because the list of blocks shows names and avatars. */
  async blockUser(blockerId: string, blockedId: string): Promise<void> {
    if (blockedId === blockerId)
      throw new FieldError('validation_failed', 'userId', `${blockedId} is the caller`);
    const isKnownUser = await this.manager
      .createQueryBuilder(User, 'blocked')
      .where({ id: blockedId, status: Not('deletion_requested') })
      .andWhere(buildUserKnownCondition('blocked'), { viewerId: blockerId })
      .getExists();
    if (!isKnownUser) throw new NotFoundError('User', blockedId);

    const { match, cancelledViewings } = await this.manager.transaction(async (manager) => {
      // The pair lock waits for a like that creates the match, and the row lock for a viewing proposal.
      await lockUserPair(manager, blockerId, blockedId);
      const match = await manager.findOne(Match, {
        where: sortUserPair(blockerId, blockedId),
        lock: { mode: 'for_no_key_update' },
      });
      await manager
        .createQueryBuilder()
        .insert()
        .into(Block)
        .values({ blockerId, blockedId })
        .orIgnore()
        .execute();
      return { match, cancelledViewings: match ? await cancelFutureViewings(manager, [match.id]) : [] };
    });
    if (match) await this.matchEvents.emitMatchUpdate(match, cancelledViewings);
  }

  async unblockUser(blockerId: string, blockedId: string): Promise<void> {
    await this.manager.delete(Block, { blockerId, blockedId });
    const match = await this.manager.findOneBy(Match, sortUserPair(blockerId, blockedId));
    if (match) await this.matchEvents.emitMatchUpdate(match);
  }
}
