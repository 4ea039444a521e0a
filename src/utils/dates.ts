import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/th';
import buddhistEra from 'dayjs/plugin/buddhistEra';
import utc from 'dayjs/plugin/utc';
import { getLanguage } from '@/i18n/i18n';

dayjs.extend(utc);
dayjs.extend(buddhistEra);

// In this module a `date` is a Gregorian `YYYY-MM-DD`, a `time` is `HH:mm`, and both are in Bangkok.
type Instant = string | number | Date;

const DATE_FORMAT = 'YYYY-MM-DD';
/** Thailand has no daylight saving time. */
const BANGKOK_UTC_OFFSET_HOURS = 7;

const toBangkokWallClock = (instant: Instant): Dayjs =>
  dayjs.utc(instant).add(BANGKOK_UTC_OFFSET_HOURS, 'hour');

export const getBangkokDate = (instant: Instant): string => toBangkokWallClock(instant).format(DATE_FORMAT);
export const getBangkokTime = (instant: Instant): string => toBangkokWallClock(instant).format('HH:mm');
export const getToday = (): string => getBangkokDate(Date.now());

/** Returns the ISO 8601 instant of a date and time in Bangkok. */
export function toInstant(date: string, time: string): string {
  return dayjs.utc(`${date}T${time}`).subtract(BANGKOK_UTC_OFFSET_HOURS, 'hour').toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Counts the whole days or months from `date` to today; negative for a future date. */
export function countElapsed(unit: 'day' | 'month', date: string): number {
  return dayjs.utc(getToday()).diff(dayjs.utc(date), unit);
}

/**
 * Formats with a dayjs `pattern` in the current language. In Thai, `YYYY` is the Buddhist Era year, and `ddd` is
 * the abbreviated weekday, which dayjs would spell out.
 */
export function formatDate(date: string, pattern = 'D MMM YYYY'): string {
  const language = getLanguage();
  return dayjs
    .utc(date)
    .locale(language)
    .format(language === 'th' ? pattern.replace('YYYY', 'BBBB').replace(/\bddd\b/, 'dd') : pattern);
}

export function formatTime(time: string): string {
  return getLanguage() === 'th' ? `${time} น.` : time;
}
