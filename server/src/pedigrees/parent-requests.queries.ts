import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { buildUserVisibleCondition } from '../common/visibility.js';
import { User } from '../users/user.entity.js';
import type { UserSummaryRow } from '../users/users.mappers.js';
import { buildUserSummaryJson } from '../users/users.queries.js';
import { ParentLink } from './parent-link.entity.js';
import { LINK_IN_USE_CONDITION } from './parent-links.queries.js';

export interface ParentRequestRow extends Omit<ParentLink, 'childOwnerId' | 'parentOwnerId'> {
  requester: UserSummaryRow | null;
}

const REQUESTER_VISIBLE_CONDITION = buildUserVisibleCondition('requester');

/**
 * Selects other users' links to the viewer's chickens, as `ParentRequestRow`.
 * A confirmed link stays listed after a block, so that the viewer can still revoke it.
 */
export function selectParentRequests(
  manager: EntityManager,
  viewerId: string,
): SelectQueryBuilder<ParentLink> {
  return manager
    .createQueryBuilder(ParentLink, 'link')
    .innerJoin(User, 'requester', 'requester.id = link.childOwnerId')
    .select(
      `link.id AS id, link.status AS status, link.role AS role, link.created_at AS "createdAt",
       link.child_id AS "childId", link.parent_id AS "parentId",
       CASE WHEN ${REQUESTER_VISIBLE_CONDITION} THEN ${buildUserSummaryJson('requester')} END AS requester`,
    )
    .where('link.parentOwnerId = :viewerId AND link.parentOwnerId <> link.childOwnerId', { viewerId })
    .andWhere(`(link.status = 'confirmed' OR ${REQUESTER_VISIBLE_CONDITION})`)
    .andWhere(LINK_IN_USE_CONDITION);
}

export function findParentRequest(
  manager: EntityManager,
  viewerId: string,
  id: string,
): Promise<ParentRequestRow | undefined> {
  return selectParentRequests(manager, viewerId).andWhere({ id }).getRawOne<ParentRequestRow>();
}
