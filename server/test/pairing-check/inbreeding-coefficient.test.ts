import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { computeInbreedingCoefficient } from '../../src/pairing-check/inbreeding-coefficient.js';
import { buildPedigreeGraph } from '../../src/pairing-check/pedigree-graph.js';

/** `parentIndexes[index]` lists the parents of node `index`, which all have a lower index. */
function computeForLastPair(parentIndexes) {
  const links = parentIndexes.flatMap((parents, child) =>
    parents.map((parent) => ({ childId: `n${child}`, parentId: `n${parent}` })),
  );
  const nodeIds = parentIndexes.map((_parents, index) => `n${index}`);
  return computeInbreedingCoefficient(buildPedigreeGraph(nodeIds, links), nodeIds.at(-1), nodeIds.at(-2));
}

/** The recursive definition of kinship, whose cost grows with the number of paths. */
function computeReferenceKinship(parentIndexes, first, second) {
  const parents = parentIndexes[Math.max(first, second)];
  if (first !== second) {
    return (
      sumBy(parents, (parent) => computeReferenceKinship(parentIndexes, parent, Math.min(first, second))) / 2
    );
  }
  return parents.length < 2 ? 0.5 : (1 + computeReferenceKinship(parentIndexes, parents[0], parents[1])) / 2;
}

it('equals the recursive definition on random pedigrees', () => {
  const pedigrees = fc.tuple(
    ...range(12).map((index) => fc.subarray(range(index), { maxLength: Math.min(index, 2) })),
  );

  fc.assert(
    fc.property(pedigrees, (parentIndexes) => {
      expect(computeForLastPair(parentIndexes)).toBe(computeReferenceKinship(parentIndexes, 10, 11));
    }),
    { numRuns: 500 },
  );
});

it('approaches 1 over 1,000 generations of full siblings', () => {
  const parentIndexes = range(2000).map((index) => {
    const sireIndex = index - (index % 2) - 2;
    return sireIndex < 0 ? [] : [sireIndex, sireIndex + 1];
  });

  expect(computeForLastPair(parentIndexes)).toBeCloseTo(1, 12);
});

it('handles a line that is deeper than the call stack', () => {
  const parentIndexes = range(50_000).map((index) => (index === 0 ? [] : [index - 1]));

  expect(computeForLastPair(parentIndexes)).toBeCloseTo(0.25, 12);
});
