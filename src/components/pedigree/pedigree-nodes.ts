import { i18n } from '@/i18n/i18n';
import type { Chicken, Pedigree, PedigreeChicken, PedigreeNode } from '@/types/api';

export const PARENT_ROLES = ['sire', 'dam'] as const;
export const SEX_BY_ROLE = { sire: 'rooster', dam: 'hen' } as const;

export function toPedigreeNode(chicken: Chicken): PedigreeChicken {
  return { ...chicken, kind: 'chicken', cover: chicken.media[0] ?? null, isDeleted: false };
}

export function getNodeName(node: PedigreeNode): string {
  return node.kind === 'unnamed' ? i18n.t('pedigree.unnamed') : node.name;
}

/** Returns what a reader has to know beyond the name, if anything. */
export function getNodeStatus(node: PedigreeNode): string | undefined {
  if (node.kind === 'unnamed') return undefined;
  if (node.kind === 'ancestor') return i18n.t('pedigree.unverified');
  if (node.isDeleted) return i18n.t('pedigree.deleted');
  return node.flockStatus === 'in_flock' ? undefined : i18n.t(`catalog.flockStatuses.${node.flockStatus}`);
}

/** Returns the route that shows `node`, if the user can open one. */
export function getNodePath(node: PedigreeNode, userId: string | undefined): string | undefined {
  if (node.kind === 'chicken' && !node.isDeleted) return `/chicken/${node.id}`;
  return node.kind === 'ancestor' && node.owner.id === userId ? `/ancestors/${node.id}` : undefined;
}

/** Returns the route that sets the parents of `node`, if the user may do that. */
export function getParentsPath(node: PedigreeNode, userId: string | undefined): string | undefined {
  if (node.kind !== 'chicken') return getNodePath(node, userId);
  return node.owner.id === userId && !node.isDeleted ? `/chicken/${node.id}/parents` : undefined;
}

export function listAncestors({ sire, dam }: Pedigree): Pedigree[] {
  return [sire, dam].flatMap((parent) => (parent ? [parent, ...listAncestors(parent)] : []));
}

/** Counts the generations of the longest line above the root. */
export function countGenerations({ sire, dam }: Pedigree): number {
  return Math.max(...[sire, dam].map((parent) => (parent ? 1 + countGenerations(parent) : 0)));
}
