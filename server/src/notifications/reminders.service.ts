import { Injectable } from '@nestjs/common';
import { sortBy } from 'es-toolkit';
import { EntityManager } from 'typeorm';
import { buildPage, type Page, type PageQuery, type TimeCursor } from '../common/pagination.js';
import { User } from '../users/user.entity.js';
import { isChannelEnabled } from './notification-channels.js';
import type { ReminderDto } from './notifications.schemas.js';
import type { ReminderQuery, ReminderSource } from './reminder-source.js';

/** The app schedules the first page as local notifications, of which iOS keeps at most 64. */
const REMINDER_PAGE_SIZE = 64;

function getLowerBound(cursor: TimeCursor | undefined): ReminderQuery['after'] {
  const now = new Date();
  const cursorKey = cursor && { remindAt: new Date(cursor[0]), id: cursor[1] };
  return cursorKey && cursorKey.remindAt >= now ? cursorKey : { remindAt: now, id: '' };
}

async function listSourceReminders(source: ReminderSource, query: ReminderQuery): Promise<ReminderDto[]> {
  const reminders = await source.listReminders(query);
  return reminders.map(({ id, remindAt, title, body, path }) => ({
    id,
    remindAt: remindAt.toISOString(),
    channel: source.channel,
    title,
    body,
    path,
  }));
}

/** Merges the upcoming reminders of all features. Providers register their sources in `onModuleInit`. */
@Injectable()
export class RemindersService {
  private readonly sources: ReminderSource[] = [];

  constructor(private readonly manager: EntityManager) {}

  registerSource(source: ReminderSource): void {
    this.sources.push(source);
  }

  async listReminders(userId: string, { cursor }: PageQuery): Promise<Page<ReminderDto>> {
    const user = await this.manager.findOneByOrFail(User, { id: userId });
    const query = {
      userId,
      language: user.language,
      after: getLowerBound(cursor),
      limit: REMINDER_PAGE_SIZE + 1,
    };
    const enabledSources = this.sources.filter((source) => isChannelEnabled(user, source.channel));
    const reminderLists = await Promise.all(
      enabledSources.map((source) => listSourceReminders(source, query)),
    );
    return buildPage(
      sortBy(reminderLists.flat(), ['remindAt', 'id']),
      (reminder) => reminder,
      ({ remindAt, id }) => [remindAt, id],
      REMINDER_PAGE_SIZE,
    );
  }
}
