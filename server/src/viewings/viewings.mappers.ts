import type { Viewing } from './viewing.entity.js';
import type { ViewingRow } from './viewings.queries.js';
import type { ViewingDto } from './viewings.schemas.js';

export function toViewingDto(viewing: Viewing | ViewingRow): ViewingDto {
  return {
    id: viewing.id,
    matchId: viewing.matchId,
    proposerId: viewing.proposerId,
    startsAt: new Date(viewing.startsAt).toISOString(),
    placeName: viewing.placeName,
    lat: viewing.lat,
    lng: viewing.lng,
    mapUrl: viewing.mapUrl,
    note: viewing.note,
    status: viewing.status,
    supersedesId: viewing.supersedesId,
    updatedAt: new Date(viewing.updatedAt).toISOString(),
  };
}
