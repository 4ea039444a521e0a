import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { type Page, paginateNewestFirst, type TimeCursor } from '../common/pagination.js';
import { buildChickenReadableCondition, buildChickenVisibleCondition } from '../common/visibility.js';
import { buildSelection } from '../database/build-selection.js';
import { NotFoundError } from '../errors/api-error.js';
import { buildMediaJson } from '../media/media.queries.js';
import { User } from '../users/user.entity.js';
import { Chicken } from './chicken.entity.js';
import { type ChickenRow, toChickenDto, toChickenPage } from './chickens.mappers.js';
import type { ChickenDto } from './chickens.schemas.js';

/** A query with the aliases `chicken` and `owner` and the parameter `viewerId`. Its raw rows are `ChickenRow`. */
export type ChickenQuery = SelectQueryBuilder<Chicken>;

export const CHICKEN_ROW_COLUMNS: Record<keyof ChickenRow, string> = {
  id: 'chicken.id',
  name: 'chicken.name',
  breed: 'chicken.breed',
  breedOther: 'chicken.breed_other',
  sex: 'chicken.sex',
  color: 'chicken.color',
  // pg would parse a date as midnight in the process time zone.
  hatchDate: `to_char(chicken.hatch_date, 'YYYY-MM-DD')`,
  weightKg: 'chicken.weight_kg::float8',
  description: 'chicken.description',
  province: 'chicken.province',
  bandNumber: 'chicken.band_number',
  bloodline: 'chicken.bloodline',
  isOpenForBreeding: 'chicken.is_open_for_breeding',
  flockStatus: 'chicken.flock_status',
  status: 'chicken.status',
  isPublished: 'chicken.is_published',
  likeCount: 'chicken.like_count',
  createdAt: 'chicken.created_at',
  isLiked: `EXISTS (SELECT 1 FROM swipes WHERE user_id = :viewerId AND chicken_id = chicken.id AND action = 'like')`,
  isFavorite: 'EXISTS (SELECT 1 FROM favorites WHERE user_id = :viewerId AND chicken_id = chicken.id)',
  media: `(SELECT coalesce(json_agg(${buildMediaJson('media')} ORDER BY media.position), '[]')
    FROM media WHERE media.chicken_id = chicken.id)`,
  ownerId: 'chicken.owner_id',
  ownerDisplayName: 'owner.display_name',
  ownerAvatarMediaId: 'owner.avatar_media_id',
};

const CHICKEN_ROW_SELECTION = buildSelection(CHICKEN_ROW_COLUMNS);

function selectChickens(manager: EntityManager, viewerId: string, condition: string): ChickenQuery {
  return manager
    .createQueryBuilder(Chicken, 'chicken')
    .innerJoin(User, 'owner', 'owner.id = chicken.ownerId')
    .select(CHICKEN_ROW_SELECTION)
    .where(condition, { viewerId });
}

/** Narrow the result with `andWhere`: `where` would replace the visibility rule. */
export function selectVisibleChickens(manager: EntityManager, viewerId: string): ChickenQuery {
  return selectChickens(manager, viewerId, buildChickenVisibleCondition('chicken', 'owner'));
}

/** Like `selectVisibleChickens`, with the viewer's own drafts and hidden chickens. */
export function selectReadableChickens(manager: EntityManager, viewerId: string): ChickenQuery {
  return selectChickens(manager, viewerId, buildChickenReadableCondition('chicken', 'owner'));
}

/** Throws `not_found` unless `query` selects the chicken. */
export async function getChickenById(query: ChickenQuery, chickenId: string): Promise<ChickenDto> {
  const row = await query.andWhere('chicken.id = :chickenId', { chickenId }).getRawOne<ChickenRow>();
  if (!row) throw new NotFoundError('Chicken', chickenId);
  return toChickenDto(row);
}

export async function getChickenPage(
  query: ChickenQuery,
  cursor: TimeCursor | undefined,
): Promise<Page<ChickenDto>> {
  const rows = await paginateNewestFirst(
    query,
    ['chicken.createdAt', 'chicken.id'],
    cursor,
  ).getRawMany<ChickenRow>();
  return toChickenPage(rows);
}

/** Returns a SQL expression for the `ChickenSummaryRow` of `chickenId`; NULL if the viewer cannot read it. */
export function buildChickenSummaryJson(chickenId: string, viewerId = ':viewerId'): string {
  return `(SELECT json_build_object('id', summarized.id, 'name', summarized.name, 'sex', summarized.sex,
      'cover', ${buildMediaJson('cover')})
    FROM chickens summarized
    JOIN users summarized_owner ON summarized_owner.id = summarized.owner_id
    JOIN media cover ON cover.chicken_id = summarized.id AND cover.position = 0
    WHERE summarized.id = ${chickenId}
      AND ${buildChickenReadableCondition('summarized', 'summarized_owner', viewerId)})`;
}
