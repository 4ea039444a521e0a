import { Body, Controller, Get, Put, Query } from '@nestjs/common';
import { type Caller, CurrentCaller, CurrentUserId } from '../auth/caller.js';
import type { Page, PageQuery } from '../common/pagination.js';
import { Responds, RespondsNoContent } from '../common/route.decorators.js';
import { DeviceTokensService } from './device-tokens.service.js';
import {
  type RegisterDeviceTokenRequest,
  registerDeviceTokenRequestSchema,
  type ReminderDto,
  reminderPageQuerySchema,
  reminderPageSchema,
} from './notifications.schemas.js';
import { RemindersService } from './reminders.service.js';

@Controller()
export class NotificationsController {
  constructor(
    private readonly deviceTokens: DeviceTokensService,
    private readonly reminders: RemindersService,
  ) {}

  @Put('device-tokens')
  @RespondsNoContent()
  registerDeviceToken(
    @CurrentCaller() caller: Caller,
    @Body({ schema: registerDeviceTokenRequestSchema }) request: RegisterDeviceTokenRequest,
  ): Promise<void> {
    return this.deviceTokens.registerDeviceToken(caller.sessionId, request);
  }

  @Get('reminders')
  @Responds(reminderPageSchema)
  listReminders(
    @CurrentUserId() userId: string,
    @Query({ schema: reminderPageQuerySchema }) query: PageQuery,
  ): Promise<Page<ReminderDto>> {
    return this.reminders.listReminders(userId, query);
  }
}
