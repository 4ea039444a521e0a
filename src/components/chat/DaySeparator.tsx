import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/core/Badge';
import { formatRelativeDate } from '@/components/matches/match-format';
import { useToday } from '@/hooks/useToday';

export const DaySeparator = memo(function DaySeparator({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Badge label={formatRelativeDate(t, date, today, 'ddd D MMM')} className="mb-1.5 mt-3 self-center" />
  );
});
