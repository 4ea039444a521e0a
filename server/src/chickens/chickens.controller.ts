import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/caller.js';
import { IdParam, Responds, RespondsNoContent } from '../common/route.decorators.js';
import { ChickenEditingService } from './chicken-editing.service.js';
import {
  type CreateChickenRequest,
  createChickenRequestSchema,
  type OwnChickensQuery,
  ownChickensQuerySchema,
  type UpdateChickenRequest,
  updateChickenRequestSchema,
} from './chicken-requests.schemas.js';
import {
  type ChickenDto,
  chickenSchema,
  type OwnChickenPageDto,
  ownChickenPageSchema,
} from './chickens.schemas.js';
import { ChickensService } from './chickens.service.js';

@Controller()
export class ChickensController {
  constructor(
    private readonly chickens: ChickensService,
    private readonly chickenEditing: ChickenEditingService,
  ) {}

  @Get('me/chickens')
  @Responds(ownChickenPageSchema)
  listOwnChickens(
    @CurrentUserId() userId: string,
    @Query({ schema: ownChickensQuerySchema }) query: OwnChickensQuery,
  ): Promise<OwnChickenPageDto> {
    return this.chickens.listOwnChickens(userId, query);
  }

  @Post('chickens')
  @Responds(chickenSchema, 201)
  createChicken(
    @CurrentUserId() userId: string,
    @Body({ schema: createChickenRequestSchema }) request: CreateChickenRequest,
  ): Promise<ChickenDto> {
    return this.chickenEditing.createChicken(userId, request);
  }

  @Get('chickens/:id')
  @Responds(chickenSchema)
  getChicken(@CurrentUserId() userId: string, @IdParam() chickenId: string): Promise<ChickenDto> {
    return this.chickens.getChicken(userId, chickenId);
  }

  @Patch('chickens/:id')
  @Responds(chickenSchema)
  updateChicken(
    @CurrentUserId() userId: string,
    @IdParam() chickenId: string,
    @Body({ schema: updateChickenRequestSchema }) request: UpdateChickenRequest,
  ): Promise<ChickenDto> {
    return this.chickenEditing.updateChicken(userId, chickenId, request);
  }

  @Delete('chickens/:id')
  @RespondsNoContent()
  deleteChicken(@CurrentUserId() userId: string, @IdParam() chickenId: string): Promise<void> {
    return this.chickenEditing.deleteChicken(userId, chickenId);
  }
}
