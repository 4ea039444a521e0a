import { Injectable } from '@nestjs/common';
import type { Response } from 'express';
import { EntityManager } from 'typeorm';
import { NotFoundError } from '../errors/api-error.js';
import { Match } from '../matches/match.entity.js';
import { MediaFileSender } from '../media/media-file-sender.service.js';
import type { MediaFileName } from '../media/media.schemas.js';
import { selectMessages } from './messages.queries.js';

@Injectable()
export class ChatMediaService {
  constructor(
    private readonly manager: EntityManager,
    private readonly fileSender: MediaFileSender,
  ) {}

  /** Throws `not_found` unless `mediaId` is the image of a visible message in a match of `userId`. */
  async sendFile(
    response: Response,
    userId: string,
    mediaId: string,
    fileName: MediaFileName,
  ): Promise<void> {
    const isReadable = await selectMessages(this.manager)
      .innerJoin(Match, 'match', 'match.id = message.matchId')
      .andWhere({ mediaId })
      .andWhere(':userId IN (match.userAId, match.userBId)', { userId })
      .getExists();
    if (!isReadable) throw new NotFoundError('Media', mediaId);
    await this.fileSender.sendFile(response, mediaId, fileName, 'private');
  }
}
