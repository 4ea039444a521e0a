import { i18n } from '@/i18n/i18n';
import { countElapsed } from './dates';
import { countCharacters } from './text';

const MONTHS_PER_YEAR = 12;
const MAX_TITLE_LENGTH = 14;

export function formatAge(hatchDate: string): string {
  return formatAgeMonths(countElapsed('month', hatchDate));
}

export function formatAgeMonths(totalMonths: number): string {
  const years = Math.floor(totalMonths / MONTHS_PER_YEAR);
  const months = totalMonths % MONTHS_PER_YEAR;
  if (totalMonths < 1) return i18n.t('catalog.ageUnderOneMonth');
  if (years === 0) return i18n.t('catalog.ageMonths', { count: months });
  if (months === 0) return i18n.t('catalog.ageYears', { count: years });
  return i18n.t('catalog.ageYearsMonths', { years, months });
}

export function formatWeight(weightKg: number): string {
  return i18n.t('catalog.weight', { weight: weightKg });
}

/** Whether the name needs a smaller font than the title's to fit beside a badge. */
export function hasLongName({ name }: { name: string }): boolean {
  return countCharacters(name) > MAX_TITLE_LENGTH;
}
