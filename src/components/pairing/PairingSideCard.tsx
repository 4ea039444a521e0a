import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/core/Badge';
import { Text } from '@/components/core/Text';
import { NodeThumbnail } from '@/components/pedigree/NodeThumbnail';
import { getNodeName, SEX_BY_ROLE } from '@/components/pedigree/pedigree-nodes';
import type { PairingSide, ParentRole } from '@/types/api';

export function PairingSideCard({ role, side }: { role: ParentRole; side: PairingSide }): ReactNode {
  const { t } = useTranslation();
  const { node, generationsKnown } = side;
  return (
    <View className="flex-1 items-center">
      <NodeThumbnail node={node} className="h-24 w-24 rounded-card" />
      <Badge label={t(`pedigree.roles.${role}`)} tone={SEX_BY_ROLE[role]} className="-mt-3 mb-1" />
      <Text variant="subheading" numberOfLines={2} className="max-w-full text-center">
        {getNodeName(node)}
      </Text>
      <Text variant="caption" color={generationsKnown > 0 ? 'muted' : 'warning'} className="text-center">
        {generationsKnown > 0
          ? t('pairing.generationsKnown', { count: generationsKnown })
          : t('pairing.noParents')}
      </Text>
    </View>
  );
}
