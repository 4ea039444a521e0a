import { z } from 'zod';
import { chickenSummarySchema } from '../chickens/chickens.schemas.js';
import { timestampSchema } from '../common/field.schemas.js';
import { userSummarySchema } from '../users/users.schemas.js';

export const PREVIEW_CHICKEN_COUNT = 4;

const receivedLikeSchema = z
  .object({
    user: userSummarySchema,
    likedAt: timestampSchema,
    likedChicken: chickenSummarySchema.describe("The caller's chicken that the user liked last"),
    chickens: z
      .array(chickenSummarySchema)
      .max(PREVIEW_CHICKEN_COUNT)
      .describe("The user's newest visible chickens"),
    chickenCount: z.int().describe("The number of the user's visible chickens"),
  })
  .meta({ id: 'ReceivedLike' });
export type ReceivedLikeDto = z.infer<typeof receivedLikeSchema>;

export const receivedLikePageSchema = z
  .object({
    items: z.array(receivedLikeSchema),
    nextCursor: z.string().nullable(),
    totalCount: z.int().describe('The number of users on all pages'),
  })
  .meta({ id: 'ReceivedLikePage' });
export type ReceivedLikePageDto = z.infer<typeof receivedLikePageSchema>;
