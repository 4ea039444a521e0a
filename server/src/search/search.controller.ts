import { Controller, Get, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/caller.js';
import { type ChickenDto, chickenPageSchema } from '../chickens/chickens.schemas.js';
import type { Page } from '../common/pagination.js';
import { Responds } from '../common/route.decorators.js';
import type { UserDetailDto } from '../user-pages/user-pages.schemas.js';
import {
  type BreedSummaryDto,
  breedSummaryPageSchema,
  type ChickenSearchQuery,
  chickenSearchQuerySchema,
  userDetailPageSchema,
  type UserSearchQuery,
  userSearchQuerySchema,
} from './search.schemas.js';
import { SearchService } from './search.service.js';

@Controller('search')
export class SearchController {
  constructor(private readonly search: SearchService) {}

  @Get('chickens')
  @Responds(chickenPageSchema)
  searchChickens(
    @CurrentUserId() userId: string,
    @Query({ schema: chickenSearchQuerySchema }) query: ChickenSearchQuery,
  ): Promise<Page<ChickenDto>> {
    return this.search.searchChickens(userId, query);
  }

  @Get('users')
  @Responds(userDetailPageSchema)
  searchUsers(
    @CurrentUserId() userId: string,
    @Query({ schema: userSearchQuerySchema }) query: UserSearchQuery,
  ): Promise<Page<UserDetailDto>> {
    return this.search.searchUsers(userId, query);
  }

  @Get('breeds')
  @Responds(breedSummaryPageSchema)
  listBreedSummaries(@CurrentUserId() userId: string): Promise<Page<BreedSummaryDto>> {
    return this.search.listBreedSummaries(userId);
  }
}
