import dayjs from 'dayjs';
import type { EntityManager } from 'typeorm';
import { enqueueJob } from '../jobs/job-queue.js';
import { defineJob } from '../jobs/job.js';
import type { Match } from '../matches/match.entity.js';
import type { ViewingAnswer } from './viewing-rules.js';
import type { Viewing } from './viewing.entity.js';

export const REMINDER_LEAD_HOURS = [24, 1];

export interface ViewingAnswerPayload {
  viewingId: string;
  recipientId: string;
  answer: ViewingAnswer;
}

export const pushViewingAnswerJob = defineJob<ViewingAnswerPayload>('push_viewing_answer');

export interface ViewingReminderPayload {
  viewingId: string;
  recipientId: string;
  leadHours: number;
}

export const pushViewingReminderJob = defineJob<ViewingReminderPayload>('push_viewing_reminder');

/** Each member has jobs of their own, so that a retry for one member does not repeat the other's push. */
export async function enqueueViewingReminders(
  manager: EntityManager,
  match: Match,
  viewing: Viewing,
): Promise<void> {
  for (const leadHours of REMINDER_LEAD_HOURS) {
    const runAt = dayjs(viewing.startsAt).subtract(leadHours, 'hour').toDate();
    if (runAt <= new Date()) continue;
    for (const recipientId of [match.userAId, match.userBId]) {
      const payload = { viewingId: viewing.id, recipientId, leadHours };
      await enqueueJob(manager, pushViewingReminderJob, payload, { runAt });
    }
  }
}
