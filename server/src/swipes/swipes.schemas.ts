import { z } from 'zod';
import { idSchema } from '../common/field.schemas.js';
import { matchSchema } from '../matches/matches.schemas.js';
import { SWIPE_ACTIONS } from './swipe.entity.js';

export const swipeRequestSchema = z
  .object({
    clientId: idSchema,
    chickenId: idSchema,
    action: z.enum(SWIPE_ACTIONS).meta({ id: 'SwipeAction' }),
  })
  .meta({ id: 'SwipeRequest' });
export type SwipeRequest = z.infer<typeof swipeRequestSchema>;

export const swipeResultSchema = z
  .object({ match: matchSchema.optional().describe('The match that this like completed') })
  .meta({ id: 'SwipeResult' });
export type SwipeResultDto = z.infer<typeof swipeResultSchema>;
