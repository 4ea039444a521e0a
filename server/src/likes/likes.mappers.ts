import { type ChickenSummaryRow, toChickenSummaryDto } from '../chickens/chickens.mappers.js';
import type { UserDetailRow } from '../user-pages/user-pages.mappers.js';
import { toUserSummaryDto } from '../users/users.mappers.js';
import type { ReceivedLikeDto } from './likes.schemas.js';

export interface ReceivedLikeRow extends UserDetailRow {
  likedAt: Date;
  likedChicken: ChickenSummaryRow;
  chickens: ChickenSummaryRow[];
}

export function toReceivedLikeDto(row: ReceivedLikeRow): ReceivedLikeDto {
  return {
    user: toUserSummaryDto(row),
    likedAt: row.likedAt.toISOString(),
    likedChicken: toChickenSummaryDto(row.likedChicken),
    chickens: row.chickens.map(toChickenSummaryDto),
    chickenCount: row.chickenCount,
  };
}
