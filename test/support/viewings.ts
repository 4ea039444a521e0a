import dayjs from 'dayjs';
import { randomUUID } from 'node:crypto';
import type { Match, Viewing } from '@/types/api';

/** A proposal by the other member of `match`. */
export function buildViewing(match: Match, overrides: Partial<Viewing> = {}): Viewing {
  return {
    id: randomUUID(),
    matchId: match.id,
    proposerId: match.otherUser!.id,
    startsAt: dayjs().add(2, 'day').startOf('minute').toISOString(),
    placeName: 'Wang Thong',
    lat: null,
    lng: null,
    mapUrl: null,
    note: null,
    status: 'proposed',
    supersedesId: null,
    updatedAt: '2020-01-01T00:00:00.000Z',
    ...overrides,
  };
}
