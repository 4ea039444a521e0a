import { z } from 'zod';
import { chickenFieldsSchema } from '../chickens/chicken-requests.schemas.js';
import { idSchema } from '../common/field.schemas.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { ancestorSchema, nodeFiltersSchema, parentSexSchema } from './pedigrees.schemas.js';

const ancestorFieldsSchema = chickenFieldsSchema.pick({ name: true, bandNumber: true });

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
