import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ChickenEditingService } from './chicken-editing.service.js';
import { Chicken } from './chicken.entity.js';
import { ChickensController } from './chickens.controller.js';
import { ChickensService } from './chickens.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Chicken])],
  controllers: [ChickensController],
  providers: [ChickensService, ChickenEditingService],
})
export class ChickensModule {}
