import { Injectable, type OnModuleInit } from '@nestjs/common';
import dayjs from 'dayjs';
import { EntityManager } from 'typeorm';
import { JobRunner } from '../jobs/job-runner.service.js';
import { getOtherUserId } from '../matches/match-access.js';
import { findOpenMatch, getDisplayName } from '../notifications/notifications.queries.js';
import { type PushContent, PushService } from '../notifications/push.service.js';
import { RemindersService } from '../notifications/reminders.service.js';
import type { Language } from '../users/user.entity.js';
import { listViewingReminders } from './list-viewing-reminders.js';
import { buildAnswerPush, buildReminderPush } from './viewing-push-texts.js';
import { Viewing } from './viewing.entity.js';
import {
  pushViewingAnswerJob,
  pushViewingReminderJob,
  type ViewingAnswerPayload,
  type ViewingReminderPayload,
} from './viewings.jobs.js';

@Injectable()
export class ViewingsWorker implements OnModuleInit {
  constructor(
    private readonly manager: EntityManager,
    private readonly jobRunner: JobRunner,
    private readonly push: PushService,
    private readonly reminders: RemindersService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(pushViewingAnswerJob, (payload) => this.pushAnswer(payload));
    this.jobRunner.registerHandler(pushViewingReminderJob, (payload) => this.pushReminder(payload));
    this.reminders.registerSource({
      channel: 'viewings',
      listReminders: (query) => listViewingReminders(this.manager, query),
    });
  }

  private async pushAnswer({ viewingId, recipientId, answer }: ViewingAnswerPayload): Promise<void> {
    const viewing = await this.manager.findOneBy(Viewing, { id: viewingId, status: answer });
    if (!viewing) return;
    await this.sendToMember(viewing.matchId, recipientId, (otherUserName, language) =>
      buildAnswerPush(viewing, answer, otherUserName, language),
    );
  }

  private async pushReminder({ viewingId, recipientId, leadHours }: ViewingReminderPayload): Promise<void> {
    const viewing = await this.manager.findOneBy(Viewing, { id: viewingId, status: 'accepted' });
    if (!viewing) return;
    // After downtime, a job can run hours late, or after the start of its viewing.
    const remainingHours = Math.ceil(dayjs(viewing.startsAt).diff(new Date(), 'hour', true));
    if (remainingHours <= 0) return;
    const reminder = { ...viewing, leadHours: Math.min(leadHours, remainingHours) };
    await this.sendToMember(viewing.matchId, recipientId, (otherUserName, language) => ({
      ...buildReminderPush({ ...reminder, otherUserName }, language),
      kind: 'reminder',
    }));
  }

  private async sendToMember(
    matchId: string,
    recipientId: string,
    buildContent: (otherUserName: string, language: Language) => PushContent,
  ): Promise<void> {
    const match = await findOpenMatch(this.manager, matchId);
    if (!match) return;
    const otherUserName = await getDisplayName(this.manager, getOtherUserId(match, recipientId));
    await this.push.sendToUser(recipientId, 'viewings', (language) => buildContent(otherUserName, language));
  }
}
