import { Controller, Get, Param, Res } from '@nestjs/common';
import { ApiProduces, ApiResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { CurrentUserId } from '../auth/caller.js';
import { IdParam } from '../common/route.decorators.js';
import { type MediaFileName, mediaFileNameSchema } from '../media/media.schemas.js';
import { ChatMediaService } from './chat-media.service.js';

@Controller('chat-media')
export class ChatMediaController {
  constructor(private readonly chatMedia: ChatMediaService) {}

  @Get(':id/:fileName')
  @ApiProduces('image/webp')
  @ApiResponse({ status: 200, schema: { type: 'string', format: 'binary' } })
  getChatMediaFile(
    @CurrentUserId() userId: string,
    @IdParam() mediaId: string,
    @Param('fileName', { schema: mediaFileNameSchema }) fileName: MediaFileName,
    @Res() response: Response,
  ): Promise<void> {
    return this.chatMedia.sendFile(response, userId, mediaId, fileName);
  }
}
