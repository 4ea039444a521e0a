import { Controller, Get, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/caller.js';
import { type ChickenDto, chickenPageSchema } from '../chickens/chickens.schemas.js';
import { type Page, type PageQuery, pageQuerySchema } from '../common/pagination.js';
import { IdParam, Responds } from '../common/route.decorators.js';
import { type UserDetailDto, userDetailSchema } from './user-pages.schemas.js';
import { UserPagesService } from './user-pages.service.js';

@Controller('users/:id')
export class UserPagesController {
  constructor(private readonly userPages: UserPagesService) {}

  @Get()
  @Responds(userDetailSchema)
  getUser(@CurrentUserId() viewerId: string, @IdParam() userId: string): Promise<UserDetailDto> {
    return this.userPages.getUser(viewerId, userId);
  }

  @Get('chickens')
  @Responds(chickenPageSchema)
  listUserChickens(
    @CurrentUserId() viewerId: string,
    @IdParam() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ChickenDto>> {
    return this.userPages.listUserChickens(viewerId, userId, query);
  }
}
