import { z } from 'zod';
import { matchSchema } from '../matches/matches.schemas.js';
import {
  chatEventSchema,
  messageSchema,
  receiptEventSchema,
  receiptRequestSchema,
  sendMessageRequestSchema,
} from '../messages/messages.schemas.js';
import { viewingSchema } from '../viewings/viewings.schemas.js';

export const serverEventsSchema = z
  .object({
    'match:new': matchSchema,
    'match:update': matchSchema,
    'message:new': messageSchema,
    'message:ack': receiptEventSchema,
    'message:read': receiptEventSchema,
    'viewing:update': viewingSchema,
    'chat:typing': chatEventSchema,
  })
  .meta({ id: 'ServerEvents', description: 'The payload of each Socket.IO event that the server emits' });
export type ServerEvents = z.infer<typeof serverEventsSchema>;

export const clientEventsSchema = z
  .object({
    'message:send': sendMessageRequestSchema,
    'message:delivered': receiptRequestSchema,
    'message:read': receiptRequestSchema,
    'chat:join': chatEventSchema,
    'chat:leave': chatEventSchema,
    'chat:typing': chatEventSchema,
  })
  .meta({ id: 'ClientEvents', description: 'The payload of each Socket.IO event that the app emits' });
