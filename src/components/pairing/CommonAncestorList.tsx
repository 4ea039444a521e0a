import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/core/Text';
import { NodeLink } from '@/components/pedigree/NodeLink';
import type { CommonAncestor, PairingCheck } from '@/types/api';

export function CommonAncestorList({ check }: { check: PairingCheck }): ReactNode {
  const { t } = useTranslation();
  const unlistedCount = check.commonAncestorCount - check.commonAncestors.length;

  function formatDistances({ generationsFromSire, generationsFromDam }: CommonAncestor): string {
    return [
      generationsFromSire === 0
        ? t('pairing.isSire')
        : t('pairing.aboveSire', { count: generationsFromSire }),
      generationsFromDam === 0 ? t('pairing.isDam') : t('pairing.aboveDam', { count: generationsFromDam }),
    ].join('\n');
  }

  return (
    <View className="gap-2.5">
      <Text variant="subheading" role="heading">
        {t('pairing.commonAncestors', { count: check.commonAncestorCount })}
      </Text>
      {check.commonAncestors.map((ancestor, index) => (
        // An unnamed ancestor has no id.
        <NodeLink key={index} node={ancestor.node} details={formatDistances(ancestor)} />
      ))}
      {unlistedCount > 0 && <Text color="muted">{t('pairing.moreAncestors', { count: unlistedCount })}</Text>}
    </View>
  );
}
