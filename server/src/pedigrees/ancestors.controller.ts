import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/caller.js';
import type { Page } from '../common/pagination.js';
import { IdParam, Responds, RespondsNoContent } from '../common/route.decorators.js';
import {
  ancestorPageSchema,
  type AncestorsQuery,
  ancestorsQuerySchema,
  type CreateAncestorRequest,
  createAncestorRequestSchema,
  type UpdateAncestorRequest,
  updateAncestorRequestSchema,
} from './ancestors.schemas.js';
import { AncestorsService } from './ancestors.service.js';
import { type AncestorDto, ancestorSchema } from './pedigrees.schemas.js';

@Controller('ancestors')
export class AncestorsController {
  constructor(private readonly ancestors: AncestorsService) {}

  @Get()
  @Responds(ancestorPageSchema)
  listAncestors(
    @CurrentUserId() userId: string,
    @Query({ schema: ancestorsQuerySchema }) query: AncestorsQuery,
  ): Promise<Page<AncestorDto>> {
    return this.ancestors.listAncestors(userId, query);
  }

  @Post()
  @Responds(ancestorSchema, 201)
  createAncestor(
    @CurrentUserId() userId: string,
    @Body({ schema: createAncestorRequestSchema }) request: CreateAncestorRequest,
  ): Promise<AncestorDto> {
    return this.ancestors.createAncestor(userId, request);
  }

  @Patch(':id')
  @Responds(ancestorSchema)
  updateAncestor(
    @CurrentUserId() userId: string,
    @IdParam() ancestorId: string,
    @Body({ schema: updateAncestorRequestSchema }) request: UpdateAncestorRequest,
  ): Promise<AncestorDto> {
    return this.ancestors.updateAncestor(userId, ancestorId, request);
  }

  @Delete(':id')
  @RespondsNoContent()
  deleteAncestor(@CurrentUserId() userId: string, @IdParam() ancestorId: string): Promise<void> {
    return this.ancestors.deleteAncestor(userId, ancestorId);
  }
}
