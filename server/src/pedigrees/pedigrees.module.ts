import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { Ancestor } from './ancestor.entity.js';
import { AncestorsController } from './ancestors.controller.js';
import { AncestorsService } from './ancestors.service.js';
import { ParentLink } from './parent-link.entity.js';
import { ParentRequestsController } from './parent-requests.controller.js';
import { ParentRequestsService } from './parent-requests.service.js';
import { ParentRequestsWorker } from './parent-requests.worker.js';
import { ParentsService } from './parents.service.js';
import { PedigreesController } from './pedigrees.controller.js';
import { PedigreesService } from './pedigrees.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Ancestor, ParentLink]), NotificationsModule],
  controllers: [PedigreesController, AncestorsController, ParentRequestsController],
  providers: [
    PedigreesService,
    ParentsService,
    AncestorsService,
    ParentRequestsService,
    ParentRequestsWorker,
  ],
})
export class PedigreesModule {}
