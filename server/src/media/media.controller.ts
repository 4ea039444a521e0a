import { Body, Controller, Get, Param, Post, Put, Req, Res, UseFilters } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiProduces, ApiResponse } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { AllowAccountStates, Public } from '../auth/access.decorators.js';
import { type Caller, CurrentCaller, CurrentUserId } from '../auth/caller.js';
import { IdParam, Responds } from '../common/route.decorators.js';
import {
  type CreateUploadRequest,
  createUploadRequestSchema,
  type MediaDto,
  type MediaFileName,
  mediaFileNameSchema,
  mediaSchema,
  type UploadTargetDto,
  uploadTargetSchema,
} from './media.schemas.js';
import { PublicMediaService } from './public-media.service.js';
import { UPLOAD_PATH_PREFIX } from './upload-body.js';
import { UploadErrorFilter } from './upload-error.filter.js';
import { UploadsService } from './uploads.service.js';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };

@Controller()
export class MediaController {
  constructor(
    private readonly uploads: UploadsService,
    private readonly publicMedia: PublicMediaService,
  ) {}

  @Post('media')
  @AllowAccountStates(['onboarding'])
  @Responds(uploadTargetSchema, 201)
  createUpload(
    @CurrentCaller() caller: Caller,
    @Body({ schema: createUploadRequestSchema }) request: CreateUploadRequest,
  ): Promise<UploadTargetDto> {
    return this.uploads.createUpload(caller, request);
  }

  @Put(`${UPLOAD_PATH_PREFIX}:id`)
  @AllowAccountStates(['onboarding'])
  @UseFilters(UploadErrorFilter)
  @ApiConsumes('application/octet-stream')
  @ApiBody({ schema: BINARY_SCHEMA })
  @Responds(mediaSchema)
  uploadFile(
    @CurrentUserId() userId: string,
    @IdParam() mediaId: string,
    @Req() request: Request,
  ): Promise<MediaDto> {
    return this.uploads.uploadFile(userId, mediaId, request);
  }

  @Get('media/:id/:fileName')
  @Public()
  @ApiProduces('image/webp', 'video/mp4')
  @ApiResponse({ status: 200, schema: BINARY_SCHEMA })
  getMediaFile(
    @IdParam() mediaId: string,
    @Param('fileName', { schema: mediaFileNameSchema }) fileName: MediaFileName,
    @Res() response: Response,
  ): Promise<void> {
    return this.publicMedia.sendFile(response, mediaId, fileName);
  }
}
