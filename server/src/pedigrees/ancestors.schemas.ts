import { z } from 'zod';
import { createOptionalTextSchema, createTextSchema, idSchema } from '../common/field.schemas.js';
import { LIMITS } from '../common/limits.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { ancestorSchema, nodeFiltersSchema, parentSexSchema } from './pedigrees.schemas.js';

const ancestorFieldsSchema = z.object({
  name: createTextSchema(1, LIMITS.chickenNameMaxLength),
  bandNumber: createOptionalTextSchema(LIMITS.bandNumberMaxLength),
});

export const createAncestorRequestSchema = ancestorFieldsSchema
  .extend({
    clientId: idSchema.describe('A repeated request updates the ancestor that the first one created'),
    sex: parentSexSchema,
  })
  .meta({ id: 'CreateAncestorRequest' });
export type CreateAncestorRequest = z.infer<typeof createAncestorRequestSchema>;

export const updateAncestorRequestSchema = ancestorFieldsSchema
  .partial()
  .meta({ id: 'UpdateAncestorRequest', description: 'An omitted field keeps its value; null clears it' });
export type UpdateAncestorRequest = z.infer<typeof updateAncestorRequestSchema>;

export const ancestorsQuerySchema = pageQuerySchema.extend(nodeFiltersSchema.shape);
export type AncestorsQuery = z.infer<typeof ancestorsQuerySchema>;

export const ancestorPageSchema = createPageSchema('AncestorPage', ancestorSchema);
