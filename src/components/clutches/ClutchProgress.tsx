import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/core/Text';
import { LIMITS } from '@/constants/limits';
import type { Clutch } from '@/types/api';
import { countElapsed } from '@/utils/dates';
import { formatRemainingDays } from './clutch-format';
import { HatchRateBar } from './HatchRateBar';

/** One segment for each day of incubation, or the hatch rate once the hatched count is recorded. */
export function ClutchProgress({ clutch }: { clutch: Clutch }): ReactNode {
  const { t } = useTranslation();
  const { setDate, eggCount, hatchedCount, hatchRate } = clutch;
  if (hatchedCount !== null && hatchRate !== null)
    return <HatchRateBar {...{ eggCount, hatchedCount, hatchRate }} />;

  const totalDays = LIMITS.incubationDays;
  const elapsedDays = countElapsed('day', setDate);
  const isDue = elapsedDays >= totalDays;
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="smallStrong" color="primary">
          {t('clutches.day', { day: Math.min(elapsedDays, totalDays), totalDays })}
        </Text>
        <Text variant={isDue ? 'smallStrong' : 'small'} color={isDue ? 'warning' : 'muted'}>
          {formatRemainingDays(totalDays - elapsedDays)}
        </Text>
      </View>
      <View aria-hidden className="flex-row gap-[3px]">
        {Array.from({ length: totalDays }, (_, index) => (
          <View
            key={index}
            className={clsx('h-2 flex-1 rounded-full', index < elapsedDays ? 'bg-primary' : 'bg-border')}
          />
        ))}
      </View>
    </View>
  );
}
