import type { EntityManager } from 'typeorm';
import { FieldError } from '../errors/api-error.js';
import { findNodesById, selectParentCandidates } from './nodes.queries.js';
import { type ParentRole, SEX_BY_ROLE } from './parent-link.entity.js';
import { findAncestryLinks, findHatchDateBound } from './parent-links.queries.js';
import type { NodeRow } from './pedigrees.mappers.js';

export interface ProposedLink {
  child: NodeRow;
  role: ParentRole;
  parent: NodeRow;
}

export async function getParentCandidate(
  manager: EntityManager,
  userId: string,
  role: ParentRole,
  parentId: string,
): Promise<NodeRow> {
  const parent = (await findNodesById(selectParentCandidates(manager, userId), [parentId])).get(parentId);
  if (!parent) throw new FieldError('not_found', `${role}Id`, `Parent candidate ${parentId} was not found`);
  return parent;
}

export function assertSexFitsRole({ id, sex }: NodeRow, role: ParentRole): void {
  if (sex !== SEX_BY_ROLE[role]) {
    throw new FieldError(
      'parent_wrong_sex',
      `${role}Id`,
      `Expected a ${SEX_BY_ROLE[role]}, but the sex of ${id} is ${sex}`,
    );
  }
}

async function assertNoCycle(
  manager: EntityManager,
  viewerId: string | null,
  { child, role, parent }: ProposedLink,
): Promise<void> {
  const links = await findAncestryLinks(manager, viewerId, [parent.id]);
  if (parent.id === child.id || links.some((link) => link.parentId === child.id)) {
    throw new FieldError('pedigree_cycle', `${role}Id`, `${parent.id} would be its own ancestor`);
  }
}

async function assertHatchOrder(
  manager: EntityManager,
  viewerId: string | null,
  { child, role, parent }: ProposedLink,
): Promise<void> {
  const parentDate =
    parent.hatchDate ?? (await findHatchDateBound(manager, viewerId, parent.id, 'latestParent'));
  const childDate =
    child.hatchDate ?? (await findHatchDateBound(manager, viewerId, child.id, 'earliestOffspring'));
  if (parentDate && childDate && parentDate > childDate) {
    throw new FieldError(
      'parent_hatched_after_offspring',
      `${role}Id`,
      `${parent.id} hatched after its offspring`,
    );
  }
}

/** Needs the lineage lock. Checks against the links that count for `viewerId`; null means confirmed links only. */
export async function assertLinkIsValid(
  manager: EntityManager,
  viewerId: string | null,
  link: ProposedLink,
): Promise<void> {
  assertSexFitsRole(link.parent, link.role);
  await assertNoCycle(manager, viewerId, link);
  await assertHatchOrder(manager, viewerId, link);
}
