import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { HealthRecord } from './health-record.entity.js';
import { HealthRecordsController } from './health-records.controller.js';
import { HealthRecordsService } from './health-records.service.js';
import { HealthRecordsWorker } from './health-records.worker.js';

@Module({
  imports: [TypeOrmModule.forFeature([HealthRecord]), NotificationsModule],
  controllers: [HealthRecordsController],
  providers: [HealthRecordsService, HealthRecordsWorker],
})
export class HealthRecordsModule {}
