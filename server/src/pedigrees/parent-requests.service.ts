import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { buildPage, paginateNewestFirst } from '../common/pagination.js';
import { NotFoundError } from '../errors/api-error.js';
import { toUserSummaryDto } from '../users/users.mappers.js';
import { lockLineage } from './lineage-rules.js';
import { findNodesById, getNodeById, selectAllNodes, selectNamedNodes } from './nodes.queries.js';
import { assertLinkIsValid } from './parent-link-rules.js';
import { ParentLink } from './parent-link.entity.js';
import { findParentRequest, type ParentRequestRow, selectParentRequests } from './parent-requests.queries.js';
import type {
  ParentRequestDto,
  ParentRequestPageDto,
  ParentRequestsQuery,
} from './parent-requests.schemas.js';
import { type NodeRow, toPedigreeNodeDto } from './pedigrees.mappers.js';

function toParentRequestDto(row: ParentRequestRow, nodes: Map<string, NodeRow>): ParentRequestDto {
  return {
    id: row.id,
    status: row.status,
    role: row.role,
    parent: toPedigreeNodeDto(nodes.get(row.parentId)),
    child: toPedigreeNodeDto(nodes.get(row.childId)),
    requester: row.requester && toUserSummaryDto(row.requester),
    createdAt: row.createdAt.toISOString(),
  };
}

async function lockParentRequest(
  manager: EntityManager,
  userId: string,
  id: string,
): Promise<ParentRequestRow> {
  await lockLineage(manager);
  const request = await findParentRequest(manager, userId, id);
  if (!request) throw new NotFoundError('Parent request', id);
  return request;
}

@Injectable()
export class ParentRequestsService {
  constructor(private readonly manager: EntityManager) {}

  async listRequests(userId: string, { cursor, status }: ParentRequestsQuery): Promise<ParentRequestPageDto> {
    const query = selectParentRequests(this.manager, userId);
    const pendingCount = await query.clone().andWhere({ status: 'pending' }).getCount();
    if (status) query.andWhere({ status });
    const rows = await paginateNewestFirst(
      query,
      ['link.createdAt', 'link.id'],
      cursor,
    ).getRawMany<ParentRequestRow>();
    const nodeIds = rows.flatMap((row) => [row.childId, row.parentId]);
    const nodes = await findNodesById(selectNamedNodes(this.manager, userId), nodeIds);
    const page = buildPage(
      rows,
      (row) => toParentRequestDto(row, nodes),
      (row) => [row.createdAt, row.id],
    );
    return { ...page, pendingCount };
  }

  /** A pending link restricts nobody else, so the rules are checked again. */
  async confirmRequest(userId: string, id: string): Promise<void> {
    await this.manager.transaction(async (manager) => {
      const { childId, parentId, role } = await lockParentRequest(manager, userId, id);
      const child = await getNodeById(selectAllNodes(manager), childId);
      const parent = await getNodeById(selectAllNodes(manager), parentId);
      await assertLinkIsValid(manager, null, { child, role, parent });
      await manager.update(ParentLink, id, { status: 'confirmed' });
    });
  }

  /** Declines a pending request or revokes a confirmed one. */
  async deleteRequest(userId: string, id: string): Promise<void> {
    await this.manager.transaction(async (manager) => {
      await lockParentRequest(manager, userId, id);
      await manager.delete(ParentLink, id);
    });
  }
}
