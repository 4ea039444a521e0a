import { Controller, Get, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/caller.js';
import type { Page } from '../common/pagination.js';
import { IdParam, Responds } from '../common/route.decorators.js';
import {
  type MessageDto,
  messagePageSchema,
  type MessagesQuery,
  messagesQuerySchema,
} from './messages.schemas.js';
import { MessagesService } from './messages.service.js';

@Controller('matches/:id/messages')
export class MessagesController {
  constructor(private readonly messages: MessagesService) {}

  @Get()
  @Responds(messagePageSchema)
  getMessagePage(
    @CurrentUserId() userId: string,
    @IdParam() matchId: string,
    @Query({ schema: messagesQuerySchema }) query: MessagesQuery,
  ): Promise<Page<MessageDto>> {
    return this.messages.getMessagePage(userId, matchId, query);
  }
}
