import { toBangkokWallClock } from '../src/common/bangkok-time.js';

/** Returns the date in Bangkok that is `dayCount` days from today. */
export function getRelativeDate(dayCount: number): string {
  return toBangkokWallClock(new Date()).add(dayCount, 'day').format('YYYY-MM-DD');
}
