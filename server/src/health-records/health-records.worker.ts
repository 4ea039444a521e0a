import { Injectable, type OnModuleInit } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { buildReminderTimeExpression, getReminderTime } from '../common/record-dates.js';
import { JobRunner } from '../jobs/job-runner.service.js';
import { PushService } from '../notifications/push.service.js';
import { paginateReminders, type Reminder, type ReminderQuery } from '../notifications/reminder-source.js';
import { RemindersService } from '../notifications/reminders.service.js';
import { type DueGroupKey, pushHealthReminderJob } from './health-records.jobs.js';
import { type DueGroupRow, REMINDER_ID_EXPRESSION, selectDueGroups } from './health-records.queries.js';
import { buildHealthReminderContent } from './health-reminder-content.js';

@Injectable()
export class HealthRecordsWorker implements OnModuleInit {
  constructor(
    private readonly manager: EntityManager,
    private readonly jobRunner: JobRunner,
    private readonly push: PushService,
    private readonly reminders: RemindersService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(pushHealthReminderJob, (groupKey) => this.pushReminder(groupKey));
    this.reminders.registerSource({
      channel: 'records',
      listReminders: (query) => this.listReminders(query),
    });
  }

  private async pushReminder({ ownerId, type, nextDueDate }: DueGroupKey): Promise<void> {
    const group = await selectDueGroups(this.manager, ownerId)
      .andWhere({ type, nextDueDate })
      .getRawOne<DueGroupRow>();
    if (!group) return;
    await this.push.sendToUser(ownerId, 'records', (language) => buildHealthReminderContent(group, language));
  }

  private async listReminders(query: ReminderQuery): Promise<Reminder[]> {
    const groups = await paginateReminders(
      selectDueGroups(this.manager, query.userId),
      [buildReminderTimeExpression('record.next_due_date'), REMINDER_ID_EXPRESSION],
      query,
    ).getRawMany<DueGroupRow>();
    return groups.map((group) => ({
      id: group.reminderId,
      remindAt: getReminderTime(group.dueDate),
      ...buildHealthReminderContent(group, query.language),
    }));
  }
}
