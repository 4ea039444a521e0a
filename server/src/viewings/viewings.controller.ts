import { Body, Controller, Get, Post } from '@nestjs/common';
import { CurrentUserId } from '../auth/caller.js';
import { IdParam, Responds } from '../common/route.decorators.js';
import { ViewingProposalsService } from './viewing-proposals.service.js';
import {
  type ProposeViewingRequest,
  proposeViewingRequestSchema,
  type ViewingDto,
  viewingSchema,
} from './viewings.schemas.js';
import { ViewingsService } from './viewings.service.js';

@Controller()
export class ViewingsController {
  constructor(
    private readonly proposals: ViewingProposalsService,
    private readonly viewings: ViewingsService,
  ) {}

  @Post('matches/:id/viewings')
  @Responds(viewingSchema, 201)
  proposeViewing(
    @CurrentUserId() userId: string,
    @IdParam() matchId: string,
    @Body({ schema: proposeViewingRequestSchema }) request: ProposeViewingRequest,
  ): Promise<ViewingDto> {
    return this.proposals.proposeViewing(userId, matchId, request);
  }

  @Get('viewings/:id')
  @Responds(viewingSchema)
  getViewing(@CurrentUserId() userId: string, @IdParam() viewingId: string): Promise<ViewingDto> {
    return this.viewings.getViewing(userId, viewingId);
  }

  @Post('viewings/:id/accept')
  @Responds(viewingSchema)
  acceptViewing(@CurrentUserId() userId: string, @IdParam() viewingId: string): Promise<ViewingDto> {
    return this.viewings.answerViewing(userId, viewingId, 'accepted');
  }

  @Post('viewings/:id/decline')
  @Responds(viewingSchema)
  declineViewing(@CurrentUserId() userId: string, @IdParam() viewingId: string): Promise<ViewingDto> {
    return this.viewings.answerViewing(userId, viewingId, 'declined');
  }

  @Post('viewings/:id/cancel')
  @Responds(viewingSchema)
  cancelViewing(@CurrentUserId() userId: string, @IdParam() viewingId: string): Promise<ViewingDto> {
    return this.viewings.answerViewing(userId, viewingId, 'cancelled');
  }
}
