import { Controller, Get, Param, Res } from '@nestjs/common';
import type { Response } from 'express';
import { CurrentUserId } from '../auth/caller.js';
import { IdParam } from '../common/route.decorators.js';
import { MediaFileSender } from '../media/media-file-sender.service.js';
import { type MediaFileName, mediaFileNameSchema } from '../media/media.schemas.js';
import { ChatMediaService } from './chat-media.service.js';

@Controller('chat-media')
export class ChatMediaController {
  constructor(
    private readonly chatMedia: ChatMediaService,
    private readonly fileSender: MediaFileSender,
  ) {}

  @Get(':id/:fileName')
  async getChatMediaFile(
    @CurrentUserId() userId: string,
    @IdParam() mediaId: string,
    @Param('fileName', { schema: mediaFileNameSchema }) fileName: MediaFileName,
    @Res() response: Response,
  ): Promise<void> {
    await this.chatMedia.assertImageReadable(userId, mediaId);
    await this.fileSender.sendFile(response, mediaId, fileName, 'private');
  }
}
