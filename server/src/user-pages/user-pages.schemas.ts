import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/field.schemas.js';
import { userSummarySchema } from '../users/users.schemas.js';

export const userDetailSchema = z
  .object({
    ...userSummarySchema.shape,
    bio: z.string().nullable(),
    createdAt: timestampSchema,
    chickenCount: z.int().describe('The number of visible chickens'),
    matchId: idSchema.nullable().describe("The caller's active match with this user"),
  })
  .meta({ id: 'UserDetail' });
export type UserDetailDto = z.infer<typeof userDetailSchema>;
