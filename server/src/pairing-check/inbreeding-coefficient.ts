import { sumBy } from 'es-toolkit';
import type { GraphNode, PedigreeGraph } from './pedigree-graph.js';

/** Returns the expected fraction of the genes of `node` that comes from each node, by index. */
function computeContributions(graph: PedigreeGraph, node: GraphNode): Float64Array {
  const contributions = new Float64Array(node.index + 1);
  contributions[node.index] = 1;
  for (let index = node.index; index >= 0; index--) {
    for (const parent of graph[index]!.parents) contributions[parent.index]! += contributions[index]! / 2;
  }
  return contributions;
}

/** An unknown parent counts as unrelated, so fewer than two parents give 0. */
function computeKinship(graph: PedigreeGraph, variances: number[], [first, second]: GraphNode[]): number {
  if (!first || !second) return 0;
  const firstContributions = computeContributions(graph, first);
  const secondContributions = computeContributions(graph, second);
  let relationship = 0;
  for (let index = Math.min(first.index, second.index); index >= 0; index--) {
    relationship += firstContributions[index]! * secondContributions[index]! * variances[index]!;
  }
  return relationship / 2;
}

/**
 * Returns Wright's inbreeding coefficient of an offspring of the two nodes.
 *
 * The additive relationship matrix factors as A = L·D·Lᵀ, where a row of L holds a node's contributions and
 * D holds the Mendelian sampling variances. A row takes one pass over the graph, whatever the number of paths.
 */
export function computeInbreedingCoefficient(graph: PedigreeGraph, sireId: string, damId: string): number {
  const coefficients: number[] = [];
  const variances: number[] = [];
  for (const { parents } of graph) {
    coefficients.push(computeKinship(graph, variances, parents));
    variances.push(1 - sumBy(parents, (parent) => (1 + coefficients[parent.index]!) / 4));
  }
  const pair = graph.filter(({ id }) => id === sireId || id === damId);
  // Rounding can exceed 1 after hundreds of inbred generations.
  return Math.min(computeKinship(graph, variances, pair), 1);
}
