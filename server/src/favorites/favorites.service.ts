import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { type ChickenRow, toChickenDto } from '../chickens/chickens.mappers.js';
import { getChickenById, selectReadableChickens } from '../chickens/chickens.queries.js';
import { buildPage, type Page, type PageQuery, paginateNewestFirst } from '../common/pagination.js';
import { Favorite } from './favorite.entity.js';
import type { FavoriteDto } from './favorites.schemas.js';

@Injectable()
export class FavoritesService {
  constructor(private readonly manager: EntityManager) {}

  async listFavorites(userId: string, { cursor }: PageQuery): Promise<Page<FavoriteDto>> {
    const favorites = await paginateNewestFirst(
      this.manager.createQueryBuilder(Favorite, 'favorite').where({ userId }),
      ['favorite.createdAt', 'favorite.chickenId'],
      cursor,
    ).getMany();
    const chickenRows = await selectReadableChickens(this.manager, userId)
      .andWhere('chicken.id = ANY(:chickenIds)', { chickenIds: favorites.map(({ chickenId }) => chickenId) })
      .getRawMany<ChickenRow>();
    const chickensById = new Map(chickenRows.map((row) => [row.id, toChickenDto(row)]));
    return buildPage(
      favorites,
      ({ chickenId }) => ({ chickenId, chicken: chickensById.get(chickenId) ?? null }),
      ({ createdAt, chickenId }) => [createdAt, chickenId],
    );
  }

  async addFavorite(userId: string, chickenId: string): Promise<void> {
    const chicken = await getChickenById(selectReadableChickens(this.manager, userId), chickenId);
    await this.manager
      .createQueryBuilder()
      .insert()
      .into(Favorite)
      .values({ userId, chickenId: chicken.id })
      .orIgnore()
      .execute();
  }

  async removeFavorite(userId: string, chickenId: string): Promise<void> {
    await this.manager.delete(Favorite, { userId, chickenId });
  }
}
