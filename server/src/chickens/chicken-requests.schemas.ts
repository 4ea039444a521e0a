import { z } from 'zod';
import { breedCodeSchema } from '../catalog/catalog.schemas.js';
import { createOptionalTextSchema, createTextSchema, dateSchema, idSchema } from '../common/field.schemas.js';
import { LIMITS } from '../common/limits.js';
import { pageQuerySchema } from '../common/pagination.js';
import { convertThaiDigits } from '../common/thai-text.js';
import { flockStatusSchema, sexSchema } from './chickens.schemas.js';
import { nameOrBandNumberQuerySchema } from './name-or-band-number-search.js';

export const chickenFieldsSchema = z.object({
  name: createTextSchema(1, LIMITS.chickenNameMaxLength),
  breed: breedCodeSchema,
  breedOther: createOptionalTextSchema(LIMITS.breedOtherMaxLength).describe('Required when breed is "other"'),
  sex: sexSchema,
  color: createTextSchema(1, LIMITS.colorMaxLength),
  hatchDate: dateSchema,
  weightKg: z.number().min(LIMITS.weightMinKg).max(LIMITS.weightMaxKg),
  description: createOptionalTextSchema(LIMITS.descriptionMaxLength),
  bandNumber: createOptionalTextSchema(LIMITS.bandNumberMaxLength).overwrite(
    (text) => text && convertThaiDigits(text),
  ),
  bloodline: createOptionalTextSchema(LIMITS.bloodlineMaxLength),
  isOpenForBreeding: z.boolean().optional(),
  isPublished: z.boolean().optional().describe('"Show to others"; a new chicken is published by default'),
  flockStatus: flockStatusSchema.optional(),
  mediaIds: z
    .array(idSchema)
    .max(LIMITS.photosPerChicken + LIMITS.videosPerChicken)
    .refine((ids) => new Set(ids).size === ids.length, 'Expected distinct ids')
    .describe('All photos and videos in order. The first photo becomes the cover and moves to the front'),
});

export const createChickenRequestSchema = chickenFieldsSchema
  .extend({
    clientId: idSchema.describe('A repeated request updates the chicken that the first one created'),
  })
  .meta({ id: 'CreateChickenRequest' });
export type CreateChickenRequest = z.infer<typeof createChickenRequestSchema>;

export const updateChickenRequestSchema = chickenFieldsSchema
  .partial()
  .meta({ id: 'UpdateChickenRequest', description: 'An omitted field keeps its value; null clears it' });
export type UpdateChickenRequest = z.infer<typeof updateChickenRequestSchema>;

export const ownChickensQuerySchema = pageQuerySchema.extend({
  query: nameOrBandNumberQuerySchema,
  sex: sexSchema.optional(),
});
export type OwnChickensQuery = z.infer<typeof ownChickensQuerySchema>;
