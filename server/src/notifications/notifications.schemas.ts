import { z } from 'zod';
import { createTextSchema, timestampSchema } from '../common/field.schemas.js';
import { createCursorSchema, createPageSchema, type TimeCursor } from '../common/pagination.js';
import { NOTIFICATION_CHANNELS, PUSH_PLATFORMS } from '../senders/senders.js';

const DEVICE_TOKEN_MAX_LENGTH = 1024;
const REMINDER_ID_MAX_LENGTH = 200;

export const registerDeviceTokenRequestSchema = z
  .object({
    token: z
      .string()
      .max(DEVICE_TOKEN_MAX_LENGTH)
      .regex(/^[!-~]+$/, 'Expected printable ASCII characters without spaces')
      .describe('The native APNs or FCM token'),
    platform: z.enum(PUSH_PLATFORMS),
  })
  .meta({ id: 'RegisterDeviceTokenRequest' });
export type RegisterDeviceTokenRequest = z.infer<typeof registerDeviceTokenRequestSchema>;

const reminderSchema = z
  .object({
    id: z.string().describe('Stable across requests, so it can identify a local notification'),
    remindAt: timestampSchema,
    channel: z.enum(NOTIFICATION_CHANNELS).meta({ id: 'NotificationChannel' }),
    title: z.string(),
    body: z.string(),
    path: z.string().describe('The app route that a tap opens'),
  })
  .meta({ id: 'Reminder' });
export type ReminderDto = z.infer<typeof reminderSchema>;

export const reminderPageSchema = createPageSchema('ReminderPage', reminderSchema);

export const reminderPageQuerySchema = z.object({
  cursor: createCursorSchema<TimeCursor>(
    z.tuple([timestampSchema.endsWith('Z'), createTextSchema(1, REMINDER_ID_MAX_LENGTH)]),
  ),
});
