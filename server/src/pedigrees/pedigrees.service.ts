import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { getChickenById, getChickenPage, selectReadableChickens } from '../chickens/chickens.queries.js';
import type { ChickenDto } from '../chickens/chickens.schemas.js';
import type { Page, PageQuery } from '../common/pagination.js';
import {
  findNodesById,
  getNodeById,
  selectNamedNodes,
  selectOwnNodes,
  selectReadableNodes,
} from './nodes.queries.js';
import { ParentLink, type ParentRole } from './parent-link.entity.js';
import { buildLinkCountsCondition } from './parent-links.queries.js';
import { toPedigreeNodeDto } from './pedigrees.mappers.js';
import type { PedigreeDto } from './pedigrees.schemas.js';

/** Parents, grandparents and great-grandparents. */
const GENERATION_COUNT = 3;

const OFFSPRING_CONDITION = `chicken.id IN (SELECT link.child_id FROM parent_links link
  WHERE link.parent_id = :parentId AND ${buildLinkCountsCondition()})`;

@Injectable()
export class PedigreesService {
  constructor(private readonly manager: EntityManager) {}

  async getChickenPedigree(viewerId: string, chickenId: string): Promise<PedigreeDto> {
    await getNodeById(
      selectReadableNodes(this.manager, viewerId).andWhere(`node.kind = 'chicken'`),
      chickenId,
    );
    return this.loadPedigree(viewerId, chickenId);
  }

  async getAncestorPedigree(ownerId: string, ancestorId: string): Promise<PedigreeDto> {
    await getNodeById(selectOwnNodes(this.manager, ownerId, 'ancestor'), ancestorId);
    return this.loadPedigree(ownerId, ancestorId);
  }

  async listOffspring(viewerId: string, parentId: string, { cursor }: PageQuery): Promise<Page<ChickenDto>> {
    await getChickenById(selectReadableChickens(this.manager, viewerId), parentId);
    const query = selectReadableChickens(this.manager, viewerId).andWhere(OFFSPRING_CONDITION, { parentId });
    return getChickenPage(query, cursor);
  }

  /** The caller checks that the viewer may read `rootId`. */
  async loadPedigree(viewerId: string, rootId: string): Promise<PedigreeDto> {
    const links = await this.findTreeLinks(viewerId, rootId);
    const nodeIds = [rootId, ...links.map((link) => link.parentId)];
    const nodes = await findNodesById(selectNamedNodes(this.manager, viewerId), nodeIds);

    const buildTree = (nodeId: string, isPending: boolean, generation: number): PedigreeDto => {
      const buildParentTree = (role: ParentRole): PedigreeDto | null => {
        const parentLink = links.find((link) => link.childId === nodeId && link.role === role);
        if (!parentLink || generation === GENERATION_COUNT) return null;
        return buildTree(parentLink.parentId, parentLink.status === 'pending', generation + 1);
      };
      const node = toPedigreeNodeDto(nodes.get(nodeId));
      return { node, isPending, sire: buildParentTree('sire'), dam: buildParentTree('dam') };
    };
    return buildTree(rootId, false, 0);
  }

  private async findTreeLinks(viewerId: string, rootId: string): Promise<ParentLink[]> {
    const links: ParentLink[] = [];
    let childIds = [rootId];
    for (let generation = 0; generation < GENERATION_COUNT && childIds.length > 0; generation++) {
      const generationLinks = await this.manager
        .createQueryBuilder(ParentLink, 'link')
        .where(`link.child_id = ANY(:childIds) AND ${buildLinkCountsCondition()}`, { childIds, viewerId })
        .getMany();
      links.push(...generationLinks);
      childIds = generationLinks.map((link) => link.parentId);
    }
    return links;
  }
}
