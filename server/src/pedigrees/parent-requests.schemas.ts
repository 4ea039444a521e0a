import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/field.schemas.js';
import { pageQuerySchema } from '../common/pagination.js';
import { userSummarySchema } from '../users/users.schemas.js';
import { PARENT_LINK_STATUSES, PARENT_ROLES } from './parent-link.entity.js';
import { pedigreeNodeSchema } from './pedigrees.schemas.js';

const statusSchema = z.enum(PARENT_LINK_STATUSES).meta({ id: 'ParentRequestStatus' });

const parentRequestSchema = z
  .object({
    id: idSchema,
    status: statusSchema,
    role: z.enum(PARENT_ROLES).meta({ id: 'ParentRole' }),
    parent: pedigreeNodeSchema,
    child: pedigreeNodeSchema,
    requester: userSummarySchema.nullable().describe("The child's owner; null if not visible to the caller"),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ParentRequest', description: "Another user's link to one of the caller's chickens" });
export type ParentRequestDto = z.infer<typeof parentRequestSchema>;

export const parentRequestPageSchema = z
  .object({
    items: z.array(parentRequestSchema),
    nextCursor: z.string().nullable(),
    pendingCount: z.int().describe('The pending requests on all pages'),
  })
  .meta({ id: 'ParentRequestPage' });
export type ParentRequestPageDto = z.infer<typeof parentRequestPageSchema>;

export const parentRequestsQuerySchema = pageQuerySchema.extend({ status: statusSchema.optional() });
export type ParentRequestsQuery = z.infer<typeof parentRequestsQuerySchema>;
