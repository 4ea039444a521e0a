import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { NotFoundError } from '../errors/api-error.js';
import { Match } from '../matches/match.entity.js';
import { selectMessages } from './messages.queries.js';

@Injectable()
export class ChatMediaService {
  constructor(private readonly manager: EntityManager) {}

  /** Throws `not_found` unless `mediaId` is the image of a visible message in a match of `userId`. */
  async assertImageReadable(userId: string, mediaId: string): Promise<void> {
    const isReadable = await selectMessages(this.manager)
      .innerJoin(Match, 'match', 'match.id = message.matchId')
      .andWhere({ mediaId })
      .andWhere(':userId IN (match.userAId, match.userBId)', { userId })
      .getExists();
    if (!isReadable) throw new NotFoundError('Media', mediaId);
  }
}
