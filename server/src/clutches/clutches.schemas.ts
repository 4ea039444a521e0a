import { z } from 'zod';
import { createOptionalTextSchema, dateSchema, idSchema } from '../common/field.schemas.js';
import { LIMITS } from '../common/limits.js';
import { createPageSchema } from '../common/pagination.js';
import { pedigreeNodeSchema } from '../pedigrees/pedigrees.schemas.js';
import { chickSchema } from './chicks.schemas.js';

const hatchRateSchema = z.number().min(0).max(1).describe('Hatched divided by eggs set');

const clutchSchema = z
  .object({
    id: idSchema,
    sire: pedigreeNodeSchema,
    dam: pedigreeNodeSchema,
    setDate: dateSchema,
    expectedHatchDate: dateSchema,
    hatchDate: dateSchema.nullable().describe('The actual hatch date, if recorded'),
    eggCount: z.int(),
    fertileCount: z.int().nullable(),
    hatchedCount: z.int().nullable().describe('null while the clutch is incubating'),
    hatchRate: hatchRateSchema.nullable(),
    note: z.string().nullable(),
  })
  .meta({ id: 'Clutch' });
export type ClutchDto = z.infer<typeof clutchSchema>;

export const clutchPageSchema = createPageSchema('ClutchPage', clutchSchema);

export const clutchDetailSchema = clutchSchema
  .extend({ chicks: z.array(chickSchema).max(LIMITS.eggsPerClutch).describe('Sorted by band number') })
  .meta({ id: 'ClutchDetail' });
export type ClutchDetailDto = z.infer<typeof clutchDetailSchema>;

const countSchema = z.int().min(0).max(LIMITS.eggsPerClutch);

const clutchFieldsSchema = z.object({
  sireId: idSchema.describe('The id of a parent candidate'),
  damId: idSchema,
  setDate: dateSchema,
  eggCount: countSchema.min(1),
  fertileCount: countSchema.nullish(),
  hatchedCount: countSchema.nullish(),
  hatchDate: dateSchema.nullish(),
  note: createOptionalTextSchema(LIMITS.noteMaxLength),
});
export type ClutchFields = z.infer<typeof clutchFieldsSchema>;

export const createClutchRequestSchema = clutchFieldsSchema
  .extend({ clientId: idSchema.describe('A repeated request updates the clutch that the first one created') })
  .meta({ id: 'CreateClutchRequest' });
export type CreateClutchRequest = z.infer<typeof createClutchRequestSchema>;

export const updateClutchRequestSchema = clutchFieldsSchema
  .partial()
  .meta({ id: 'UpdateClutchRequest', description: 'An omitted field keeps its value; null clears it' });
export type UpdateClutchRequest = z.infer<typeof updateClutchRequestSchema>;

const pairingSchema = z
  .object({
    sire: pedigreeNodeSchema,
    dam: pedigreeNodeSchema,
    lastClutchId: idSchema,
    lastSetDate: dateSchema,
    clutchCount: z.int(),
    eggCount: z.int(),
    hatchedCount: z.int(),
    hatchRate: hatchRateSchema,
  })
  .meta({
    id: 'Pairing',
    description: 'The totals of the clutches of one sire and dam that have a hatched count',
  });
export type PairingDto = z.infer<typeof pairingSchema>;

export const pairingPageSchema = createPageSchema('PairingPage', pairingSchema);
