import type { RegisterDeviceTokenRequest, ReminderPage } from '@/types/api';
import { httpClient } from './http-client';

export function registerDeviceToken(request: RegisterDeviceTokenRequest): Promise<void> {
  return httpClient.put('/device-tokens', request);
}

/** The first page holds as many reminders as iOS can schedule. */
export function getReminders(): Promise<ReminderPage> {
  return httpClient.get('/reminders');
}
