import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/caller.js';
import { datePageQuerySchema, type Page, type PageQuery } from '../common/pagination.js';
import { IdParam, Responds, RespondsNoContent } from '../common/route.decorators.js';
import {
  type ClutchDetailDto,
  clutchDetailSchema,
  type ClutchDto,
  clutchPageSchema,
  type CreateClutchRequest,
  createClutchRequestSchema,
  type PairingDto,
  pairingPageSchema,
  type UpdateClutchRequest,
  updateClutchRequestSchema,
} from './clutches.schemas.js';
import { ClutchesService } from './clutches.service.js';
import { PairingsService } from './pairings.service.js';

@Controller()
export class ClutchesController {
  constructor(
    private readonly clutches: ClutchesService,
    private readonly pairings: PairingsService,
  ) {}

  @Get('clutches')
  @Responds(clutchPageSchema)
  listClutches(
    @CurrentUserId() userId: string,
    @Query({ schema: datePageQuerySchema }) query: PageQuery,
  ): Promise<Page<ClutchDto>> {
    return this.clutches.listClutches(userId, query);
  }

  @Post('clutches')
  @Responds(clutchDetailSchema, 201)
  createClutch(
    @CurrentUserId() userId: string,
    @Body({ schema: createClutchRequestSchema }) request: CreateClutchRequest,
  ): Promise<ClutchDetailDto> {
    return this.clutches.createClutch(userId, request);
  }

  @Get('clutches/:id')
  @Responds(clutchDetailSchema)
  getClutch(@CurrentUserId() userId: string, @IdParam() clutchId: string): Promise<ClutchDetailDto> {
    return this.clutches.getClutch(userId, clutchId);
  }

  @Patch('clutches/:id')
  @Responds(clutchDetailSchema)
  updateClutch(
    @CurrentUserId() userId: string,
    @IdParam() clutchId: string,
    @Body({ schema: updateClutchRequestSchema }) request: UpdateClutchRequest,
  ): Promise<ClutchDetailDto> {
    return this.clutches.updateClutch(userId, clutchId, request);
  }

  @Delete('clutches/:id')
  @RespondsNoContent()
  deleteClutch(@CurrentUserId() userId: string, @IdParam() clutchId: string): Promise<void> {
    return this.clutches.deleteClutch(userId, clutchId);
  }

  @Get('pairings')
  @Responds(pairingPageSchema)
  listPairings(
    @CurrentUserId() userId: string,
    @Query({ schema: datePageQuerySchema }) query: PageQuery,
  ): Promise<Page<PairingDto>> {
    return this.pairings.listPairings(userId, query);
  }
}
