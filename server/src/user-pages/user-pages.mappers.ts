import { toUserSummaryDto, type UserSummaryRow } from '../users/users.mappers.js';
import type { UserDetailDto } from './user-pages.schemas.js';

export interface UserDetailRow extends UserSummaryRow {
  bio: string | null;
  createdAt: Date;
  chickenCount: number;
  matchId: string | null;
}

export function toUserDetailDto(row: UserDetailRow): UserDetailDto {
  return {
    ...toUserSummaryDto(row),
    bio: row.bio,
    createdAt: row.createdAt.toISOString(),
    chickenCount: row.chickenCount,
    matchId: row.matchId,
  };
}
