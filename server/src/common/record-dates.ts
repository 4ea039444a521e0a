import { FieldError } from '../errors/api-error.js';
import { fromBangkokWallClock, getBangkokToday } from './bangkok-time.js';

const REMINDER_TIME = '08:00';

/** Returns the instant of the reminder for a health record or a clutch that is due on `dueDate`. */
export function getReminderTime(dueDate: string): Date {
  return fromBangkokWallClock(dueDate, REMINDER_TIME);
}

/** Returns the SQL equivalent of `getReminderTime`. */
export function buildReminderTimeExpression(dueDate: string): string {
  return `((${dueDate} + time '${REMINDER_TIME}') AT TIME ZONE 'Asia/Bangkok')`;
}

export function assertDateNotInFuture(field: string, date: string): void {
  const today = getBangkokToday();
  if (date > today) throw new FieldError('date_in_future', field, `${date} is after today, ${today}`);
}
