import { z } from 'zod';
import { createTextSchema, idSchema } from '../common/field.schemas.js';
import { LIMITS } from '../common/limits.js';
import { convertThaiDigits } from '../common/thai-text.js';
import { languageSchema } from '../users/users.schemas.js';

const identifierSchema = createTextSchema(1, 254).describe(
  'A Thai mobile number or an e-mail address, as typed',
);

const codeSchema = z
  .string()
  .overwrite((code) => convertThaiDigits(code).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${LIMITS.codeLength}}$`));

export const requestCodeRequestSchema = z
  .object({ identifier: identifierSchema, language: languageSchema.optional() })
  .meta({ id: 'RequestCodeRequest' });
export type RequestCodeRequest = z.infer<typeof requestCodeRequestSchema>;

export const verifyCodeRequestSchema = z
  .object({ identifier: identifierSchema, code: codeSchema })
  .meta({ id: 'VerifyCodeRequest' });
export type VerifyCodeRequest = z.infer<typeof verifyCodeRequestSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string() }).meta({ id: 'RefreshRequest' });
export type RefreshRequest = z.infer<typeof refreshRequestSchema>;

export const accessTokenSchema = z.object({ accessToken: z.string() }).meta({ id: 'AccessToken' });
export type AccessTokenDto = z.infer<typeof accessTokenSchema>;

export const tokensSchema = z
  .object({ userId: idSchema, accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'Tokens' });
export type TokensDto = z.infer<typeof tokensSchema>;
