import type { EntityManager } from 'typeorm';
import { toViewingDto } from './viewings.mappers.js';
import { buildViewingJson, type ViewingRow } from './viewings.queries.js';
import type { ViewingDto } from './viewings.schemas.js';

/**
 * The caller must hold the row locks of the matches.
 * Returns the cancelled viewings, for the caller to emit as `viewing:update` after the commit.
 * Their reminder jobs stay in the queue and send nothing, because a reminder requires the status `accepted`.
 */
export async function cancelFutureViewings(
  manager: EntityManager,
  matchIds: string[],
): Promise<ViewingDto[]> {
  const [rows] = await manager.query<[{ viewing: ViewingRow }[], number]>(
    `UPDATE viewings SET status = 'cancelled', updated_at = clock_timestamp()
     WHERE match_id = ANY($1) AND starts_at > $2 AND status IN ('proposed', 'accepted')
     RETURNING ${buildViewingJson('viewings')} AS viewing`,
    [matchIds, new Date()],
  );
  return rows.map((row) => toViewingDto(row.viewing));
}
