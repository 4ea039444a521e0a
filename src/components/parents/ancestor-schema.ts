import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { i18n } from '@/i18n/i18n';
import { buildTextSchema } from '@/utils/form-schemas';

export function buildAncestorSchema(): z.ZodObject<{ name: z.ZodString; bandNumber: z.ZodString }> {
  return z.object({
    name: buildTextSchema(LIMITS.chickenNameMaxLength).min(1, i18n.t('pedigree.nameRequired')),
    bandNumber: buildTextSchema(LIMITS.bandNumberMaxLength),
  });
}
