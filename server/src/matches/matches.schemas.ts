import { z } from 'zod';
import { chickenSummarySchema } from '../chickens/chickens.schemas.js';
import { idSchema, timestampSchema } from '../common/field.schemas.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { messageSchema } from '../messages/messages.schemas.js';
import { userSummarySchema } from '../users/users.schemas.js';
import { viewingSchema } from '../viewings/viewings.schemas.js';

export const matchSchema = z
  .object({
    id: idSchema,
    otherUser: userSummarySchema.nullable().describe('null once that user has deleted the account'),
    myChicken: chickenSummarySchema.nullable().describe('null once it is deleted'),
    otherChicken: chickenSummarySchema.nullable().describe('null while it is not visible'),
    isReadOnly: z.boolean().describe('True after an unmatch, a block, a suspension or a deletion alike'),
    isBlockedByMe: z.boolean(),
    lastMessage: messageSchema.nullable(),
    lastSequence: z.int(),
    unreadCount: z.int(),
    otherDeliveredSequence: z.int().describe('The other user has received the messages up to this sequence'),
    otherReadSequence: z.int().describe('The other user has read the messages up to this sequence'),
    nextViewing: viewingSchema
      .nullable()
      .describe('The earliest future viewing that is proposed or accepted'),
    createdAt: timestampSchema,
    lastMessageAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Match', description: 'A match as one of its two members sees it' });
export type MatchDto = z.infer<typeof matchSchema>;

export const matchPageSchema = createPageSchema('MatchPage', matchSchema);

export const matchesQuerySchema = pageQuerySchema.extend({
  kind: z
    .enum(['new', 'conversation'])
    .optional()
    .describe('"new" selects the open matches without messages, "conversation" the rest'),
});
export type MatchesQuery = z.infer<typeof matchesQuerySchema>;

export const matchSummarySchema = z
  .object({ unreadCount: z.int().describe("The number of unread messages in all of the caller's matches") })
  .meta({ id: 'MatchSummary' });
export type MatchSummaryDto = z.infer<typeof matchSummarySchema>;
