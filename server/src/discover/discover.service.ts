import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { getChickenPage, selectVisibleChickens } from '../chickens/chickens.queries.js';
import type { ChickenDto } from '../chickens/chickens.schemas.js';
import type { Page } from '../common/pagination.js';
import { applyDiscoverFilters } from './discover-filters.js';
import type { DiscoverQuery } from './discover.schemas.js';

// OFFSET 0 keeps this a per-row index probe that runs before the join with the owner.
const NOT_SWIPED_CONDITION =
  'NOT EXISTS (SELECT 1 FROM swipes WHERE user_id = :viewerId AND chicken_id = chicken.id OFFSET 0)';

@Injectable()
export class DiscoverService {
  constructor(private readonly manager: EntityManager) {}

  getDiscoverPage(viewerId: string, { cursor, ...filters }: DiscoverQuery): Promise<Page<ChickenDto>> {
    const query = selectVisibleChickens(this.manager, viewerId)
      .andWhere('chicken.ownerId <> :viewerId')
      .andWhere(NOT_SWIPED_CONDITION);
    return getChickenPage(applyDiscoverFilters(query, filters), cursor);
  }
}
