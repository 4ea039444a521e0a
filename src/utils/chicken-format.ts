import { i18n } from '@/i18n/i18n';
import { countElapsed } from './dates';

const MONTHS_PER_YEAR = 12;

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
