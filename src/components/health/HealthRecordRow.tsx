import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/core/Badge';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import type { HealthRecord } from '@/types/api';
import { formatDate, getToday } from '@/utils/dates';
import { HealthTypeIcon } from './HealthTypeIcon';

function DueDateBadge({ dueDate }: { dueDate: string }): ReactNode {
  const { t } = useTranslation();
  const today = getToday();
  const isUpcoming = dueDate > today;
  const dateLabel = t(isUpcoming ? 'health.nextDue' : 'health.overdue', { date: formatDate(dueDate) });
  return (
    <Badge
      label={dueDate === today ? t('health.dueToday') : dateLabel}
      icon={CalendarClock}
      tone={isUpcoming ? 'muted' : 'warning'}
      className="mt-1 self-start"
    />
  );
}

export function HealthRecordRow({
  record,
  isInFlock,
}: {
  record: HealthRecord;
  isInFlock: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { id, chickenId, type, date, note, nextDueDate, isSuperseded } = record;
  return (
    <Touchable
      className="flex-row gap-3 rounded-card border border-border p-3"
      onPress={() => router.push({ pathname: `/health-records/${id}`, params: { chickenId } })}
    >
      <HealthTypeIcon type={type} />
      <View className="flex-1">
        <Text variant="bodyStrong">{t(`health.types.${type}`)}</Text>
        <Text variant="small" color="muted">
          {formatDate(date)}
        </Text>
        {note !== null && (
          <Text variant="small" numberOfLines={3}>
            {note}
          </Text>
        )}
        {nextDueDate !== null && isInFlock && !isSuperseded && <DueDateBadge dueDate={nextDueDate} />}
      </View>
      <View className="self-center">
        <Icon icon={ChevronRight} color="muted" size={20} />
      </View>
    </Touchable>
  );
}
