import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import type { Clutch } from '@/types/api';
import { formatDate } from '@/utils/dates';
import { ClutchProgress } from './ClutchProgress';

function LabelledDate({
  label,
  date,
  className,
}: {
  label: string;
  date: string;
  className: string;
}): ReactNode {
  return (
    <View accessible className={className}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="smallStrong">{formatDate(date)}</Text>
    </View>
  );
}

function CountTile({ label, count }: { label: string; count: number | null }): ReactNode {
  return (
    <View accessible className="flex-1 items-center rounded-field bg-tint px-1 py-2">
      <Text variant="heading" color={count === null ? 'muted' : 'text'}>
        {count ?? '–'}
      </Text>
      <Text variant="caption" color="primary" className="text-center">
        {label}
      </Text>
    </View>
  );
}

export function ClutchSummaryCard({ clutch }: { clutch: Clutch }): ReactNode {
  const { t } = useTranslation();
  const isIncubating = clutch.hatchedCount === null;
  return (
    <Card className="gap-3 p-4">
      <ClutchProgress clutch={clutch} />
      <View className="flex-row">
        <LabelledDate label={t('clutches.setDate')} date={clutch.setDate} className="flex-1" />
        <LabelledDate
          label={t(clutch.hatchDate ? 'clutches.hatchDate' : 'clutches.expectedHatchDate')}
          date={clutch.hatchDate ?? clutch.expectedHatchDate}
          className="flex-1 items-end"
        />
      </View>
      <View className="flex-row gap-2">
        <CountTile label={t('clutches.eggsSet')} count={clutch.eggCount} />
        <CountTile label={t('clutches.fertile')} count={clutch.fertileCount} />
        <CountTile label={t('clutches.hatched')} count={clutch.hatchedCount} />
      </View>
      {clutch.note !== null && <Text variant="small">{clutch.note}</Text>}
      <Button
        label={t(isIncubating ? 'clutches.recordResults' : 'clutches.editResults')}
        variant={isIncubating ? 'primary' : 'neutral'}
        size="small"
        onPress={() => router.push(`/clutches/${clutch.id}/results`)}
      />
    </Card>
  );
}
