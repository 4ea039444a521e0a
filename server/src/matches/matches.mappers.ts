import { type ChickenSummaryRow, toChickenSummaryDto } from '../chickens/chickens.mappers.js';
import { type MessageRow, toMessageDto } from '../messages/messages.mappers.js';
import { toUserSummaryDto, type UserSummaryRow } from '../users/users.mappers.js';
import { toViewingDto } from '../viewings/viewings.mappers.js';
import type { ViewingRow } from '../viewings/viewings.queries.js';
import type { MatchDto } from './matches.schemas.js';

interface MappedMatchColumns {
  otherUser: UserSummaryRow | null;
  myChicken: ChickenSummaryRow | null;
  otherChicken: ChickenSummaryRow | null;
  lastMessage: MessageRow | null;
  nextViewing: ViewingRow | null;
  createdAt: Date;
  lastMessageAt: Date | null;
}

export type MatchRow = Omit<MatchDto, keyof MappedMatchColumns> & MappedMatchColumns;

export function toMatchDto(row: MatchRow): MatchDto {
  return {
    id: row.id,
    otherUser: row.otherUser && toUserSummaryDto(row.otherUser),
    myChicken: row.myChicken && toChickenSummaryDto(row.myChicken),
    otherChicken: row.otherChicken && toChickenSummaryDto(row.otherChicken),
    isReadOnly: row.isReadOnly,
    isBlockedByMe: row.isBlockedByMe,
    lastMessage: row.lastMessage && toMessageDto(row.lastMessage),
    lastSequence: row.lastSequence,
    unreadCount: row.unreadCount,
    // A read-only chat shows no receipts, so that a blocked user cannot see when the blocker reads.
    otherDeliveredSequence: row.isReadOnly ? 0 : row.otherDeliveredSequence,
    otherReadSequence: row.isReadOnly ? 0 : row.otherReadSequence,
    nextViewing: row.nextViewing && toViewingDto(row.nextViewing),
    createdAt: row.createdAt.toISOString(),
    lastMessageAt: row.lastMessageAt?.toISOString() ?? null,
  };
}
