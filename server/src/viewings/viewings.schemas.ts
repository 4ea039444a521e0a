import { isNil } from 'es-toolkit';
import { z } from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../common/field.schemas.js';
import { LIMITS } from '../common/limits.js';
import { VIEWING_STATUSES } from './viewing.entity.js';

const MAP_URL_MAX_LENGTH = 2048;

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

export const proposeViewingRequestSchema = z
  .object({
    clientId: idSchema.describe('Makes the request idempotent, and becomes the clientId of the chat message'),
    startsAt: timestampSchema,
    placeName: createTextSchema(1, LIMITS.placeNameMaxLength),
    lat: z.number().min(-90).max(90).nullish(),
    lng: z.number().min(-180).max(180).nullish(),
    mapUrl: createOptionalTextSchema(MAP_URL_MAX_LENGTH).describe('An https map link on a MapUrlHost'),
    note: createOptionalTextSchema(LIMITS.noteMaxLength),
    supersedesId: idSchema.nullish().describe('The proposed or accepted viewing that this one replaces'),
  })
  .refine(({ lat, lng }) => isNil(lng) || !isNil(lat), { path: ['lat'], message: 'Required when lng is set' })
  .refine(({ lat, lng }) => isNil(lat) || !isNil(lng), { path: ['lng'], message: 'Required when lat is set' })
  .meta({ id: 'ProposeViewingRequest' });
export type ProposeViewingRequest = z.infer<typeof proposeViewingRequestSchema>;
