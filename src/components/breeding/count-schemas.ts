import { z } from 'zod';
import { i18n } from '@/i18n/i18n';
import { parseNumber } from '@/utils/text';

const isIntegerInRange = (count: number, min: number, max: number): boolean =>
  Number.isInteger(count) && count >= min && count <= max;

/** Parses typed text as an integer from 1 to `max`. */
export function buildCountSchema(max: number): z.ZodType<number, string> {
  return z
    .string()
    .transform(parseNumber)
    .refine((count) => isIntegerInRange(count, 1, max), i18n.t('breeding.countRange', { min: 1, max }));
}

/** Parses typed text as an integer from 0 to `max`, and blank text as `null`. */
export function buildOptionalCountSchema(max: number): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : parseNumber(text)))
    .refine(
      (count) => count === null || isIntegerInRange(count, 0, max),
      i18n.t('breeding.countRange', { min: 0, max }),
    );
}
