import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { type ChickenRow, toChickenPage } from '../chickens/chickens.mappers.js';
import type { ChickenDto } from '../chickens/chickens.schemas.js';
import type { Page } from '../common/pagination.js';
import { runStatement } from '../database/prepared-statements.js';
import { buildDiscoverStatement } from './discover.queries.js';
import type { DiscoverQuery } from './discover.schemas.js';

@Injectable()
export class DiscoverService {
  constructor(private readonly manager: EntityManager) {}

  async getDiscoverPage(viewerId: string, query: DiscoverQuery): Promise<Page<ChickenDto>> {
    return toChickenPage(
      await runStatement<ChickenRow>(this.manager, buildDiscoverStatement(viewerId, query)),
    );
  }
}
