import { z } from 'zod';
import { breedCodeSchema, provinceCodeSchema, regionSchema } from '../catalog/catalog.schemas.js';
import { sexSchema } from '../chickens/chickens.schemas.js';
import { pageQuerySchema } from '../common/pagination.js';

export const discoverQuerySchema = pageQuerySchema.extend({
  province: provinceCodeSchema.optional(),
  region: regionSchema.optional(),
  breed: breedCodeSchema.optional(),
  sex: sexSchema.optional(),
  isOpenForBreeding: z.stringbool().optional().describe('"true" selects only chickens open for breeding'),
});
export type DiscoverQuery = z.infer<typeof discoverQuerySchema>;
