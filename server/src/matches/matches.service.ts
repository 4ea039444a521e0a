import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { buildPage, type Page, paginateNewestFirst } from '../common/pagination.js';
import { cancelFutureViewings } from '../viewings/cancel-future-viewings.js';
import { lockMemberMatch } from './match-access.js';
import { MatchEvents } from './match-events.service.js';
import { Match } from './match.entity.js';
import { type MatchRow, toMatchDto } from './matches.mappers.js';
import { getMatchById, NEW_MATCH_CONDITION, selectMatches, UNREAD_COUNT } from './matches.queries.js';
import type { MatchDto, MatchesQuery, MatchSummaryDto } from './matches.schemas.js';

// Not indexed: a user's matches are few enough to sort, and every message would have to update the index.
const LATEST_ACTIVITY_AT = 'coalesce(match.last_message_at, match.created_at)';

@Injectable()
export class MatchesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly matchEvents: MatchEvents,
  ) {}

  async getMatchPage(userId: string, { cursor, kind }: MatchesQuery): Promise<Page<MatchDto>> {
    const query = selectMatches(this.manager, userId);
    if (kind) query.andWhere(kind === 'new' ? NEW_MATCH_CONDITION : `NOT ${NEW_MATCH_CONDITION}`);
    const rows = await paginateNewestFirst(
      query,
      [LATEST_ACTIVITY_AT, 'match.id'],
      cursor,
    ).getRawMany<MatchRow>();
    return buildPage(rows, toMatchDto, (row) => [row.lastMessageAt ?? row.createdAt, row.id]);
  }

  async getMatchSummary(userId: string): Promise<MatchSummaryDto> {
    const row = await selectMatches(this.manager, userId)
      .select(`sum(${UNREAD_COUNT})::int`, 'unreadCount')
      .getRawOne<{ unreadCount: number | null }>();
    return { unreadCount: row?.unreadCount ?? 0 };
  }

  getMatch(userId: string, matchId: string): Promise<MatchDto> {
    return getMatchById(this.manager, matchId, userId);
  }

  async unmatchUsers(userId: string, matchId: string): Promise<MatchDto> {
    const { match, cancelledViewings } = await this.manager.transaction(async (manager) => {
      const match = await lockMemberMatch(manager, matchId, userId);
      await manager.update(Match, matchId, { status: 'unmatched' });
      return { match, cancelledViewings: await cancelFutureViewings(manager, [matchId]) };
    });
    await this.matchEvents.emitMatchUpdate(match, cancelledViewings);
    return this.getMatch(userId, matchId);
  }
}
