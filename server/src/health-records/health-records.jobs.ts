import type { EntityManager } from 'typeorm';
import { getReminderTime } from '../common/record-dates.js';
import { cancelJobsByKeyPrefix, enqueueJob } from '../jobs/job-queue.js';
import { defineJob } from '../jobs/job.js';
import type { HealthRecordType } from './health-record.entity.js';
import type { HealthRecordFields } from './health-records.schemas.js';

export interface DueGroupKey {
  ownerId: string;
  type: HealthRecordType;
  nextDueDate: string;
}

export const pushHealthReminderJob = defineJob<DueGroupKey>('push_health_reminder');

const getKeyPrefix = (ownerId: string): string => `health-reminder:${ownerId}:`;

/** An edit or a deletion does not cancel the job: its handler reads which records are still due. */
export async function scheduleHealthReminder(
  manager: EntityManager,
  ownerId: string,
  { type, nextDueDate }: HealthRecordFields,
): Promise<void> {
  if (!nextDueDate) return;
  const runAt = getReminderTime(nextDueDate);
  if (runAt <= new Date()) return;
  const jobKey = `${getKeyPrefix(ownerId)}${type}:${nextDueDate}`;
  await enqueueJob(manager, pushHealthReminderJob, { ownerId, type, nextDueDate }, { runAt, jobKey });
}

export function cancelHealthReminders(manager: EntityManager, ownerId: string): Promise<void> {
  return cancelJobsByKeyPrefix(manager, getKeyPrefix(ownerId));
}
