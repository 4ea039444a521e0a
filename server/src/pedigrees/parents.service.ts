import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { buildPage, DEFAULT_PAGE_SIZE, type Page } from '../common/pagination.js';
import { lockLineage } from './lineage-rules.js';
import { linkParent } from './link-parent.js';
import {
  applyNodeFilters,
  getNodeById,
  type NodeQuery,
  selectOwnNodes,
  selectParentCandidates,
  selectReadableNodes,
} from './nodes.queries.js';
import { getParentCandidate } from './parent-link-rules.js';
import { PARENT_ROLES, ParentLink } from './parent-link.entity.js';
import { type NodeKind, type NodeRow, toNamedNodeDto } from './pedigrees.mappers.js';
import type {
  NamedNodeDto,
  ParentCandidatesQuery,
  PedigreeDto,
  SetParentsRequest,
} from './pedigrees.schemas.js';
import { PedigreesService } from './pedigrees.service.js';

interface CandidateRow {
  node: NodeRow;
  isOwn: boolean;
  createdAt: Date;
}

const IS_OWN_EXPRESSION = '(node.owner_id = :viewerId)';

function listCandidateRows(
  query: NodeQuery,
  { cursor, ...filters }: ParentCandidatesQuery,
): Promise<CandidateRow[]> {
  applyNodeFilters(query, filters)
    .addSelect(IS_OWN_EXPRESSION, 'isOwn')
    .addSelect('node.created_at', 'createdAt')
    .andWhere(`node.sex <> 'unknown'`)
    .orderBy({ '"isOwn"': 'DESC', 'node.created_at': 'DESC', 'node.id': 'DESC' })
    .limit(DEFAULT_PAGE_SIZE + 1);
  if (cursor) {
    const [isOwn, createdAt, id] = cursor;
    const condition = `(${IS_OWN_EXPRESSION}, node.created_at, node.id) < (:isOwn, :createdAt, :id)`;
    query.andWhere(condition, { isOwn, createdAt, id });
  }
  return query.getRawMany<CandidateRow>();
}

@Injectable()
export class ParentsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly pedigrees: PedigreesService,
  ) {}

  /** Lists the user's own chickens and ancestors before the chickens of matched users, each newest first. */
  async listCandidates(userId: string, request: ParentCandidatesQuery): Promise<Page<NamedNodeDto>> {
    // A page of the user's own nodes needs no read of the matches and their chickens.
    const ownQuery = selectReadableNodes(this.manager, userId).andWhere(IS_OWN_EXPRESSION);
    const ownRows = await listCandidateRows(ownQuery, request);
    const rows =
      ownRows.length > DEFAULT_PAGE_SIZE
        ? ownRows
        : await listCandidateRows(selectParentCandidates(this.manager, userId), request);
    return buildPage(
      rows,
      (row) => toNamedNodeDto(row.node),
      (row) => [row.isOwn, row.createdAt, row.node.id],
    );
  }

  async setParents(
    userId: string,
    childKind: NodeKind,
    childId: string,
    request: SetParentsRequest,
  ): Promise<PedigreeDto> {
    await this.manager.transaction(async (manager) => {
      await lockLineage(manager);
      const child = await getNodeById(selectOwnNodes(manager, userId, childKind), childId);
      const links = await manager.findBy(ParentLink, { childId });
      for (const role of PARENT_ROLES) {
        const parentId = request[`${role}Id`];
        // The current parent stays valid when it is no longer a candidate, for example after an unmatch.
        const isCurrent = links.some((link) => link.role === role && link.parentId === parentId);
        if (parentId === undefined || isCurrent) continue;
        if (parentId === null) {
          await manager.delete(ParentLink, { childId, role });
        } else {
          const parent = await getParentCandidate(manager, userId, role, parentId);
          await linkParent(manager, { child, role, parent });
        }
      }
    });
    return this.pedigrees.loadPedigree(userId, childId);
  }
}
