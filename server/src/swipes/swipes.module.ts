import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Swipe } from './swipe.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([Swipe])] })
export class SwipesModule {}
