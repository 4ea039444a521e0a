import { z } from 'zod';
import { buildCountSchema } from '@/components/breeding/count-schemas';
import { LIMITS } from '@/constants/limits';
import { i18n } from '@/i18n/i18n';
import type { ClutchDetail } from '@/types/api';
import { generateBandNumbers, parseBandNumbers } from '@/utils/band-numbers';
import { countCharacters } from '@/utils/text';

export const ENTRY_MODES = ['sequence', 'list'] as const;

export interface AddChicksValues {
  mode: (typeof ENTRY_MODES)[number];
  /** The first band number of a sequence, or the whole list. It has the name that the server's errors use. */
  bandNumbers: string;
  /** The length of a sequence. */
  count: string;
}

export function countAddableChicks({ eggCount, fertileCount, hatchedCount, chicks }: ClutchDetail): number {
  return (hatchedCount ?? fertileCount ?? eggCount) - chicks.length;
}

/** Parses the form's values into the band numbers to add. */
export function buildAddChicksSchema(maxCount: number): z.ZodType<string[], AddChicksValues> {
  const max = LIMITS.bandNumberMaxLength;
  const path = ['bandNumbers'];
  const bandNumbers = z
    .string()
    .refine((text) => parseBandNumbers(text).length > 0, i18n.t('chicks.bandRequired'));
  return z
    .discriminatedUnion('mode', [
      z.object({ mode: z.literal('sequence'), bandNumbers, count: buildCountSchema(maxCount) }),
      z.object({ mode: z.literal('list'), bandNumbers, count: z.string() }),
    ])
    .transform((values) =>
      values.mode === 'sequence'
        ? generateBandNumbers(values.bandNumbers, values.count)
        : parseBandNumbers(values.bandNumbers),
    )
    .refine((items) => items.length <= maxCount, {
      path,
      error: i18n.t('chicks.addableCount', { count: maxCount }),
    })
    .refine((items) => new Set(items).size === items.length, { path, error: i18n.t('chicks.duplicateBand') })
    .refine((items) => items.every((item) => countCharacters(item) <= max), {
      path,
      error: i18n.t('chicks.bandTooLong', { max }),
    });
}
