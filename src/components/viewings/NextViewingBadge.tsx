import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/core/Badge';
import { useHasPassed } from '@/hooks/useHasPassed';
import type { Viewing } from '@/types/api';
import { formatViewingTime } from '@/utils/viewing-format';

/** Renders nothing once the viewing has started. */
export function NextViewingBadge({ viewing }: { viewing: Viewing }): ReactNode {
  const { t } = useTranslation();
  if (useHasPassed(viewing.startsAt)) return null;
  const isAccepted = viewing.status === 'accepted';
  return (
    <Badge
      label={t(isAccepted ? 'viewings.nextAccepted' : 'viewings.nextProposed', {
        time: formatViewingTime(viewing),
      })}
      tone={isAccepted ? 'success' : 'warning'}
      icon={isAccepted ? CalendarCheck : CalendarClock}
      className="self-start"
    />
  );
}
