import { getMediaUrl } from '../media/media.mappers.js';
import type { User } from './user.entity.js';
import type { ProfileDto, UserSummaryDto } from './users.schemas.js';

export type UserSummaryRow = Pick<User, 'id' | 'displayName' | 'province' | 'avatarMediaId'>;

export function toUserSummaryDto(user: UserSummaryRow): UserSummaryDto {
  return {
    id: user.id,
    displayName: user.displayName,
    province: user.province,
    avatarUrl: user.avatarMediaId && getMediaUrl('avatar', user.avatarMediaId, 'thumbnail.webp'),
  };
}

export function toProfileDto(user: User): ProfileDto {
  return {
    ...toUserSummaryDto(user),
    bio: user.bio,
    language: user.language,
    notifyMatches: user.notifyMatches,
    notifyMessages: user.notifyMessages,
    notifyViewings: user.notifyViewings,
    notifyRecords: user.notifyRecords,
    status: user.status,
    createdAt: user.createdAt.toISOString(),
  };
}
