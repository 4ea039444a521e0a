import { Controller, Get, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/caller.js';
import { type ChickenDto, chickenPageSchema } from '../chickens/chickens.schemas.js';
import type { Page } from '../common/pagination.js';
import { Responds } from '../common/route.decorators.js';
import { type DiscoverQuery, discoverQuerySchema } from './discover.schemas.js';
import { DiscoverService } from './discover.service.js';

@Controller('discover')
export class DiscoverController {
  constructor(private readonly discover: DiscoverService) {}

  @Get()
  @Responds(chickenPageSchema)
  getDiscoverPage(
    @CurrentUserId() userId: string,
    @Query({ schema: discoverQuerySchema }) query: DiscoverQuery,
  ): Promise<Page<ChickenDto>> {
    return this.discover.getDiscoverPage(userId, query);
  }
}
