import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type PressableProps, View } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useUserId } from '@/hooks/account/useAccount';
import { useCatalog } from '@/hooks/useCatalog';
import type { PedigreeNode } from '@/types/api';
import { NodeThumbnail } from './NodeThumbnail';
import { getNodeName, getNodeStatus } from './pedigree-nodes';

interface NodeRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label' | 'className'> {
  node: PedigreeNode;
  /** Replaces the status, band number, owner and breed. */
  details?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

function useNodeDetails(node: PedigreeNode): string {
  const { t } = useTranslation();
  const { getBreedName } = useCatalog();
  const userId = useUserId();
  if (node.kind === 'unnamed') return t('pedigree.unnamedDetails');
  const parts = [
    getNodeStatus(node),
    node.bandNumber && t('breeding.band', { bandNumber: node.bandNumber }),
    node.owner.id !== userId && node.owner.displayName,
    node.kind === 'chicken' && getBreedName(node),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function NodeRow({ node, details, trailing, onPress, className, ...props }: NodeRowProps): ReactNode {
  const defaultDetails = useNodeDetails(node);
  const rowClasses = clsx('min-h-14 flex-row items-center gap-3', className);
  const content = (
    <>
      <NodeThumbnail node={node} className="h-14 w-14 rounded-field" />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          {getNodeName(node)}
        </Text>
        <Text variant="small" color="muted" numberOfLines={details ? undefined : 2}>
          {details ?? defaultDetails}
        </Text>
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="muted" size={20} />)}
    </>
  );
  if (!onPress) return <View className={rowClasses}>{content}</View>;
  return (
    <Touchable {...props} className={rowClasses} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}
