import type { Viewing } from '@/types/api';
import { formatDate, formatTime, getBangkokDate, getBangkokTime } from './dates';

export function formatViewingTime({ startsAt }: Viewing, datePattern = 'ddd D MMM'): string {
  return `${formatDate(getBangkokDate(startsAt), datePattern)} ${formatTime(getBangkokTime(startsAt))}`;
}
