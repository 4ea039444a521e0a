import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FractionBar } from '@/components/breeding/FractionBar';
import { Text } from '@/components/core/Text';
import type { Pairing } from '@/types/api';

export function HatchRateBar({
  eggCount,
  hatchedCount,
  hatchRate,
}: Pick<Pairing, 'eggCount' | 'hatchedCount' | 'hatchRate'>): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="smallStrong" color="success">
          {t('clutches.hatchRate', { percent: Math.round(hatchRate * 100) })}
        </Text>
        <Text variant="small" color="muted">
          {t('clutches.hatchedOfEggs', { hatchedCount, eggCount })}
        </Text>
      </View>
      <FractionBar fraction={hatchRate} tone="success" />
    </View>
  );
}
