import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from '../common/field.schemas.js';
import { createPageSchema } from '../common/pagination.js';
import { mediaSchema } from '../media/media.schemas.js';
import { userSummarySchema } from '../users/users.schemas.js';
import { CHICKEN_STATUSES, FLOCK_STATUSES, SEXES } from './chicken.entity.js';

export const sexSchema = z.enum(SEXES).meta({ id: 'Sex' });
export const flockStatusSchema = z.enum(FLOCK_STATUSES).meta({ id: 'FlockStatus' });

export const chickenSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    breed: z.string(),
    breedOther: z.string().nullable(),
    sex: sexSchema,
    color: z.string(),
    hatchDate: dateSchema,
    weightKg: z.number(),
    description: z.string().nullable(),
    province: z.string(),
    bandNumber: z.string().nullable(),
    bloodline: z.string().nullable(),
    isOpenForBreeding: z.boolean(),
    flockStatus: flockStatusSchema,
    status: z.enum(CHICKEN_STATUSES),
    isPublished: z.boolean(),
    likeCount: z.int(),
    createdAt: timestampSchema,
    isLiked: z.boolean().describe('Whether the caller liked it'),
    isFavorite: z.boolean().describe("Whether it is in the caller's favorites"),
    media: z.array(mediaSchema).describe('The first item is the cover photo'),
    owner: userSummarySchema,
  })
  .meta({ id: 'Chicken' });
export type ChickenDto = z.infer<typeof chickenSchema>;

export const chickenPageSchema = createPageSchema('ChickenPage', chickenSchema);

export const ownChickenPageSchema = z
  .object({
    items: z.array(chickenSchema),
    nextCursor: z.string().nullable(),
    totalCount: z.int().describe("The number of the caller's chickens, whatever the filters"),
    totalLikeCount: z.int().describe("The likes of all the caller's chickens, whatever the filters"),
  })
  .meta({ id: 'OwnChickenPage' });
export type OwnChickenPageDto = z.infer<typeof ownChickenPageSchema>;

export const chickenSummarySchema = z
  .object({ id: idSchema, name: z.string(), sex: sexSchema, cover: mediaSchema })
  .meta({ id: 'ChickenSummary' });
export type ChickenSummaryDto = z.infer<typeof chickenSummarySchema>;
