import type { EntityManager, ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { buildNameOrBandNumberCondition } from '../chickens/name-or-band-number-search.js';
import { buildChickenVisibleCondition } from '../common/visibility.js';
import { NotFoundError } from '../errors/api-error.js';
import { buildMatchOpenCondition } from '../matches/match-access.js';
import { buildMediaJson } from '../media/media.queries.js';
import { User } from '../users/user.entity.js';
import { buildUserSummaryJson } from '../users/users.queries.js';
import type { NodeKind, NodeRow } from './pedigrees.mappers.js';
import type { NodeFilters } from './pedigrees.schemas.js';

/** A query with the aliases `node` and `owner`. Its raw rows are `{ node: NodeRow }`. */
export type NodeQuery = SelectQueryBuilder<ObjectLiteral>;

/** A name-only ancestor has the status `active`, so it is visible whenever its owner is. */
const NODES_TABLE = `(
  SELECT id, 'chicken'::text AS kind, owner_id, name, sex::text, band_number, created_at,
    status::text, breed, breed_other, hatch_date, flock_status::text
  FROM chickens
  UNION ALL
  SELECT id, 'ancestor'::text, owner_id, name, sex::text, band_number, created_at,
    'active'::text, NULL::text, NULL::text, NULL::date, NULL::text
  FROM ancestors)`;

const NODE_JSON = `json_build_object('kind', node.kind, 'id', node.id, 'name', node.name, 'sex', node.sex,
  'bandNumber', node.band_number, 'breed', node.breed, 'breedOther', node.breed_other,
  'hatchDate', node.hatch_date, 'flockStatus', node.flock_status, 'isDeleted', node.status = 'deleted',
  'owner', ${buildUserSummaryJson('owner')},
  'cover', (SELECT ${buildMediaJson('media')} FROM media WHERE chicken_id = node.id ORDER BY position LIMIT 1))`;

const VIEWER_AND_MATCHED_USER_IDS = `ARRAY(
  SELECT CASE WHEN match.user_a_id = :viewerId THEN match.user_b_id ELSE match.user_a_id END
  FROM matches match
  WHERE :viewerId IN (match.user_a_id, match.user_b_id) AND ${buildMatchOpenCondition('match')}
  UNION ALL SELECT CAST(:viewerId AS uuid))`;

const NODE_NOT_DELETED_CONDITION = `node.status <> 'deleted'`;

/** Applies no visibility rule, so its rows serve rule checks and never a response. */
export function selectAllNodes(manager: EntityManager): NodeQuery {
  return manager
    .createQueryBuilder()
    .select(NODE_JSON, 'node')
    .from(NODES_TABLE, 'node')
    .innerJoin(User, 'owner', 'owner.id = node.owner_id');
}

/** The nodes whose name the viewer sees: the visible ones, and all of the viewer's own. */
export function selectNamedNodes(manager: EntityManager, viewerId: string): NodeQuery {
  const condition = `(node.owner_id = :viewerId OR ${buildChickenVisibleCondition('node', 'owner')})`;
  return selectAllNodes(manager).where(condition, { viewerId });
}

export function selectReadableNodes(manager: EntityManager, viewerId: string): NodeQuery {
  return selectNamedNodes(manager, viewerId).andWhere(NODE_NOT_DELETED_CONDITION);
}

export function selectOwnNodes(manager: EntityManager, ownerId: string, kind: NodeKind): NodeQuery {
  return selectReadableNodes(manager, ownerId).andWhere('node.owner_id = :viewerId AND node.kind = :kind', {
    kind,
  });
}

/** The viewer's own nodes, deleted ones too, and the visible chickens of matched users. */
export function selectLinkableNodes(manager: EntityManager, viewerId: string): NodeQuery {
  return selectNamedNodes(manager, viewerId)
    .andWhere(`node.owner_id = ANY(${VIEWER_AND_MATCHED_USER_IDS})`)
    .andWhere(`(node.owner_id = :viewerId OR node.kind = 'chicken')`);
}

export function selectParentCandidates(manager: EntityManager, viewerId: string): NodeQuery {
  return selectLinkableNodes(manager, viewerId).andWhere(NODE_NOT_DELETED_CONDITION);
}

export function applyNodeFilters(nodeQuery: NodeQuery, { sex, query }: NodeFilters): NodeQuery {
  if (sex) nodeQuery.andWhere('node.sex = :sex', { sex });
  if (query) nodeQuery.andWhere(buildNameOrBandNumberCondition('node'), { query });
  return nodeQuery;
}

export async function findNodesById(query: NodeQuery, nodeIds: string[]): Promise<Map<string, NodeRow>> {
  const rows = await query.andWhere('node.id = ANY(:nodeIds)', { nodeIds }).getRawMany<{ node: NodeRow }>();
  return new Map(rows.map(({ node }) => [node.id, node]));
}

/** Throws `not_found` unless `query` selects the node. */
export async function getNodeById(query: NodeQuery, nodeId: string): Promise<NodeRow> {
  const node = (await findNodesById(query, [nodeId])).get(nodeId);
  if (!node) throw new NotFoundError('Chicken or ancestor', nodeId);
  return node;
}
