import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../common/field.schemas.js';
import { LIMITS } from '../common/limits.js';
import { createCursorSchema, createPageSchema } from '../common/pagination.js';
import { errorResponseSchema } from '../errors/api-error.js';
import { mediaSchema } from '../media/media.schemas.js';
import { viewingSchema } from '../viewings/viewings.schemas.js';
import { MESSAGE_KINDS } from './message.entity.js';

export const messageSchema = z
  .object({
    id: idSchema,
    matchId: idSchema,
    sequence: z.int(),
    senderId: idSchema,
    clientId: idSchema,
    kind: z.enum(MESSAGE_KINDS),
    body: z.string().nullable(),
    image: mediaSchema.nullable(),
    viewing: viewingSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Message' });
export type MessageDto = z.infer<typeof messageSchema>;

export const messagePageSchema = createPageSchema('MessagePage', messageSchema);

const MAX_SEQUENCE = 2 ** 31 - 1;
const sequenceSchema = z.coerce.number().int().min(0).max(MAX_SEQUENCE);

export type SequenceCursor = [order: 'ASC' | 'DESC', sequence: number];

export const messagesQuerySchema = z.object({
  cursor: createCursorSchema<SequenceCursor>(z.tuple([z.enum(['ASC', 'DESC']), sequenceSchema])).describe(
    'Continues a list in its order, and overrides afterSequence and beforeSequence',
  ),
  afterSequence: sequenceSchema.optional().describe('Selects the later messages, oldest first'),
  beforeSequence: sequenceSchema
    .optional()
    .describe('Selects the earlier messages, newest first. Ignored with afterSequence'),
});
export type MessagesQuery = z.infer<typeof messagesQuerySchema>;

export const chatEventSchema = z.object({ matchId: idSchema }).meta({ id: 'ChatEvent' });
export type ChatEvent = z.infer<typeof chatEventSchema>;

const messageTargetSchema = z.object({ matchId: idSchema, clientId: idSchema });

export const sendMessageRequestSchema = z
  .discriminatedUnion('kind', [
    messageTargetSchema.extend({
      kind: z.literal('text'),
      body: createTextSchema(1, LIMITS.messageMaxLength),
    }),
    messageTargetSchema.extend({ kind: z.literal('image'), mediaId: idSchema }),
  ])
  .meta({ id: 'SendMessageRequest' });
export type SendMessageRequest = z.infer<typeof sendMessageRequestSchema>;

export const sendMessageResultSchema = z
  .union([z.object({ message: messageSchema }), z.object({ error: errorResponseSchema })])
  .meta({ id: 'SendMessageResult', description: 'The argument of the callback of message:send' });
export type SendMessageResultDto = z.infer<typeof sendMessageResultSchema>;

export const receiptRequestSchema = z
  .object({ matchId: idSchema, messageId: idSchema })
  .meta({ id: 'ReceiptRequest', description: 'Covers every message up to messageId' });
export type ReceiptRequest = z.infer<typeof receiptRequestSchema>;

export const receiptEventSchema = receiptRequestSchema
  .extend({ sequence: z.int() })
  .meta({ id: 'ReceiptEvent' });

export const eventResultSchema = z
  .object({ error: errorResponseSchema.optional() })
  .meta({ id: 'EventResult', description: 'The argument of the callback of every event but message:send' });
export type EventResultDto = z.infer<typeof eventResultSchema>;
