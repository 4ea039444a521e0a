import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { MatchesModule } from '../matches/matches.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ViewingProposalsService } from './viewing-proposals.service.js';
import { Viewing } from './viewing.entity.js';
import { ViewingsController } from './viewings.controller.js';
import { ViewingsService } from './viewings.service.js';
import { ViewingsWorker } from './viewings.worker.js';

@Module({
  imports: [TypeOrmModule.forFeature([Viewing]), MatchesModule, NotificationsModule],
  controllers: [ViewingsController],
  providers: [ViewingProposalsService, ViewingsService, ViewingsWorker],
})
export class ViewingsModule {}
