import Info from 'lucide-react-native/icons/info';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptySection } from '@/components/breeding/EmptySection';
import { IconNote } from '@/components/breeding/IconNote';
import { QueryFallback } from '@/components/core/QueryFallback';
import { SkeletonList } from '@/components/core/Skeleton';
import { Text } from '@/components/core/Text';
import { useHealthSummary } from '@/hooks/health/useHealthRecords';
import { formatDate } from '@/utils/dates';
import { HealthTypeIcon } from './HealthTypeIcon';

/** What other users see of a chicken's health records. */
export function HealthSummaryList({ chickenId }: { chickenId: string }): ReactNode {
  const { t } = useTranslation();
  const summary = useHealthSummary(chickenId);
  if (!summary.data) {
    return (
      <QueryFallback
        query={summary}
        isCompact
        skeleton={<SkeletonList thumbnailClassName="h-10 w-10 rounded-xl" rowCount={2} />}
      />
    );
  }
  if (summary.data.items.length === 0) {
    return <EmptySection icon={Syringe} title={t('health.emptyTitle')} message={t('health.emptyMessage')} />;
  }
  return (
    <View className="gap-2.5">
      <IconNote icon={Info} text={t('health.ownerRecordNotice')} />
      {summary.data.items.map(({ type, lastDate, recordCount }) => (
        <View key={type} className="flex-row items-center gap-3 rounded-card border border-border p-3">
          <HealthTypeIcon type={type} />
          <View className="flex-1">
            <Text variant="bodyStrong">{t(`health.types.${type}`)}</Text>
            <Text variant="small" color="muted">
              {t('health.summary', { date: formatDate(lastDate), count: recordCount })}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
