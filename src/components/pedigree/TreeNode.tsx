import { clsx } from 'clsx';
import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useUserId } from '@/hooks/account/useAccount';
import type { ParentRole, Pedigree } from '@/types/api';
import { NodeThumbnail } from './NodeThumbnail';
import { getNodeName, getNodePath, getNodeStatus, getParentsPath, SEX_BY_ROLE } from './pedigree-nodes';

const LAYOUTS = {
  largeTile: {
    box: 'w-28 gap-1 p-2',
    photo: 'h-24 w-24 rounded-xl',
    isRow: false,
    nameVariant: 'smallStrong',
  },
  largeRow: {
    box: 'flex-1 flex-row gap-2 p-2',
    photo: 'h-12 w-12 rounded-xl',
    isRow: true,
    nameVariant: 'smallStrong',
  },
  tile: {
    box: 'w-[84px] gap-1 p-1',
    photo: 'h-[76px] w-[76px] rounded-xl',
    isRow: false,
    nameVariant: 'captionStrong',
  },
  smallTile: {
    box: 'w-[88px] gap-0.5 px-1 py-1.5',
    photo: 'h-11 w-11 rounded-xl',
    isRow: false,
    nameVariant: 'captionStrong',
  },
  smallRow: {
    box: 'min-h-12 flex-1 flex-row gap-1 p-1',
    photo: 'h-7 w-7 rounded-lg',
    isRow: true,
    nameVariant: 'captionStrong',
  },
} as const;
export type TreeNodeLayout = keyof typeof LAYOUTS;

const BACKGROUND_CLASSES = { sire: 'bg-rooster-tint', dam: 'bg-hen-tint' };
/** The columns have fixed widths, in which larger text would leave only a few characters of a name. */
const MAX_TREE_FONT_SCALE = 1.2;

interface TreeNodeProps {
  child: Pedigree;
  role: ParentRole;
  /** The relation to the root, such as "Sire’s dam". */
  relation: string;
  layout: TreeNodeLayout;
}

/** One parent of `child`. An unknown parent leads the owner to the screen that sets it. */
export function TreeNode({ child, role, relation, layout }: TreeNodeProps): ReactNode {
  const { t } = useTranslation();
  const userId = useUserId();
  const { box, photo, isRow, nameVariant } = LAYOUTS[layout];
  const parent = child[role];
  const path = parent ? getNodePath(parent.node, userId) : getParentsPath(child.node, userId);
  const name = parent ? getNodeName(parent.node) : t(path ? 'common.add' : 'pedigree.unknown');
  const status = parent?.isPending ? t('pedigree.pending') : parent && getNodeStatus(parent.node);
  const textProps = {
    maxFontSizeMultiplier: MAX_TREE_FONT_SCALE,
    className: isRow ? 'text-left' : 'text-center',
  };

  return (
    <Touchable
      aria-label={[`${relation}: ${name}`, status].filter(Boolean).join(', ')}
      disabled={!path}
      onPress={() => path && router.push(path)}
      className={clsx(
        'my-1 items-center self-center rounded-2xl',
        box,
        parent ? BACKGROUND_CLASSES[role] : 'border border-dashed border-muted/40',
      )}
    >
      {parent ? (
        <NodeThumbnail node={parent.node} className={photo} />
      ) : (
        <View className={clsx('items-center justify-center', isRow ? photo : 'h-8')}>
          <Icon icon={path ? Plus : CircleQuestionMark} color={path ? 'primary' : 'muted'} size={18} />
        </View>
      )}
      <View className={isRow ? 'flex-1' : 'self-stretch'}>
        {layout !== 'smallRow' && (
          <Text variant="caption" color={parent ? SEX_BY_ROLE[role] : 'muted'} {...textProps}>
            {relation}
          </Text>
        )}
        <Text variant={nameVariant} color={parent ? 'text' : 'muted'} numberOfLines={2} {...textProps}>
          {name}
        </Text>
        {Boolean(status) && (
          <Text
            variant={parent?.isPending ? 'captionStrong' : 'caption'}
            color={parent?.isPending ? 'warning' : 'muted'}
            {...textProps}
          >
            {status}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
