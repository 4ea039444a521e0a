import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Match } from './match.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([Match])] })
export class MatchesModule {}
