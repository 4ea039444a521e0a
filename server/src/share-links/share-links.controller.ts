import { Controller, Delete, Get, Put } from '@nestjs/common';
import { CurrentUserId } from '../auth/caller.js';
import { IdParam, Responds, RespondsNoContent } from '../common/route.decorators.js';
import { type ShareLinkDto, shareLinkSchema } from './share-links.schemas.js';
import { ShareLinksService } from './share-links.service.js';

@Controller('chickens/:id/share-link')
export class ShareLinksController {
  constructor(private readonly shareLinks: ShareLinksService) {}

  @Get()
  @Responds(shareLinkSchema)
  getShareLink(@CurrentUserId() userId: string, @IdParam() chickenId: string): Promise<ShareLinkDto> {
    return this.shareLinks.getShareLink(userId, chickenId);
  }

  @Put()
  @Responds(shareLinkSchema)
  enableShareLink(@CurrentUserId() userId: string, @IdParam() chickenId: string): Promise<ShareLinkDto> {
    return this.shareLinks.enableShareLink(userId, chickenId);
  }

  @Delete()
  @RespondsNoContent()
  revokeShareLink(@CurrentUserId() userId: string, @IdParam() chickenId: string): Promise<void> {
    return this.shareLinks.revokeShareLink(userId, chickenId);
  }
}
