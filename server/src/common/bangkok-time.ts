import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** Thailand has no daylight saving time. */
const BANGKOK_UTC_OFFSET_HOURS = 7;

/** Returns a UTC-mode value whose fields are the wall-clock time in Bangkok. Use it for formatting only. */
export function toBangkokWallClock(instant: Date): Dayjs {
  return dayjs.utc(instant).add(BANGKOK_UTC_OFFSET_HOURS, 'hour');
}

/** Returns the instant of `date` (`YYYY-MM-DD`) at `time` (`HH:mm`) in Bangkok. */
export function fromBangkokWallClock(date: string, time: string): Date {
  return dayjs.utc(`${date}T${time}`).subtract(BANGKOK_UTC_OFFSET_HOURS, 'hour').toDate();
}

export function getBangkokToday(): string {
  return toBangkokWallClock(new Date()).format('YYYY-MM-DD');
}
