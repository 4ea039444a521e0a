import { z } from 'zod';
import { chickenSummarySchema } from '../chickens/chickens.schemas.js';
import { createOptionalTextSchema, createTextSchema, dateSchema, idSchema } from '../common/field.schemas.js';
import { LIMITS } from '../common/limits.js';
import { convertThaiDigits } from '../common/thai-text.js';
import { pedigreeNodeSchema } from '../pedigrees/pedigrees.schemas.js';

const bandNumberSchema = createTextSchema(1, LIMITS.bandNumberMaxLength).overwrite(convertThaiDigits);

export const chickSchema = z
  .object({
    id: idSchema,
    bandNumber: z.string(),
    note: z.string().nullable(),
    chicken: chickenSummarySchema.nullable().describe('The profile that was created from this chick'),
  })
  .meta({ id: 'Chick' });
export type ChickDto = z.infer<typeof chickSchema>;

export const addChicksRequestSchema = z
  .object({
    clientId: idSchema.describe('A repeated request updates the set of chicks that the first one added'),
    bandNumbers: z
      .array(bandNumberSchema)
      .min(1)
      .max(LIMITS.eggsPerClutch)
      .refine((values) => new Set(values).size === values.length, 'Expected distinct band numbers'),
  })
  .meta({ id: 'AddChicksRequest' });
export type AddChicksRequest = z.infer<typeof addChicksRequestSchema>;

export const updateChickRequestSchema = z
  .object({ bandNumber: bandNumberSchema.optional(), note: createOptionalTextSchema(LIMITS.noteMaxLength) })
  .meta({ id: 'UpdateChickRequest', description: 'An omitted field keeps its value; null clears it' });
export type UpdateChickRequest = z.infer<typeof updateChickRequestSchema>;

export const chickPrefillSchema = z
  .object({
    breed: z.string().nullable().describe('"mixed" if the parents differ; null if neither has a profile'),
    breedOther: z.string().nullable(),
    bandNumber: z.string(),
    hatchDate: dateSchema,
    sire: pedigreeNodeSchema.nullable().describe('null if the parent can no longer be linked'),
    dam: pedigreeNodeSchema.nullable(),
  })
  .meta({ id: 'ChickPrefill', description: "The editor's initial values for a chick's profile" });
export type ChickPrefillDto = z.infer<typeof chickPrefillSchema>;

export const linkChickRequestSchema = z.object({ chickenId: idSchema }).meta({ id: 'LinkChickRequest' });
export type LinkChickRequest = z.infer<typeof linkChickRequestSchema>;
