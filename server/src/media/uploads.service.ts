import { Injectable } from '@nestjs/common';
import type { Request } from 'express';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { EntityManager } from 'typeorm';
import type { Caller } from '../auth/caller.js';
import { ApiError, FieldError, NotFoundError } from '../errors/api-error.js';
import { RateLimiter } from '../rate-limits/rate-limiter.service.js';
import { MediaStorage } from './media-storage.service.js';
import { Media } from './media.entity.js';
import { toMediaDto } from './media.mappers.js';
import type { CreateUploadRequest, MediaDto, UploadTargetDto } from './media.schemas.js';
import { discardBody, getMaxBodySize, UPLOAD_PATH_PREFIX, writeBodyToFile } from './upload-body.js';
import { UploadProcessor } from './upload-processor.service.js';

function toKilobytes(byteCount: number): number {
  return Math.ceil(byteCount / 1024);
}

@Injectable()
export class UploadsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly storage: MediaStorage,
    private readonly processor: UploadProcessor,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async createUpload(
    { userId, accountState }: Caller,
    request: CreateUploadRequest,
  ): Promise<UploadTargetDto> {
    if (accountState === 'onboarding' && request.purpose !== 'avatar') {
      throw new ApiError('profile_required', `An upload with purpose ${request.purpose} requires a profile`);
    }
    await this.rateLimiter.consumePoints('uploadsPerHour', userId);
    const { id } = await this.manager.transaction(async (manager) => {
      if (request.posterMediaId) await this.lockPoster(manager, userId, request.posterMediaId);
      return manager.save(Media, { ...request, uploaderId: userId });
    });
    return { id, uploadUrl: `${UPLOAD_PATH_PREFIX}${id}` };
  }

  async uploadFile(uploaderId: string, mediaId: string, request: Request): Promise<MediaDto> {
    const upload = await this.manager.findOneBy(Media, { id: mediaId, uploaderId });
    if (!upload) throw new NotFoundError('Upload', mediaId);
    if (upload.uploadState === 'uploaded') {
      await discardBody(request);
      return toMediaDto(upload, upload.purpose);
    }
    try {
      return toMediaDto(await this.storeFile(upload, request), upload.purpose);
    } catch (error) {
      await this.manager.update(Media, { id: mediaId, uploadState: 'pending' }, { uploadState: 'failed' });
      throw error;
    }
  }

  private storeFile(upload: Media, request: Request): Promise<Media> {
    return this.storage.useTemporaryDirectory(async (directory) => {
      const inputPath = path.join(directory, 'input');
      const outputDirectory = path.join(directory, 'output');
      await this.receiveFile(upload, request, inputPath);
      await mkdir(outputDirectory);
      return this.processor.processUpload(upload, inputPath, outputDirectory);
    });
  }

  /** Reserves the size in the daily limit before reading. A refused or interrupted transfer is refunded. */
  private async receiveFile({ kind, uploaderId }: Media, request: Request, filePath: string): Promise<void> {
    const reservedKilobytes = toKilobytes(getMaxBodySize(request, kind));
    let receivedKilobytes = 0;
    try {
      await this.rateLimiter.consumePoints('uploadKilobytesPerDay', uploaderId, reservedKilobytes);
      receivedKilobytes = toKilobytes(await writeBodyToFile(request, kind, filePath));
    } finally {
      await this.rateLimiter.refundPoints(
        'uploadKilobytesPerDay',
        uploaderId,
        reservedKilobytes - receivedKilobytes,
      );
    }
  }

  private async lockPoster(manager: EntityManager, uploaderId: string, id: string): Promise<void> {
    const poster = await manager.findOne(Media, {
      where: { id, uploaderId, kind: 'photo', purpose: 'chicken', uploadState: 'uploaded' },
      lock: { mode: 'for_key_share' },
    });
    if (!poster) {
      throw new FieldError(
        'media_unavailable',
        'posterMediaId',
        `${id} is not a finished photo upload with purpose chicken`,
      );
    }
  }
}
