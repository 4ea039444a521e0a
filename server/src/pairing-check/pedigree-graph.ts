import { groupBy } from 'es-toolkit';
import type { AncestryLink } from '../pedigrees/parent-links.queries.js';

export interface GraphNode {
  id: string;
  /** The node's index in the graph. */
  index: number;
  /** The parents on record: none, one or two. */
  parents: GraphNode[];
}

/** Nodes in topological order: every parent precedes its offspring. */
export type PedigreeGraph = GraphNode[];

/** Sorts `rootIds` and their ancestors with Kahn's algorithm. Returns null if `links` contain a cycle. */
export function buildPedigreeGraph(rootIds: string[], links: AncestryLink[]): PedigreeGraph | null {
  const linksByChildId = groupBy(links, (link) => link.childId);
  const linksByParentId = groupBy(links, (link) => link.parentId);
  const nodeIds = new Set([...rootIds, ...Object.keys(linksByParentId)]);
  const founderIds = [...nodeIds].filter((id) => !linksByChildId[id]);

  const graph: PedigreeGraph = founderIds.map((id, index) => ({ id, index, parents: [] }));
  const sortedParentsByChildId = new Map<string, GraphNode[]>();
  // The loop also visits the nodes that it appends.
  for (const node of graph) {
    for (const { childId } of linksByParentId[node.id] ?? []) {
      const parents = [...(sortedParentsByChildId.get(childId) ?? []), node];
      sortedParentsByChildId.set(childId, parents);
      if (parents.length === linksByChildId[childId]?.length) {
        graph.push({ id: childId, index: graph.length, parents });
      }
    }
  }
  return graph.length === nodeIds.size ? graph : null;
}

/** The lengths of the shortest and the longest line of descent between two nodes. */
export interface GenerationRange {
  min: number;
  max: number;
}

/** Returns the range for `nodeId` itself (0) and for each of its ancestors, by id. */
export function measureGenerations(graph: PedigreeGraph, nodeId: string): Map<string, GenerationRange> {
  const ranges = new Map([[nodeId, { min: 0, max: 0 }]]);
  for (const node of graph.toReversed()) {
    const range = ranges.get(node.id);
    if (!range) continue;
    for (const parent of node.parents) {
      const { min, max } = ranges.get(parent.id) ?? { min: Infinity, max: 0 };
      ranges.set(parent.id, { min: Math.min(min, range.min + 1), max: Math.max(max, range.max + 1) });
    }
  }
  return ranges;
}
