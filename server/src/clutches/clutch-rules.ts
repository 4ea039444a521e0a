import dayjs from 'dayjs';
import type { EntityManager } from 'typeorm';
import { LIMITS } from '../common/limits.js';
import { assertDateNotInFuture } from '../common/record-dates.js';
import { FieldError } from '../errors/api-error.js';
import { lockLineage } from '../pedigrees/lineage-rules.js';
import { getNodeById, selectAllNodes } from '../pedigrees/nodes.queries.js';
import { assertSexFitsRole, getParentCandidate } from '../pedigrees/parent-link-rules.js';
import { PARENT_ROLES } from '../pedigrees/parent-link.entity.js';
import type { ClutchFields } from './clutches.schemas.js';

export function getExpectedHatchDate(setDate: string): string {
  return dayjs(setDate).add(LIMITS.incubationDays, 'day').format('YYYY-MM-DD');
}

/** Returns the last recorded count of a clutch, which bounds the number of its chicks. */
export function getChickLimit({ eggCount, fertileCount, hatchedCount }: ClutchFields): {
  field: keyof ClutchFields;
  count: number;
} {
  if (typeof hatchedCount === 'number') return { field: 'hatchedCount', count: hatchedCount };
  if (typeof fertileCount === 'number') return { field: 'fertileCount', count: fertileCount };
  return { field: 'eggCount', count: eggCount };
}

function assertDatesAreValid({ setDate, hatchDate }: ClutchFields): void {
  assertDateNotInFuture('setDate', setDate);
  if (!hatchDate) return;
  assertDateNotInFuture('hatchDate', hatchDate);
  if (hatchDate < setDate) {
    throw new FieldError(
      'hatch_date_before_set_date',
      'hatchDate',
      `${hatchDate} is before setDate, ${setDate}`,
    );
  }
}

function assertCountsAreValid({ eggCount, fertileCount, hatchedCount }: ClutchFields): void {
  if (fertileCount && fertileCount > eggCount) {
    throw new FieldError(
      'fertile_count_too_high',
      'fertileCount',
      `${fertileCount} exceeds eggCount, ${eggCount}`,
    );
  }
  const maxHatchedCount = fertileCount ?? eggCount;
  if (hatchedCount && hatchedCount > maxHatchedCount) {
    throw new FieldError(
      'hatched_count_too_high',
      'hatchedCount',
      `${hatchedCount} exceeds the ${maxHatchedCount} eggs that can hatch`,
    );
  }
}

/** Checks only what differs from `storedClutch`, so that a clutch stays editable after a parent becomes unavailable. */
async function assertParentsAreValid(
  manager: EntityManager,
  ownerId: string,
  clutch: ClutchFields,
  storedClutch?: ClutchFields,
): Promise<void> {
  for (const role of PARENT_ROLES) {
    const field = `${role}Id` as const;
    const isParentChanged = clutch[field] !== storedClutch?.[field];
    if (isParentChanged) {
      // Prevents the deletion of a name-only ancestor until the clutch has committed.
      await lockLineage(manager);
      assertSexFitsRole(await getParentCandidate(manager, ownerId, role, clutch[field]), role);
    }
    if (!isParentChanged && clutch.setDate === storedClutch?.setDate) continue;
    const { id, hatchDate } = await getNodeById(selectAllNodes(manager), clutch[field]);
    if (hatchDate && hatchDate > clutch.setDate) {
      throw new FieldError(
        'parent_hatched_after_offspring',
        field,
        `${id} hatched after setDate, ${clutch.setDate}`,
      );
    }
  }
}

export async function assertClutchIsValid(
  manager: EntityManager,
  ownerId: string,
  clutch: ClutchFields,
  storedClutch?: ClutchFields,
): Promise<void> {
  assertDatesAreValid(clutch);
  assertCountsAreValid(clutch);
  await assertParentsAreValid(manager, ownerId, clutch, storedClutch);
}
