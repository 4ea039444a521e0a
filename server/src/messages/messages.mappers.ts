import { type MediaRow, toMediaDto } from '../media/media.mappers.js';
import { toViewingDto } from '../viewings/viewings.mappers.js';
import type { ViewingRow } from '../viewings/viewings.queries.js';
import type { MessageDto } from './messages.schemas.js';

export interface MessageRow extends Omit<MessageDto, 'image' | 'viewing'> {
  image: MediaRow | null;
  viewing: ViewingRow | null;
}

export function toMessageDto(row: MessageRow): MessageDto {
  return {
    id: row.id,
    matchId: row.matchId,
    sequence: row.sequence,
    senderId: row.senderId,
    clientId: row.clientId,
    kind: row.kind,
    body: row.body,
    image: row.image && toMediaDto(row.image, 'message'),
    viewing: row.viewing && toViewingDto(row.viewing),
    // PostgreSQL writes a timestamp in JSON with the offset of the connection's time zone.
    createdAt: new Date(row.createdAt).toISOString(),
  };
}
