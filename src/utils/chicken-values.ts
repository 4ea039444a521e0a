import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { i18n } from '@/i18n/i18n';
import type { Chicken, CreateChickenRequest, FlockStatus, Sex } from '@/types/api';
import { getToday } from './dates';
import { getErrorCodeMessage } from './error-message';
import { buildTextSchema } from './form-schemas';
import { convertThaiDigits, parseNumber } from './text';

export const OTHER_BREED = 'other';

/** The editor's fields as the user types them. */
export interface ChickenValues {
  name: string;
  breed: string;
  breedOther: string;
  sex: Sex | null;
  color: string;
  hatchDate: string;
  weightKg: string;
  description: string;
  isPublished: boolean;
  isOpenForBreeding: boolean;
  bandNumber: string;
  bloodline: string;
  flockStatus: FlockStatus;
}

export type ChickenFields = Omit<CreateChickenRequest, 'clientId' | 'mediaIds'>;

/** A field that `source` lacks gets the value of an empty form. */
export function toChickenValues(
  source: { [Name in keyof ChickenValues]?: Chicken[Name] | null } = {},
): ChickenValues {
  return {
    name: source.name ?? '',
    breed: source.breed ?? '',
    breedOther: source.breedOther ?? '',
    sex: source.sex ?? null,
    color: source.color ?? '',
    hatchDate: source.hatchDate ?? '',
    weightKg: source.weightKg?.toString() ?? '',
    description: source.description ?? '',
    isPublished: source.isPublished ?? true,
    isOpenForBreeding: source.isOpenForBreeding ?? false,
    bandNumber: source.bandNumber ?? '',
    bloodline: source.bloodline ?? '',
    flockStatus: source.flockStatus ?? 'in_flock',
  };
}

/** `values` must have passed the schema. */
export function toChickenFields(values: ChickenValues): ChickenFields {
  return {
    ...values,
    name: values.name.trim(),
    breedOther: values.breed === OTHER_BREED ? values.breedOther.trim() : null,
    sex: values.sex ?? 'unknown',
    color: values.color.trim(),
    weightKg: parseNumber(values.weightKg),
    description: values.description.trim() || null,
    bandNumber: convertThaiDigits(values.bandNumber).trim() || null,
    bloodline: values.bloodline.trim() || null,
  };
}

export function areValuesEqual(first: ChickenValues, second: ChickenValues): boolean {
  return Object.entries(first).every(([name, value]) => value === second[name as keyof ChickenValues]);
}

/** Call it at render time, so its messages are in the current language. */
export function buildChickenSchema(): z.ZodType<ChickenValues, ChickenValues> {
  const { weightMinKg: min, weightMaxKg: max } = LIMITS;
  return z
    .object({
      name: buildTextSchema(LIMITS.chickenNameMaxLength).min(1, i18n.t('editor.required.name')),
      breed: z.string().min(1, i18n.t('editor.required.breed')),
      breedOther: buildTextSchema(LIMITS.breedOtherMaxLength),
      sex: z.custom<Sex | null>().refine(Boolean, i18n.t('editor.required.sex')),
      color: buildTextSchema(LIMITS.colorMaxLength).min(1, i18n.t('editor.required.color')),
      hatchDate: z
        .string()
        .min(1, i18n.t('editor.required.hatchDate'))
        .refine((date) => date <= getToday(), getErrorCodeMessage('hatch_date_in_future')),
      weightKg: z
        .string()
        .refine(
          (text) => parseNumber(text) >= min && parseNumber(text) <= max,
          i18n.t('editor.weightRange', { min, max }),
        ),
      description: buildTextSchema(LIMITS.descriptionMaxLength),
      isPublished: z.boolean(),
      isOpenForBreeding: z.boolean(),
      bandNumber: buildTextSchema(LIMITS.bandNumberMaxLength),
      bloodline: buildTextSchema(LIMITS.bloodlineMaxLength),
      flockStatus: z.custom<FlockStatus>(),
    })
    .refine(({ breed, breedOther }) => breed !== OTHER_BREED || breedOther !== '', {
      path: ['breedOther'],
      error: i18n.t('editor.required.breedOther'),
    });
}
