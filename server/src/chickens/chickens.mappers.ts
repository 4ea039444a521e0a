import { buildPage, type Page } from '../common/pagination.js';
import { type MediaRow, toMediaDto } from '../media/media.mappers.js';
import { toUserSummaryDto } from '../users/users.mappers.js';
import type { ChickenDto, ChickenSummaryDto } from './chickens.schemas.js';

export interface ChickenRow extends Omit<ChickenDto, 'createdAt' | 'media' | 'owner'> {
  createdAt: Date;
  media: MediaRow[];
  ownerId: string;
  ownerDisplayName: string;
  ownerAvatarMediaId: string | null;
}

export function toChickenDto(row: ChickenRow): ChickenDto {
  return {
    id: row.id,
    name: row.name,
    breed: row.breed,
    breedOther: row.breedOther,
    sex: row.sex,
    color: row.color,
    hatchDate: row.hatchDate,
    weightKg: row.weightKg,
    description: row.description,
    province: row.province,
    bandNumber: row.bandNumber,
    bloodline: row.bloodline,
    isOpenForBreeding: row.isOpenForBreeding,
    flockStatus: row.flockStatus,
    status: row.status,
    isPublished: row.isPublished,
    likeCount: row.likeCount,
    createdAt: row.createdAt.toISOString(),
    isLiked: row.isLiked,
    isFavorite: row.isFavorite,
    media: row.media.map((media) => toMediaDto(media, 'chicken')),
    owner: toUserSummaryDto({
      id: row.ownerId,
      displayName: row.ownerDisplayName,
      province: row.province,
      avatarMediaId: row.ownerAvatarMediaId,
    }),
  };
}

export function toChickenPage(rows: ChickenRow[]): Page<ChickenDto> {
  return buildPage(rows, toChickenDto, (row) => [row.createdAt, row.id]);
}

export interface ChickenSummaryRow extends Omit<ChickenSummaryDto, 'cover'> {
  cover: MediaRow;
}

export function toChickenSummaryDto(row: ChickenSummaryRow): ChickenSummaryDto {
  return { id: row.id, name: row.name, sex: row.sex, cover: toMediaDto(row.cover, 'chicken') };
}
