import { z } from 'zod';
import { idSchema } from '../common/field.schemas.js';
import { MEDIA_KINDS, MEDIA_PURPOSES } from './media.entity.js';

const mediaKindSchema = z.enum(MEDIA_KINDS).meta({ id: 'MediaKind' });

export const mediaFileNameSchema = z.enum(['full.webp', 'card.webp', 'thumbnail.webp', 'video.mp4']);
export type MediaFileName = z.infer<typeof mediaFileNameSchema>;

export const mediaSchema = z
  .object({
    id: idSchema,
    kind: mediaKindSchema,
    url: z.string().describe('The full-size photo or the video, relative to the API address'),
    cardUrl: z.string().describe("The card-size photo or the video's poster frame"),
    thumbnailUrl: z.string(),
    thumbhash: z.string(),
    width: z.int(),
    height: z.int(),
    durationSec: z.int().nullable(),
  })
  .meta({ id: 'Media' });
export type MediaDto = z.infer<typeof mediaSchema>;

export const createUploadRequestSchema = z
  .object({
    kind: mediaKindSchema,
    purpose: z.enum(MEDIA_PURPOSES).meta({ id: 'MediaPurpose' }),
    posterMediaId: idSchema
      .optional()
      .describe("An uploaded photo that becomes the video's poster frame and ceases to be a separate upload"),
  })
  .refine(({ kind, purpose }) => kind === 'photo' || purpose === 'chicken', {
    path: ['kind'],
    error: 'A video requires purpose "chicken"',
  })
  .refine(({ kind, posterMediaId }) => kind === 'video' || !posterMediaId, {
    path: ['posterMediaId'],
    error: 'A poster frame requires kind "video"',
  })
  .meta({ id: 'CreateUploadRequest' });
export type CreateUploadRequest = z.infer<typeof createUploadRequestSchema>;

export const uploadTargetSchema = z
  .object({ id: idSchema, uploadUrl: z.string() })
  .meta({ id: 'UploadTarget' });
export type UploadTargetDto = z.infer<typeof uploadTargetSchema>;
