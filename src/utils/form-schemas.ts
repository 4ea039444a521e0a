import { z } from 'zod';
import { i18n } from '@/i18n/i18n';

/** Trimmed text of at most `maxLength` code points. Call it at render time, so its message is in the current language. */
export function buildTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, i18n.t('common.tooLong', { max: maxLength }));
}
