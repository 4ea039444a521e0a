import { Body, Controller, Delete, Post } from '@nestjs/common';
import { CurrentUserId } from '../auth/caller.js';
import { IdParam, Responds, RespondsNoContent } from '../common/route.decorators.js';
import {
  type SwipeRequest,
  swipeRequestSchema,
  type SwipeResultDto,
  swipeResultSchema,
} from './swipes.schemas.js';
import { SwipesService } from './swipes.service.js';

@Controller('swipes')
export class SwipesController {
  constructor(private readonly swipes: SwipesService) {}

  @Post()
  @Responds(swipeResultSchema)
  saveSwipe(
    @CurrentUserId() userId: string,
    @Body({ schema: swipeRequestSchema }) request: SwipeRequest,
  ): Promise<SwipeResultDto> {
    return this.swipes.saveSwipe(userId, request);
  }

  @Delete('passes/:chickenId')
  @RespondsNoContent()
  deletePass(@CurrentUserId() userId: string, @IdParam('chickenId') chickenId: string): Promise<void> {
    return this.swipes.deletePass(userId, chickenId);
  }

  @Delete('passes')
  @RespondsNoContent()
  deleteAllPasses(@CurrentUserId() userId: string): Promise<void> {
    return this.swipes.deleteAllPasses(userId);
  }
}
