import { Injectable } from '@nestjs/common';
import type { Response } from 'express';
import { EntityManager } from 'typeorm';
import { prepareStatement, runStatement } from '../database/prepared-statements.js';
import { NotFoundError } from '../errors/api-error.js';
import { MediaFileSender } from './media-file-sender.service.js';
import type { MediaFileName } from './media.schemas.js';

// The files of a draft or auto-hidden chicken stay public, because its owner still sees that chicken.
const SELECT_PUBLIC_MEDIA_SQL = `
  SELECT 1 FROM media
  LEFT JOIN account_deletions deletion ON deletion.account_id = media.uploader_id
  LEFT JOIN users uploader ON uploader.id = media.uploader_id
  LEFT JOIN chickens chicken ON chicken.id = media.chicken_id
  WHERE media.id = :mediaId AND media.upload_state = 'uploaded' AND media.purpose <> 'message'
    AND deletion.account_id IS NULL AND (uploader.id IS NULL OR uploader.status = 'active')
    AND (chicken.id IS NULL OR chicken.status IN ('active', 'draft')
      OR (chicken.status = 'hidden' AND chicken.is_auto_hidden))`;

@Injectable()
export class PublicMediaService {
  constructor(
    private readonly manager: EntityManager,
    private readonly fileSender: MediaFileSender,
  ) {}

  async sendFile(response: Response, mediaId: string, fileName: MediaFileName): Promise<void> {
    const rows = await runStatement(this.manager, prepareStatement(SELECT_PUBLIC_MEDIA_SQL, { mediaId }));
    if (rows.length === 0) throw new NotFoundError('Media', mediaId);
    await this.fileSender.sendFile(response, mediaId, fileName, 'public');
  }
}
