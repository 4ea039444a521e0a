import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import type { NotificationChannel } from '../senders/senders.js';
import type { Language } from '../users/user.entity.js';
import type { PushContent } from './push.service.js';

export interface Reminder extends PushContent {
  /** ASCII, stable, and unique among all sources, for example `viewing:<id>:24`. */
  id: string;
  remindAt: Date;
}

export interface ReminderQuery {
  userId: string;
  language: Language;
  /** The exclusive lower bound of the sort key. It is never in the past. */
  after: Pick<Reminder, 'remindAt' | 'id'>;
  limit: number;
}

export interface ReminderSource {
  channel: NotificationChannel;
  /** Returns the user's first `limit` reminders after `after`, in the order of `(remindAt, id)`. */
  listReminders(query: ReminderQuery): Promise<Reminder[]>;
}

/** Applies `after`, the order and `limit` to `query`, given the SQL expressions of `remindAt` and `id`. */
export function paginateReminders<Entity extends ObjectLiteral>(
  query: SelectQueryBuilder<Entity>,
  [timeExpression, idExpression]: [string, string],
  { after, limit }: ReminderQuery,
): SelectQueryBuilder<Entity> {
  // The C collation orders ids as JavaScript does when the sources are merged.
  const sortableId = `(${idExpression}) COLLATE "C"`;
  return query
    .andWhere(`(${timeExpression}, ${sortableId}) > (:afterTime, :afterId)`, {
      afterTime: after.remindAt,
      afterId: after.id,
    })
    .orderBy(timeExpression)
    .addOrderBy(sortableId)
    .limit(limit);
}
