import { z } from 'zod';
import { userSummarySchema } from '../users/users.schemas.js';

export const blockedUserPageSchema = z
  .object({
    items: z.array(userSummarySchema).describe('The most recently blocked user first'),
    nextCursor: z.string().nullable(),
    totalCount: z.int(),
  })
  .meta({ id: 'BlockedUserPage' });
export type BlockedUserPageDto = z.infer<typeof blockedUserPageSchema>;
