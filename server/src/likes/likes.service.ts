import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { type ChickenRow, toChickenDto } from '../chickens/chickens.mappers.js';
import { selectVisibleChickens } from '../chickens/chickens.queries.js';
import type { ChickenDto } from '../chickens/chickens.schemas.js';
import { buildPage, type Page, type PageQuery, paginateNewestFirst } from '../common/pagination.js';
import { Swipe } from '../swipes/swipe.entity.js';
import { type ReceivedLikeRow, toReceivedLikeDto } from './likes.mappers.js';
import { selectReceivedLikes } from './likes.queries.js';
import type { ReceivedLikePageDto } from './likes.schemas.js';

@Injectable()
export class LikesService {
  constructor(private readonly manager: EntityManager) {}

  async listReceivedLikes(viewerId: string, { cursor }: PageQuery): Promise<ReceivedLikePageDto> {
    const query = selectReceivedLikes(this.manager, viewerId);
    const pageQuery = paginateNewestFirst(
      query.clone(),
      ['last_like.created_at', 'last_like.user_id'],
      cursor,
    );
    const [rows, totalCount] = await Promise.all([pageQuery.getRawMany<ReceivedLikeRow>(), query.getCount()]);
    return { ...buildPage(rows, toReceivedLikeDto, (row) => [row.likedAt, row.id]), totalCount };
  }

  async listSentLikes(viewerId: string, { cursor }: PageQuery): Promise<Page<ChickenDto>> {
    const query = selectVisibleChickens(this.manager, viewerId)
      .innerJoin(Swipe, 'swipe', 'swipe.chickenId = chicken.id')
      .addSelect('swipe.createdAt', 'likedAt')
      .andWhere(`swipe.userId = :viewerId AND swipe.action = 'like'`);
    paginateNewestFirst(query, ['swipe.createdAt', 'swipe.chickenId'], cursor);
    const rows = await query.getRawMany<ChickenRow & { likedAt: Date }>();
    return buildPage(rows, toChickenDto, (row) => [row.likedAt, row.id]);
  }
}
