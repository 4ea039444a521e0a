import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { ApiError } from '../errors/api-error.js';
import { enqueueJob } from '../jobs/job-queue.js';
import { getOtherUserId, lockOpenMatch } from '../matches/match-access.js';
import { MatchEvents } from '../matches/match-events.service.js';
import { changeViewingStatus, getMemberViewing } from './viewing-access.js';
import type { ViewingAnswer } from './viewing-rules.js';
import { enqueueViewingReminders, pushViewingAnswerJob } from './viewings.jobs.js';
import { toViewingDto } from './viewings.mappers.js';
import type { ViewingDto } from './viewings.schemas.js';

@Injectable()
export class ViewingsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly matchEvents: MatchEvents,
  ) {}

  async getViewing(userId: string, viewingId: string): Promise<ViewingDto> {
    return toViewingDto(await getMemberViewing(this.manager, viewingId, userId));
  }

  /** Repeating an answer returns the viewing and notifies nobody. */
  async answerViewing(userId: string, viewingId: string, answer: ViewingAnswer): Promise<ViewingDto> {
    const { matchId, proposerId } = await getMemberViewing(this.manager, viewingId, userId);
    if (answer !== 'cancelled' && userId === proposerId) {
      throw new ApiError('viewing_own_proposal', `Viewing ${viewingId} cannot be ${answer} by its proposer`);
    }

    const { match, viewing, isChanged } = await this.manager.transaction(async (manager) => {
      // Every write to a viewing holds the lock of its match, so the status read next is current.
      const match = await lockOpenMatch(manager, matchId, userId);
      const storedViewing = await getMemberViewing(manager, viewingId, userId);
      if (storedViewing.status === answer) return { match, viewing: storedViewing, isChanged: false };

      const viewing = await changeViewingStatus(manager, storedViewing, answer);
      const recipientId = getOtherUserId(match, userId);
      await enqueueJob(manager, pushViewingAnswerJob, { viewingId, recipientId, answer });
      if (answer === 'accepted') await enqueueViewingReminders(manager, match, viewing);
      return { match, viewing, isChanged: true };
    });

    const viewingDto = toViewingDto(viewing);
    if (isChanged) await this.matchEvents.emitMatchUpdate(match, [viewingDto]);
    return viewingDto;
  }
}
