import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUserId } from '@/hooks/account/useAccount';
import type { PedigreeNode } from '@/types/api';
import { NodeRow } from './NodeRow';
import { getNodePath } from './pedigree-nodes';

/** A row that opens the node's screen, if it has one. */
export function NodeLink({ node, details }: { node: PedigreeNode; details?: string }): ReactNode {
  const path = getNodePath(node, useUserId());
  return <NodeRow node={node} details={details} onPress={path ? () => router.push(path) : undefined} />;
}
