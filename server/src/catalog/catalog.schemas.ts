import { z } from 'zod';
import { BREED_GROUPS, BREEDS } from './breeds.js';
import { PROVINCES, REGIONS } from './provinces.js';

function createCodeSchema(entries: { code: string }[], listName: string): z.ZodString {
  const codes = new Set(entries.map(({ code }) => code));
  return z.string().refine((code) => codes.has(code), `Expected a code from ${listName} of GET /config`);
}

export const provinceCodeSchema = createCodeSchema(PROVINCES, 'provinces');
export const breedCodeSchema = createCodeSchema(BREEDS, 'breeds');
export const regionSchema = z.enum(REGIONS).meta({ id: 'Region' });

const catalogEntrySchema = z.object({
  code: z.string(),
  nameTh: z.string(),
  nameEn: z.string(),
  aliases: z.array(z.string()),
});

export const appConfigSchema = z
  .object({
    signInMethods: z.array(z.enum(['phone', 'email']).meta({ id: 'SignInMethod' })),
    isPushEnabled: z.boolean(),
    supportEmail: z.string(),
    provinces: z.array(catalogEntrySchema.extend({ region: regionSchema }).meta({ id: 'Province' })),
    breeds: z.array(
      catalogEntrySchema.extend({ group: z.enum(BREED_GROUPS).nullable() }).meta({ id: 'Breed' }),
    ),
  })
  .meta({ id: 'AppConfig' });
export type AppConfigDto = z.infer<typeof appConfigSchema>;
