import { Injectable } from '@nestjs/common';
import type { Response } from 'express';
import { EntityManager } from 'typeorm';
import { AccountDeletion } from '../account-deletion/account-deletion.entity.js';
import { Chicken } from '../chickens/chicken.entity.js';
import { NotFoundError } from '../errors/api-error.js';
import { User } from '../users/user.entity.js';
import { MediaFileSender } from './media-file-sender.service.js';
import { Media } from './media.entity.js';
import type { MediaFileName } from './media.schemas.js';

@Injectable()
export class PublicMediaService {
  constructor(
    private readonly manager: EntityManager,
    private readonly fileSender: MediaFileSender,
  ) {}

  async sendFile(response: Response, mediaId: string, fileName: MediaFileName): Promise<void> {
    if (!(await this.isPublic(mediaId))) throw new NotFoundError('Media', mediaId);
    await this.fileSender.sendFile(response, mediaId, fileName, 'public');
  }

  /** The files of a draft or auto-hidden chicken stay public, because its owner still sees that chicken. */
  private isPublic(mediaId: string): Promise<boolean> {
    return this.manager
      .createQueryBuilder(Media, 'media')
      .leftJoin(AccountDeletion, 'deletion', 'deletion.accountId = media.uploaderId')
      .leftJoin(User, 'uploader', 'uploader.id = media.uploaderId')
      .leftJoin(Chicken, 'chicken', 'chicken.id = media.chickenId')
      .where(`media.id = :mediaId AND media.uploadState = 'uploaded' AND media.purpose <> 'message'`, {
        mediaId,
      })
      .andWhere(`deletion.accountId IS NULL AND (uploader.id IS NULL OR uploader.status = 'active')`)
      .andWhere(
        `(chicken.id IS NULL OR chicken.status IN ('active', 'draft')
          OR (chicken.status = 'hidden' AND chicken.isAutoHidden))`,
      )
      .getExists();
  }
}
