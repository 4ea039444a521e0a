import { i18n } from '@/i18n/i18n';
import type { Clutch } from '@/types/api';
import { formatDate } from '@/utils/dates';

export function formatClutchSummary({ eggCount, setDate }: Clutch): string {
  return i18n.t('clutches.summary', { count: eggCount, date: formatDate(setDate) });
}

export function formatRemainingDays(dayCount: number): string {
  if (dayCount === 0) return i18n.t('clutches.dueToday');
  return i18n.t(dayCount > 0 ? 'clutches.daysLeft' : 'clutches.daysOverdue', { count: Math.abs(dayCount) });
}
