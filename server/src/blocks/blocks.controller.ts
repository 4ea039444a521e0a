import { Controller, Delete, Get, Put, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/caller.js';
import { type PageQuery, pageQuerySchema } from '../common/pagination.js';
import { IdParam, Responds, RespondsNoContent } from '../common/route.decorators.js';
import { type BlockedUserPageDto, blockedUserPageSchema } from './blocks.schemas.js';
import { BlocksService } from './blocks.service.js';

@Controller('blocks')
export class BlocksController {
  constructor(private readonly blocks: BlocksService) {}

  @Get()
  @Responds(blockedUserPageSchema)
  getBlockedUserPage(
    @CurrentUserId() blockerId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<BlockedUserPageDto> {
    return this.blocks.getBlockedUserPage(blockerId, query);
  }

  @Put(':userId')
  @RespondsNoContent()
  blockUser(@CurrentUserId() blockerId: string, @IdParam('userId') blockedId: string): Promise<void> {
    return this.blocks.blockUser(blockerId, blockedId);
  }

  @Delete(':userId')
  @RespondsNoContent()
  unblockUser(@CurrentUserId() blockerId: string, @IdParam('userId') blockedId: string): Promise<void> {
    return this.blocks.unblockUser(blockerId, blockedId);
  }
}
