import { Controller, Get, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/caller.js';
import { type ChickenDto, chickenPageSchema } from '../chickens/chickens.schemas.js';
import { type Page, type PageQuery, pageQuerySchema } from '../common/pagination.js';
import { Responds } from '../common/route.decorators.js';
import { type ReceivedLikePageDto, receivedLikePageSchema } from './likes.schemas.js';
import { LikesService } from './likes.service.js';

@Controller('likes')
export class LikesController {
  constructor(private readonly likes: LikesService) {}

  @Get('received')
  @Responds(receivedLikePageSchema)
  listReceivedLikes(
    @CurrentUserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<ReceivedLikePageDto> {
    return this.likes.listReceivedLikes(userId, query);
  }

  @Get('sent')
  @Responds(chickenPageSchema)
  listSentLikes(
    @CurrentUserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ChickenDto>> {
    return this.likes.listSentLikes(userId, query);
  }
}
