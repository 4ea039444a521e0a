import { Controller, Delete, Get, Put, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/caller.js';
import { type Page, type PageQuery, pageQuerySchema } from '../common/pagination.js';
import { IdParam, Responds, RespondsNoContent } from '../common/route.decorators.js';
import { type FavoriteDto, favoritePageSchema } from './favorites.schemas.js';
import { FavoritesService } from './favorites.service.js';

@Controller('favorites')
export class FavoritesController {
  constructor(private readonly favorites: FavoritesService) {}

  @Get()
  @Responds(favoritePageSchema)
  listFavorites(
    @CurrentUserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<FavoriteDto>> {
    return this.favorites.listFavorites(userId, query);
  }

  @Put(':chickenId')
  @RespondsNoContent()
  addFavorite(@CurrentUserId() userId: string, @IdParam('chickenId') chickenId: string): Promise<void> {
    return this.favorites.addFavorite(userId, chickenId);
  }

  @Delete(':chickenId')
  @RespondsNoContent()
  removeFavorite(@CurrentUserId() userId: string, @IdParam('chickenId') chickenId: string): Promise<void> {
    return this.favorites.removeFavorite(userId, chickenId);
  }
}
