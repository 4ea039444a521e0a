import { z } from 'zod';
import { chickenSchema } from '../chickens/chickens.schemas.js';
import { idSchema } from '../common/field.schemas.js';
import { createPageSchema } from '../common/pagination.js';

const favoriteSchema = z
  .object({
    chickenId: idSchema,
    chicken: chickenSchema.nullable().describe('null when the chicken is no longer available'),
  })
  .meta({ id: 'Favorite' });
export type FavoriteDto = z.infer<typeof favoriteSchema>;

export const favoritePageSchema = createPageSchema('FavoritePage', favoriteSchema);
