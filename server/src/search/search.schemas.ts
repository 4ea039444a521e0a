import { z } from 'zod';
import { createTextSchema } from '../common/field.schemas.js';
import { LIMITS } from '../common/limits.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { convertThaiDigits } from '../common/thai-text.js';
import { discoverQuerySchema } from '../discover/discover.schemas.js';
import { mediaSchema } from '../media/media.schemas.js';
import { userDetailSchema } from '../user-pages/user-pages.schemas.js';

const MAX_AGE_MONTHS = 1200;

const searchTextSchema = createTextSchema(0, LIMITS.searchQueryMaxLength)
  .optional()
  .describe('Words separated by spaces; each must match');

const ageMonthsSchema = z
  .preprocess(
    (value) => (typeof value === 'string' && value.trim() ? Number(convertThaiDigits(value)) : value),
    z.int().min(0).max(MAX_AGE_MONTHS),
  )
  .optional()
  .describe('Completed months of age in Bangkok time, inclusive');

export const chickenSearchQuerySchema = discoverQuerySchema
  .extend({ query: searchTextSchema, minAgeMonths: ageMonthsSchema, maxAgeMonths: ageMonthsSchema })
  .refine(({ minAgeMonths = 0, maxAgeMonths = Infinity }) => minAgeMonths <= maxAgeMonths, {
    path: ['maxAgeMonths'],
    message: 'Expected at least minAgeMonths',
  });
export type ChickenSearchQuery = z.infer<typeof chickenSearchQuerySchema>;

export const userSearchQuerySchema = pageQuerySchema.extend({ query: searchTextSchema });
export type UserSearchQuery = z.infer<typeof userSearchQuerySchema>;

export const userDetailPageSchema = createPageSchema('UserDetailPage', userDetailSchema);

const breedSummarySchema = z
  .object({
    breed: z.string().describe('A code from breeds of GET /config'),
    chickenCount: z.int(),
    cover: mediaSchema,
  })
  .meta({ id: 'BreedSummary' });
export type BreedSummaryDto = z.infer<typeof breedSummarySchema>;

export const breedSummaryPageSchema = createPageSchema('BreedSummaryPage', breedSummarySchema);
