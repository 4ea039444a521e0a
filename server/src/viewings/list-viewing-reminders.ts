import type { EntityManager } from 'typeorm';
import { buildMatchOpenCondition } from '../matches/match-access.js';
import { Match } from '../matches/match.entity.js';
import { paginateReminders, type Reminder, type ReminderQuery } from '../notifications/reminder-source.js';
import { User } from '../users/user.entity.js';
import { buildReminderPush, type ViewingReminder } from './viewing-push-texts.js';
import { Viewing } from './viewing.entity.js';
import { REMINDER_LEAD_HOURS } from './viewings.jobs.js';

const REMINDER_ID = `concat_ws(':', 'viewing', viewing.id, lead_time.hours)`;
const REMIND_AT = '(viewing.starts_at - make_interval(hours => lead_time.hours))';

export async function listViewingReminders(
  manager: EntityManager,
  reminderQuery: ReminderQuery,
): Promise<Reminder[]> {
  const { userId, language, after } = reminderQuery;
  const query = manager
    .createQueryBuilder(Viewing, 'viewing')
    .innerJoin(Match, 'match', 'match.id = viewing.matchId')
    .innerJoin(
      User,
      'other_user',
      'other_user.id = CASE WHEN match.userAId = :userId THEN match.userBId ELSE match.userAId END',
    )
    .innerJoin(`(SELECT unnest(ARRAY[${REMINDER_LEAD_HOURS.join()}]) AS hours)`, 'lead_time', 'TRUE')
    .select(REMINDER_ID, 'id')
    .addSelect(REMIND_AT, 'remindAt')
    .addSelect('lead_time.hours', 'leadHours')
    .addSelect('viewing.matchId', 'matchId')
    .addSelect('viewing.startsAt', 'startsAt')
    .addSelect('viewing.placeName', 'placeName')
    .addSelect('other_user.displayName', 'otherUserName')
    .where(':userId IN (match.userAId, match.userBId)', { userId })
    .andWhere(`viewing.status = 'accepted' AND viewing.startsAt > :minStartsAt`, {
      minStartsAt: after.remindAt,
    })
    .andWhere(buildMatchOpenCondition('match'));

  const rows = await paginateReminders(query, [REMIND_AT, REMINDER_ID], reminderQuery).getRawMany<
    ViewingReminder & Pick<Reminder, 'id' | 'remindAt'>
  >();
  return rows.map((row) => ({ id: row.id, remindAt: row.remindAt, ...buildReminderPush(row, language) }));
}
