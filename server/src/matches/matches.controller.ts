import { Controller, Get, Post, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/caller.js';
import type { Page } from '../common/pagination.js';
import { IdParam, Responds } from '../common/route.decorators.js';
import {
  type MatchDto,
  type MatchesQuery,
  matchesQuerySchema,
  matchPageSchema,
  matchSchema,
  type MatchSummaryDto,
  matchSummarySchema,
} from './matches.schemas.js';
import { MatchesService } from './matches.service.js';

@Controller('matches')
export class MatchesController {
  constructor(private readonly matches: MatchesService) {}

  @Get()
  @Responds(matchPageSchema)
  getMatchPage(
    @CurrentUserId() userId: string,
    @Query({ schema: matchesQuerySchema }) query: MatchesQuery,
  ): Promise<Page<MatchDto>> {
    return this.matches.getMatchPage(userId, query);
  }

  @Get('summary')
  @Responds(matchSummarySchema)
  getMatchSummary(@CurrentUserId() userId: string): Promise<MatchSummaryDto> {
    return this.matches.getMatchSummary(userId);
  }

  @Get(':id')
  @Responds(matchSchema)
  getMatch(@CurrentUserId() userId: string, @IdParam() matchId: string): Promise<MatchDto> {
    return this.matches.getMatch(userId, matchId);
  }

  @Post(':id/unmatch')
  @Responds(matchSchema)
  unmatchUsers(@CurrentUserId() userId: string, @IdParam() matchId: string): Promise<MatchDto> {
    return this.matches.unmatchUsers(userId, matchId);
  }
}
