import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DeviceToken } from './device-token.entity.js';
import { DeviceTokensService } from './device-tokens.service.js';
import { NotificationsController } from './notifications.controller.js';
import { NotificationsWorker } from './notifications.worker.js';
import { PushService } from './push.service.js';
import { RemindersService } from './reminders.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([DeviceToken])],
  controllers: [NotificationsController],
  providers: [DeviceTokensService, NotificationsWorker, PushService, RemindersService],
  exports: [PushService, RemindersService],
})
export class NotificationsModule {}
