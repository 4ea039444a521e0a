import { Controller, Delete, Get, Post, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/caller.js';
import { IdParam, Responds, RespondsNoContent } from '../common/route.decorators.js';
import {
  type ParentRequestPageDto,
  parentRequestPageSchema,
  type ParentRequestsQuery,
  parentRequestsQuerySchema,
} from './parent-requests.schemas.js';
import { ParentRequestsService } from './parent-requests.service.js';

@Controller('parent-requests')
export class ParentRequestsController {
  constructor(private readonly parentRequests: ParentRequestsService) {}

  @Get()
  @Responds(parentRequestPageSchema)
  listParentRequests(
    @CurrentUserId() userId: string,
    @Query({ schema: parentRequestsQuerySchema }) query: ParentRequestsQuery,
  ): Promise<ParentRequestPageDto> {
    return this.parentRequests.listRequests(userId, query);
  }

  @Post(':id/confirm')
  @RespondsNoContent()
  confirmParentRequest(@CurrentUserId() userId: string, @IdParam() requestId: string): Promise<void> {
    return this.parentRequests.confirmRequest(userId, requestId);
  }

  @Delete(':id')
  @ApiOperation({ summary: 'Declines a pending request or revokes a confirmed one' })
  @RespondsNoContent()
  deleteParentRequest(@CurrentUserId() userId: string, @IdParam() requestId: string): Promise<void> {
    return this.parentRequests.deleteRequest(userId, requestId);
  }
}
