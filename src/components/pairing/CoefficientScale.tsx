import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FractionBar } from '@/components/breeding/FractionBar';
import { Text } from '@/components/core/Text';
import { formatCoefficient, REFERENCE_PAIRINGS } from '@/utils/inbreeding';

/** Bars that compare `coefficient` with familiar pairings. */
export function CoefficientScale({ coefficient }: { coefficient: number }): ReactNode {
  const { t } = useTranslation();
  const pairings = [{ name: 'thisPair', coefficient } as const, ...REFERENCE_PAIRINGS];
  const maxCoefficient = Math.max(...pairings.map((pairing) => pairing.coefficient));
  return (
    <View className="gap-2.5">
      {pairings.map((pairing) => {
        const isThisPair = pairing.name === 'thisPair';
        const textProps = isThisPair
          ? ({ variant: 'smallStrong' } as const)
          : ({ variant: 'small', color: 'muted' } as const);
        return (
          <View key={pairing.name} accessible className="gap-0.5">
            <View className="flex-row gap-3">
              <Text {...textProps} className="flex-1">
                {t(`pairing.references.${pairing.name}`)}
              </Text>
              <Text {...textProps}>{formatCoefficient(pairing.coefficient)}</Text>
            </View>
            <FractionBar
              fraction={pairing.coefficient / maxCoefficient}
              tone={isThisPair ? 'primary' : 'muted'}
            />
          </View>
        );
      })}
    </View>
  );
}
