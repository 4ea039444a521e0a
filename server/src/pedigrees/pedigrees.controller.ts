import { Body, Controller, Get, Put, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/caller.js';
import { type ChickenDto, chickenPageSchema } from '../chickens/chickens.schemas.js';
import { type Page, type PageQuery, pageQuerySchema } from '../common/pagination.js';
import { IdParam, Responds } from '../common/route.decorators.js';
import { ParentsService } from './parents.service.js';
import {
  type NamedNodeDto,
  parentCandidatePageSchema,
  type ParentCandidatesQuery,
  parentCandidatesQuerySchema,
  type PedigreeDto,
  pedigreeSchema,
  type SetParentsRequest,
  setParentsRequestSchema,
} from './pedigrees.schemas.js';
import { PedigreesService } from './pedigrees.service.js';

@Controller()
export class PedigreesController {
  constructor(
    private readonly pedigrees: PedigreesService,
    private readonly parents: ParentsService,
  ) {}

  @Get('parent-candidates')
  @Responds(parentCandidatePageSchema)
  listParentCandidates(
    @CurrentUserId() userId: string,
    @Query({ schema: parentCandidatesQuerySchema }) query: ParentCandidatesQuery,
  ): Promise<Page<NamedNodeDto>> {
    return this.parents.listCandidates(userId, query);
  }

  @Put('chickens/:id/parents')
  @Responds(pedigreeSchema)
  setChickenParents(
    @CurrentUserId() userId: string,
    @IdParam() chickenId: string,
    @Body({ schema: setParentsRequestSchema }) request: SetParentsRequest,
  ): Promise<PedigreeDto> {
    return this.parents.setParents(userId, 'chicken', chickenId, request);
  }

  @Get('chickens/:id/pedigree')
  @Responds(pedigreeSchema)
  getChickenPedigree(@CurrentUserId() userId: string, @IdParam() chickenId: string): Promise<PedigreeDto> {
    return this.pedigrees.getChickenPedigree(userId, chickenId);
  }

  @Get('chickens/:id/offspring')
  @Responds(chickenPageSchema)
  listOffspring(
    @CurrentUserId() userId: string,
    @IdParam() chickenId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ChickenDto>> {
    return this.pedigrees.listOffspring(userId, chickenId, query);
  }

  @Put('ancestors/:id/parents')
  @Responds(pedigreeSchema)
  setAncestorParents(
    @CurrentUserId() userId: string,
    @IdParam() ancestorId: string,
    @Body({ schema: setParentsRequestSchema }) request: SetParentsRequest,
  ): Promise<PedigreeDto> {
    return this.parents.setParents(userId, 'ancestor', ancestorId, request);
  }

  @Get('ancestors/:id/pedigree')
  @Responds(pedigreeSchema)
  getAncestorPedigree(@CurrentUserId() userId: string, @IdParam() ancestorId: string): Promise<PedigreeDto> {
    return this.pedigrees.getAncestorPedigree(userId, ancestorId);
  }
}
