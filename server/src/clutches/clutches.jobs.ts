import type { EntityManager } from 'typeorm';
import { getReminderTime } from '../common/record-dates.js';
import { cancelJob, enqueueJob } from '../jobs/job-queue.js';
import { defineJob } from '../jobs/job.js';
import { getExpectedHatchDate } from './clutch-rules.js';

export const pushHatchReminderJob = defineJob<{ clutchId: string }>('push_hatch_reminder');

const getJobKey = (clutchId: string): string => `hatch-reminder:${clutchId}`;

export function cancelHatchReminder(manager: EntityManager, clutchId: string): Promise<void> {
  return cancelJob(manager, getJobKey(clutchId));
}

/** Replaces the clutch's reminder. A time that has passed leaves it without one. */
export function scheduleHatchReminder(
  manager: EntityManager,
  clutchId: string,
  setDate: string,
): Promise<void> {
  const runAt = getReminderTime(getExpectedHatchDate(setDate));
  if (runAt <= new Date()) return cancelHatchReminder(manager, clutchId);
  return enqueueJob(manager, pushHatchReminderJob, { clutchId }, { runAt, jobKey: getJobKey(clutchId) });
}
