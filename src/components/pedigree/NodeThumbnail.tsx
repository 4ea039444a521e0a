import { clsx } from 'clsx';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChickenThumbnail } from '@/components/chicken/ChickenThumbnail';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import type { PedigreeNode } from '@/types/api';
import { getInitial } from '@/utils/text';

/** `className` gives the size and radius. */
export function NodeThumbnail({ node, className }: { node: PedigreeNode; className: string }): ReactNode {
  if (node.kind === 'chicken') return <ChickenThumbnail cover={node.cover} className={className} />;
  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center border border-border bg-surface', className)}
    >
      {node.kind === 'ancestor' ? (
        <Text variant="subheading" color={node.sex === 'hen' ? 'hen' : 'rooster'} maxFontSizeMultiplier={1}>
          {getInitial(node.name)}
        </Text>
      ) : (
        <Icon icon={EyeOff} color="muted" size={16} />
      )}
    </View>
  );
}
