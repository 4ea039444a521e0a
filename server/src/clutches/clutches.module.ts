import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ChickProfilesService } from './chick-profiles.service.js';
import { Chick } from './chick.entity.js';
import { ChicksController } from './chicks.controller.js';
import { ChicksService } from './chicks.service.js';
import { Clutch } from './clutch.entity.js';
import { ClutchesController } from './clutches.controller.js';
import { ClutchesService } from './clutches.service.js';
import { ClutchesWorker } from './clutches.worker.js';
import { PairingsService } from './pairings.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Clutch, Chick]), NotificationsModule],
  controllers: [ClutchesController, ChicksController],
  providers: [ClutchesService, PairingsService, ChicksService, ChickProfilesService, ClutchesWorker],
})
export class ClutchesModule {}
