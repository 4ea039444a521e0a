import { Injectable } from '@nestjs/common';
import { sortBy } from 'es-toolkit';
import { EntityManager } from 'typeorm';
import {
  findNodesById,
  getNodeById,
  selectNamedNodes,
  selectReadableNodes,
} from '../pedigrees/nodes.queries.js';
import { assertSexFitsRole } from '../pedigrees/parent-link-rules.js';
import type { ParentRole } from '../pedigrees/parent-link.entity.js';
import { findAncestryLinks } from '../pedigrees/parent-links.queries.js';
import { type NodeRow, toPedigreeNodeDto } from '../pedigrees/pedigrees.mappers.js';
import { computeInbreedingCoefficient } from './inbreeding-coefficient.js';
import {
  MAX_LISTED_COMMON_ANCESTORS,
  type PairingCheckDto,
  type PairingCheckQuery,
  type PairingVerdict,
} from './pairing-check.schemas.js';
import {
  buildPedigreeGraph,
  type GenerationRange,
  measureGenerations,
  type PedigreeGraph,
} from './pedigree-graph.js';

type Ancestry = Map<string, GenerationRange>;

interface CommonAncestor {
  id: string;
  generationsFromSire: number;
  generationsFromDam: number;
}

function findCommonAncestors(sireAncestry: Ancestry, damAncestry: Ancestry): CommonAncestor[] {
  const commonAncestors = [...sireAncestry].flatMap(([id, sireRange]) => {
    const damRange = damAncestry.get(id);
    return damRange ? [{ id, generationsFromSire: sireRange.min, generationsFromDam: damRange.min }] : [];
  });
  return sortBy(commonAncestors, [
    (ancestor) => ancestor.generationsFromSire + ancestor.generationsFromDam,
    'id',
  ]);
}

function countKnownGenerations(ancestry: Ancestry): number {
  return [...ancestry.values()].reduce((count, range) => Math.max(count, range.max), 0);
}

function getVerdict(commonAncestorCount: number, knownGenerationCounts: number[]): PairingVerdict {
  if (commonAncestorCount > 0) return 'related';
  return knownGenerationCounts.includes(0) ? 'not_enough_records' : 'no_common_ancestor';
}

@Injectable()
export class PairingCheckService {
  constructor(private readonly manager: EntityManager) {}

  async checkPairing(viewerId: string, { sireId, damId }: PairingCheckQuery): Promise<PairingCheckDto> {
    const sireNode = await this.getPairMember(viewerId, 'sire', sireId);
    const damNode = await this.getPairMember(viewerId, 'dam', damId);
    const { graph, hasPendingLinks } = await this.loadGraph(viewerId, [sireId, damId]);

    const sireAncestry = measureGenerations(graph, sireId);
    const damAncestry = measureGenerations(graph, damId);
    const sire = { node: toPedigreeNodeDto(sireNode), generationsKnown: countKnownGenerations(sireAncestry) };
    const dam = { node: toPedigreeNodeDto(damNode), generationsKnown: countKnownGenerations(damAncestry) };
    const commonAncestors = findCommonAncestors(sireAncestry, damAncestry);
    return {
      verdict: getVerdict(commonAncestors.length, [sire.generationsKnown, dam.generationsKnown]),
      inbreedingCoefficient: computeInbreedingCoefficient(graph, sireId, damId),
      sire,
      dam,
      commonAncestors: await this.attachNodes(
        viewerId,
        commonAncestors.slice(0, MAX_LISTED_COMMON_ANCESTORS),
      ),
      commonAncestorCount: commonAncestors.length,
      hasPendingLinks,
    };
  }

  /** A chicken whose sex is not known yet can be checked in either role. */
  private async getPairMember(viewerId: string, role: ParentRole, nodeId: string): Promise<NodeRow> {
    const query = selectReadableNodes(this.manager, viewerId).andWhere(
      `(node.kind = 'chicken' OR node.owner_id = :viewerId)`,
    );
    const node = await getNodeById(query, nodeId);
    if (node.sex !== 'unknown') assertSexFitsRole(node, role);
    return node;
  }

  /**
   * Other users' edits ignore the viewer's pending links and can close a cycle with them.
   * The graph then consists of confirmed links only.
   */
  private async loadGraph(
    viewerId: string,
    rootIds: string[],
  ): Promise<{ graph: PedigreeGraph; hasPendingLinks: boolean }> {
    for (const pendingLinkOwnerId of [viewerId, null]) {
      const links = await findAncestryLinks(this.manager, pendingLinkOwnerId, rootIds);
      const graph = buildPedigreeGraph(rootIds, links);
      if (graph) return { graph, hasPendingLinks: links.some((link) => link.status === 'pending') };
    }
    throw new Error(`The confirmed ancestry of ${rootIds.join(' and ')} contains a cycle`);
  }

  private async attachNodes(
    viewerId: string,
    ancestors: CommonAncestor[],
  ): Promise<PairingCheckDto['commonAncestors']> {
    const nodeIds = ancestors.map((ancestor) => ancestor.id);
    const nodes = await findNodesById(selectNamedNodes(this.manager, viewerId), nodeIds);
    return ancestors.map(({ id, ...generations }) => ({
      node: toPedigreeNodeDto(nodes.get(id)),
      ...generations,
    }));
  }
}
