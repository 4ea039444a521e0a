import type { EntityManager } from 'typeorm';
import type { ParentLink } from './parent-link.entity.js';

/** A link counts for everyone once it is confirmed, and before that only for the child's owner. */
export function buildLinkCountsCondition(viewerId = ':viewerId'): string {
  return `(link.status = 'confirmed' OR link.child_owner_id = ${viewerId})`;
}

/** False for the link of a deleted chicken without confirmed offspring. Such a link restricts no edit. */
export const LINK_IN_USE_CONDITION = `NOT EXISTS (SELECT 1 FROM chickens child
  WHERE child.id = link.child_id AND child.status = 'deleted'
    AND NOT EXISTS (SELECT 1 FROM parent_links WHERE parent_id = child.id AND parent_links.status = 'confirmed'))`;

export type AncestryLink = Pick<ParentLink, 'childId' | 'parentId' | 'status'>;

/** Returns the links of `nodeIds` and of all their ancestors. A null `viewerId` follows confirmed links only. */
export function findAncestryLinks(
  manager: EntityManager,
  viewerId: string | null,
  nodeIds: string[],
): Promise<AncestryLink[]> {
  // UNION discards the rows that were already found, so each link is followed once, not once for each path.
  return manager.query<AncestryLink[]>(
    `WITH RECURSIVE ancestry AS (
       SELECT link.child_id, link.parent_id, link.status FROM parent_links link
       WHERE link.child_id = ANY($1) AND ${buildLinkCountsCondition('$2')}
       UNION
       SELECT link.child_id, link.parent_id, link.status
       FROM ancestry JOIN parent_links link ON link.child_id = ancestry.parent_id
       WHERE ${buildLinkCountsCondition('$2')}
     )
     SELECT child_id AS "childId", parent_id AS "parentId", status FROM ancestry`,
    [nodeIds, viewerId],
  );
}

const HATCH_DATE_BOUNDS = {
  latestParent: { from: 'child_id', to: 'parent_id', aggregate: 'max' },
  earliestOffspring: { from: 'parent_id', to: 'child_id', aggregate: 'min' },
};

/**
 * Returns a bound that a node's relatives set for its hatch date. A name-only ancestor has no date, and the purge
 * erases that of a deleted user's chicken, so the traversal continues through both.
 * A null `viewerId` follows confirmed links only.
 */
export async function findHatchDateBound(
  manager: EntityManager,
  viewerId: string | null,
  nodeId: string,
  bound: keyof typeof HATCH_DATE_BOUNDS,
): Promise<string | null> {
  const { from, to, aggregate } = HATCH_DATE_BOUNDS[bound];
  const [{ hatchDate }] = await manager.query<[{ hatchDate: string | null }]>(
    `WITH RECURSIVE relatives (id, hatch_date) AS (
       SELECT $1::uuid, NULL::date
       UNION
       SELECT link.${to}, (SELECT chickens.hatch_date FROM chickens JOIN users owner ON owner.id = chickens.owner_id
         WHERE chickens.id = link.${to} AND owner.status <> 'deletion_requested')
       FROM relatives JOIN parent_links link ON link.${from} = relatives.id
       WHERE relatives.hatch_date IS NULL AND ${buildLinkCountsCondition('$2')} AND ${LINK_IN_USE_CONDITION}
     )
     SELECT to_char(${aggregate}(hatch_date), 'YYYY-MM-DD') AS "hatchDate" FROM relatives`,
    [nodeId, viewerId],
  );
  return hatchDate;
}
