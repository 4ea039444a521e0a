import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/field.schemas.js';
import { VIEWING_STATUSES } from './viewing.entity.js';

export const viewingSchema = z
  .object({
    id: idSchema,
    matchId: idSchema,
    proposerId: idSchema,
    startsAt: timestampSchema,
    placeName: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    mapUrl: z.string().nullable(),
    note: z.string().nullable(),
    status: z.enum(VIEWING_STATUSES).describe('A proposed viewing whose startsAt has passed is expired'),
    supersedesId: idSchema.nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Viewing' });
export type ViewingDto = z.infer<typeof viewingSchema>;
