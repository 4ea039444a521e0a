import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/core/Text';
import { NodeThumbnail } from '@/components/pedigree/NodeThumbnail';
import { getNodeName } from '@/components/pedigree/pedigree-nodes';
import type { Clutch } from '@/types/api';

export function PairHeader({
  pair,
  details,
}: {
  pair: Pick<Clutch, 'sire' | 'dam'>;
  details: string;
}): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5">
      <View className="flex-row items-center">
        <NodeThumbnail node={pair.sire} className="h-11 w-11 rounded-full" />
        <View className="-ml-3.5 rounded-full bg-surface p-0.5">
          <NodeThumbnail node={pair.dam} className="h-11 w-11 rounded-full" />
        </View>
      </View>
      <View className="flex-1">
        <Text variant="subheading" numberOfLines={3}>
          {`${getNodeName(pair.sire)} × ${getNodeName(pair.dam)}`}
        </Text>
        <Text variant="small" color="muted">
          {details}
        </Text>
      </View>
    </View>
  );
}
