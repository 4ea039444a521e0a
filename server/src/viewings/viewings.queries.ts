import type { Viewing } from './viewing.entity.js';

/** In JSON, PostgreSQL writes a timestamp as a string with the connection's UTC offset. */
export interface ViewingRow extends Omit<Viewing, 'startsAt' | 'createdAt' | 'updatedAt'> {
  startsAt: string;
  updatedAt: string;
}

/** Returns a SQL expression for the `ViewingRow` of the `viewings` row named `alias`. */
export function buildViewingJson(alias: string): string {
  return `json_build_object('id', ${alias}.id, 'matchId', ${alias}.match_id, 'proposerId', ${alias}.proposer_id,
    'startsAt', ${alias}.starts_at, 'placeName', ${alias}.place_name, 'lat', ${alias}.lat, 'lng', ${alias}.lng,
    'mapUrl', ${alias}.map_url, 'note', ${alias}.note, 'status', ${alias}.status,
    'supersedesId', ${alias}.supersedes_id, 'updatedAt', ${alias}.updated_at)`;
}
