import type { ChickenQuery } from '../chickens/chickens.queries.js';
import { toBangkokWallClock } from '../common/bangkok-time.js';
import type { ChickenSearchQuery } from './search.schemas.js';

/** Returns the latest `hatchDate` of a chicken that has completed `ageMonths` months today. */
function getLatestHatchDate(ageMonths: number): string {
  const today = toBangkokWallClock(new Date());
  const hatchDate = today.subtract(ageMonths, 'month');
  // A chicken that hatched on 31 January completes a month on the last day of February.
  const isLastDayOfMonth = today.date() === today.daysInMonth();
  return (isLastDayOfMonth ? hatchDate.endOf('month') : hatchDate).format('YYYY-MM-DD');
}

export function applyAgeFilter(
  query: ChickenQuery,
  { minAgeMonths, maxAgeMonths }: ChickenSearchQuery,
): void {
  if (minAgeMonths !== undefined) {
    query.andWhere('chicken.hatchDate <= :hatchedBy', { hatchedBy: getLatestHatchDate(minAgeMonths) });
  }
  if (maxAgeMonths !== undefined) {
    query.andWhere('chicken.hatchDate > :hatchedAfter', {
      hatchedAfter: getLatestHatchDate(maxAgeMonths + 1),
    });
  }
}
