import { clsx } from 'clsx';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChickenThumbnail } from '@/components/chicken/ChickenThumbnail';
import { Icon } from '@/components/core/Icon';
import type { PedigreeNode } from '@/types/api';

/** `className` gives the size and radius. */
export function NodeThumbnail({ node, className }: { node: PedigreeNode; className: string }): ReactNode {
  if (node.kind === 'chicken') return <ChickenThumbnail cover={node.cover} className={className} />;
  return (
    <View className={clsx('items-center justify-center border border-border bg-surface', className)}>
      <Icon icon={node.kind === 'ancestor' ? PenLine : EyeOff} color="muted" size={16} />
    </View>
  );
}
