import { Injectable } from '@nestjs/common';
import { EntityManager, Not } from 'typeorm';
import type { OwnChickensQuery } from './chicken-requests.schemas.js';
import { Chicken, type ChickenStatus } from './chicken.entity.js';
import { getChickenById, getChickenPage, selectReadableChickens } from './chickens.queries.js';
import type { ChickenDto, OwnChickenPageDto } from './chickens.schemas.js';
import { buildNameOrBandNumberCondition } from './name-or-band-number-search.js';

@Injectable()
export class ChickensService {
  constructor(private readonly manager: EntityManager) {}

  getChicken(viewerId: string, chickenId: string): Promise<ChickenDto> {
    return getChickenById(selectReadableChickens(this.manager, viewerId), chickenId);
  }

  async listOwnChickens(
    ownerId: string,
    { cursor, query, sex }: OwnChickensQuery,
  ): Promise<OwnChickenPageDto> {
    const chickenQuery = selectReadableChickens(this.manager, ownerId).andWhere(
      'chicken.ownerId = :viewerId',
    );
    if (sex) chickenQuery.andWhere('chicken.sex = :sex', { sex });
    if (query) chickenQuery.andWhere(buildNameOrBandNumberCondition('chicken'), { query });

    const allOwnChickens = { ownerId, status: Not<ChickenStatus>('deleted') };
    const [page, totalCount, totalLikeCount] = await Promise.all([
      getChickenPage(chickenQuery, cursor),
      this.manager.countBy(Chicken, allOwnChickens),
      this.manager.sum(Chicken, 'likeCount', allOwnChickens),
    ]);
    return { ...page, totalCount, totalLikeCount: totalLikeCount ?? 0 };
  }
}
