import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Chicken } from './chicken.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([Chicken])] })
export class ChickensModule {}
