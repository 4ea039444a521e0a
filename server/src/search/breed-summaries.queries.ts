import type { EntityManager } from 'typeorm';
import { buildChickenVisibleCondition } from '../common/visibility.js';
import type { MediaRow } from '../media/media.mappers.js';
import { buildMediaJson } from '../media/media.queries.js';

interface BreedSummaryRow {
  breed: string;
  chickenCount: number;
  cover: MediaRow;
}

/** The cover is that of the breed's newest visible chicken. A breed without one is omitted. */
export function listBreedSummaryRows(manager: EntityManager, viewerId: string): Promise<BreedSummaryRow[]> {
  return manager.query(
    `SELECT total.breed, total.chicken_count AS "chickenCount", newest.cover
     FROM (SELECT breed, sum(chicken_count)::int AS chicken_count FROM breed_counts GROUP BY breed) total
     CROSS JOIN LATERAL (
       SELECT ${buildMediaJson('cover')} AS cover
       FROM chickens chicken
       JOIN users owner ON owner.id = chicken.owner_id
       JOIN media cover ON cover.chicken_id = chicken.id AND cover.position = 0
       WHERE chicken.breed = total.breed AND chicken.flock_status = 'in_flock'
         AND ${buildChickenVisibleCondition('chicken', 'owner', '$1')}
       ORDER BY chicken.created_at DESC, chicken.id DESC LIMIT 1
     ) newest
     ORDER BY total.chicken_count DESC, total.breed`,
    [viewerId],
  );
}
