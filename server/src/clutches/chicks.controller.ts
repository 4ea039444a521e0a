import { Body, Controller, Delete, Get, Patch, Post, Put } from '@nestjs/common';
import { CurrentUserId } from '../auth/caller.js';
import { IdParam, Responds, RespondsNoContent } from '../common/route.decorators.js';
import { ChickProfilesService } from './chick-profiles.service.js';
import {
  type AddChicksRequest,
  addChicksRequestSchema,
  type ChickPrefillDto,
  chickPrefillSchema,
  type LinkChickRequest,
  linkChickRequestSchema,
  type UpdateChickRequest,
  updateChickRequestSchema,
} from './chicks.schemas.js';
import { ChicksService } from './chicks.service.js';
import { type ClutchDetailDto, clutchDetailSchema } from './clutches.schemas.js';

@Controller()
export class ChicksController {
  constructor(
    private readonly chicks: ChicksService,
    private readonly chickProfiles: ChickProfilesService,
  ) {}

  @Post('clutches/:id/chicks')
  @Responds(clutchDetailSchema, 201)
  addChicks(
    @CurrentUserId() userId: string,
    @IdParam() clutchId: string,
    @Body({ schema: addChicksRequestSchema }) request: AddChicksRequest,
  ): Promise<ClutchDetailDto> {
    return this.chicks.addChicks(userId, clutchId, request);
  }

  @Patch('chicks/:id')
  @Responds(clutchDetailSchema)
  updateChick(
    @CurrentUserId() userId: string,
    @IdParam() chickId: string,
    @Body({ schema: updateChickRequestSchema }) request: UpdateChickRequest,
  ): Promise<ClutchDetailDto> {
    return this.chicks.updateChick(userId, chickId, request);
  }

  @Delete('chicks/:id')
  @RespondsNoContent()
  deleteChick(@CurrentUserId() userId: string, @IdParam() chickId: string): Promise<void> {
    return this.chicks.deleteChick(userId, chickId);
  }

  @Get('chicks/:id/prefill')
  @Responds(chickPrefillSchema)
  getChickPrefill(@CurrentUserId() userId: string, @IdParam() chickId: string): Promise<ChickPrefillDto> {
    return this.chickProfiles.getPrefill(userId, chickId);
  }

  @Put('chicks/:id/chicken')
  @Responds(clutchDetailSchema)
  linkChickToChicken(
    @CurrentUserId() userId: string,
    @IdParam() chickId: string,
    @Body({ schema: linkChickRequestSchema }) { chickenId }: LinkChickRequest,
  ): Promise<ClutchDetailDto> {
    return this.chickProfiles.linkChicken(userId, chickId, chickenId);
  }
}
