import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Swipe } from './swipe.entity.js';
import { SwipesController } from './swipes.controller.js';
import { SwipesService } from './swipes.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Swipe])],
  controllers: [SwipesController],
  providers: [SwipesService],
})
export class SwipesModule {}
