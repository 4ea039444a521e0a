import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Favorite } from './favorite.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([Favorite])] })
export class FavoritesModule {}
