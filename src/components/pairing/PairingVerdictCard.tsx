import { clsx } from 'clsx';
import { router } from 'expo-router';
import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptySection } from '@/components/breeding/EmptySection';
import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { getNodeName, getParentsPath } from '@/components/pedigree/pedigree-nodes';
import { useUserId } from '@/hooks/account/useAccount';
import type { PairingCheck, PairingSide } from '@/types/api';
import { formatCoefficient, getInbreedingLevel } from '@/utils/inbreeding';

function AddParentsButton({ side: { node, generationsKnown } }: { side: PairingSide }): ReactNode {
  const { t } = useTranslation();
  const path = getParentsPath(node, useUserId());
  if (!path || generationsKnown > 0) return null;
  return (
    <Button
      label={t('pairing.addParents', { name: getNodeName(node) })}
      size="small"
      onPress={() => router.push(path)}
    />
  );
}

export function PairingVerdictCard({ check }: { check: PairingCheck }): ReactNode {
  const { t } = useTranslation();
  const { verdict, inbreedingCoefficient } = check;

  // The coefficient is 0 for this verdict too, and showing it would claim that the two are unrelated.
  if (verdict === 'not_enough_records') {
    return (
      <>
        <EmptySection
          icon={FileSearch}
          title={t('pairing.notEnoughRecords.title')}
          message={t('pairing.notEnoughRecords.message')}
        />
        <AddParentsButton side={check.sire} />
        <AddParentsButton side={check.dam} />
      </>
    );
  }

  const isRelated = verdict === 'related';
  const level = isRelated ? getInbreedingLevel(inbreedingCoefficient) : 'noCommonAncestor';
  return (
    <View className={clsx('items-center rounded-card p-4', isRelated ? 'bg-tint' : 'bg-field')}>
      <Text variant="small" color="muted" className="text-center">
        {t('pairing.coefficient')}
      </Text>
      <Text variant="display" color={isRelated ? 'primary' : 'text'} role="heading">
        {formatCoefficient(inbreedingCoefficient)}
      </Text>
      <Text variant="subheading" className="text-center">
        {t(`pairing.levels.${level}.title`)}
      </Text>
      <Text variant="small" className="text-center">
        {t(`pairing.levels.${level}.message`)}
      </Text>
    </View>
  );
}
