import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Chick } from './chick.entity.js';
import { Clutch } from './clutch.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([Clutch, Chick])] })
export class ClutchesModule {}
