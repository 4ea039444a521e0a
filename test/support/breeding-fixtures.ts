import { randomUUID } from 'node:crypto';
import { toPedigreeNode } from '@/components/pedigree/pedigree-nodes';
import type { Ancestor, Chicken, ClutchDetail, Pedigree, PedigreeNode } from '@/types/api';
import { addDays, getToday } from '@/utils/dates';
import { buildChicken, buildPage, buildUser, MY_USER_ID } from './fixtures';

const owner = buildUser({ id: MY_USER_ID });

export const buildOwnChicken = (overrides: Partial<Chicken> = {}) => buildChicken({ owner, ...overrides });

export const buildOwnNode = (overrides: Partial<Chicken> = {}) => toPedigreeNode(buildOwnChicken(overrides));

export function buildOwnChickenPage(chickens: Chicken[], nextCursor: string | null = null) {
  return { ...buildPage(chickens, nextCursor), totalCount: chickens.length, totalLikeCount: 0 };
}

export function buildAncestor(name: string): Ancestor {
  return { kind: 'ancestor', id: randomUUID(), name, sex: 'rooster', bandNumber: null, owner };
}

export function buildPedigree(node: PedigreeNode, overrides: Partial<Pedigree> = {}): Pedigree {
  return { node, isPending: false, sire: null, dam: null, ...overrides };
}

export function buildClutch({
  setDate = getToday(),
  ...overrides
}: Partial<ClutchDetail> = {}): ClutchDetail {
  return {
    id: randomUUID(),
    sire: buildOwnNode({ name: 'Thong Thae', sex: 'rooster' }),
    dam: buildOwnNode(),
    setDate,
    expectedHatchDate: addDays(setDate, 21),
    hatchDate: null,
    eggCount: 12,
    fertileCount: null,
    hatchedCount: null,
    hatchRate: null,
    note: null,
    chicks: [],
    ...overrides,
  };
}
