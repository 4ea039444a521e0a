import { z } from 'zod';
import { provinceCodeSchema } from '../catalog/catalog.schemas.js';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../common/field.schemas.js';
import { LIMITS } from '../common/limits.js';
import { LANGUAGES, USER_STATUSES } from './user.entity.js';

export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });

export const userSummarySchema = z
  .object({ id: idSchema, displayName: z.string(), province: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: 'UserSummary', description: 'What other users see of a user' });
export type UserSummaryDto = z.infer<typeof userSummarySchema>;

const settingsSchema = z.object({
  language: languageSchema,
  notifyMatches: z.boolean(),
  notifyMessages: z.boolean(),
  notifyViewings: z.boolean(),
  notifyRecords: z.boolean(),
});

export const profileSchema = z
  .object({
    ...userSummarySchema.shape,
    ...settingsSchema.shape,
    bio: z.string().nullable(),
    status: z.enum(USER_STATUSES),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Profile' });
export type ProfileDto = z.infer<typeof profileSchema>;

export const accountSchema = z
  .object({
    id: idSchema,
    phone: z.string().nullable(),
    email: z.string().nullable(),
    profile: profileSchema.nullable().describe('null before onboarding'),
  })
  .meta({ id: 'Account' });
export type AccountDto = z.infer<typeof accountSchema>;

export const saveProfileRequestSchema = z
  .object({
    displayName: createTextSchema(LIMITS.displayNameMinLength, LIMITS.displayNameMaxLength),
    province: provinceCodeSchema,
    bio: createOptionalTextSchema(LIMITS.bioMaxLength),
    avatarMediaId: idSchema.nullish(),
    language: languageSchema.optional(),
  })
  .meta({ id: 'SaveProfileRequest', description: 'An omitted field keeps its value; null clears it' });
export type SaveProfileRequest = z.infer<typeof saveProfileRequestSchema>;

export const updateSettingsRequestSchema = settingsSchema.partial().meta({ id: 'UpdateSettingsRequest' });
export type UpdateSettingsRequest = z.infer<typeof updateSettingsRequestSchema>;
