import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { MatchEvents } from './match-events.service.js';
import { Match } from './match.entity.js';

@Module({
  imports: [TypeOrmModule.forFeature([Match])],
  providers: [MatchEvents],
  exports: [MatchEvents],
})
export class MatchesModule {}
