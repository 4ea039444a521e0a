import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/core/Text';
import { i18n } from '@/i18n/i18n';
import type { ParentRole, Pedigree } from '@/types/api';
import { NodeThumbnail } from './NodeThumbnail';
import { countGenerations, getNodeName, PARENT_ROLES } from './pedigree-nodes';
import { TreeNode, type TreeNodeLayout } from './TreeNode';

/** One layout for each generation. Without great-grandparents, the other two generations take their width. */
const TWO_COLUMNS: TreeNodeLayout[] = ['largeTile', 'largeRow'];
const THREE_COLUMNS: TreeNodeLayout[] = ['tile', 'smallTile', 'smallRow'];

function getRelation([firstRole, secondRole]: ParentRole[], role: ParentRole): string {
  if (!firstRole) return i18n.t(`pedigree.roles.${role}`);
  if (!secondRole) return i18n.t(`pedigree.grandparents.${firstRole}.${role}`);
  const grandparent = i18n.t(`pedigree.grandparents.${firstRole}.${secondRole}`);
  return i18n.t(`pedigree.greatGrandparents.${role}`, { grandparent });
}

const CONNECTOR_CLASSES = {
  fromAbove: ['rounded-bl-lg border-b-2 border-l-2', ''],
  fromBelow: ['', 'rounded-tl-lg border-l-2 border-t-2'],
  through: ['border-b-2 border-l-2', 'border-l-2'],
};

/** Its two halves meet at the middle of the branch, whatever the branch's height. */
function Connector({ shape }: { shape: keyof typeof CONNECTOR_CLASSES }): ReactNode {
  return (
    <View className="w-2">
      {CONNECTOR_CLASSES[shape].map((classes, index) => (
        <View key={index} className={clsx('flex-1 border-muted/40', classes)} />
      ))}
    </View>
  );
}

interface BranchesProps {
  child: Pedigree;
  /** The roles that lead from the root to `child`. */
  childPath: ParentRole[];
  layouts: TreeNodeLayout[];
}

function Branches({ child, childPath, layouts: [layout, ...nextLayouts] }: BranchesProps): ReactNode {
  if (!layout) return null;
  const isRoot = childPath.length === 0;
  const sireShape = isRoot ? 'through' : 'fromBelow';
  return (
    <>
      {!isRoot && <View className="h-0.5 w-1 self-center bg-muted/40" />}
      <View className="flex-1">
        {PARENT_ROLES.map((role) => (
          <View key={role} className="grow flex-row">
            <Connector shape={role === 'sire' ? sireShape : 'fromAbove'} />
            <TreeNode child={child} role={role} relation={getRelation(childPath, role)} layout={layout} />
            {child[role] && (
              <Branches child={child[role]} childPath={[...childPath, role]} layouts={nextLayouts} />
            )}
          </View>
        ))}
      </View>
    </>
  );
}

export function PedigreeTree({ pedigree }: { pedigree: Pedigree }): ReactNode {
  const layouts = countGenerations(pedigree) > TWO_COLUMNS.length ? THREE_COLUMNS : TWO_COLUMNS;
  return (
    <View>
      <View className="max-w-full flex-row items-center gap-2 self-start rounded-xl bg-field py-1 pl-1 pr-3">
        <NodeThumbnail node={pedigree.node} className="h-9 w-9 rounded-lg" />
        <Text variant="smallStrong" numberOfLines={1} className="shrink">
          {getNodeName(pedigree.node)}
        </Text>
      </View>
      <View className="flex-row pl-2">
        <Branches child={pedigree} childPath={[]} layouts={layouts} />
      </View>
    </View>
  );
}
