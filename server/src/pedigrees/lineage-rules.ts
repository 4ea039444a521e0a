import type { EntityManager } from 'typeorm';
import type { Chicken } from '../chickens/chicken.entity.js';
import { lockKey } from '../database/advisory-locks.js';
import { FieldError } from '../errors/api-error.js';
import { ParentLink } from './parent-link.entity.js';
import { findHatchDateBound, LINK_IN_USE_CONDITION } from './parent-links.queries.js';

type EditedChicken = Pick<Chicken, 'id' | 'ownerId' | 'sex' | 'hatchDate'>;

/** One lock for the whole graph: two edits that share no node and no owner can still close a cycle together. */
export async function lockLineage(manager: EntityManager): Promise<void> {
  await lockKey(manager, 'lineage');
}

/** Needs the lineage lock. Rejects a change of sex for a chicken or a name-only ancestor that is a parent. */
export async function assertHasNoOffspring(
  manager: EntityManager,
  { id, sex }: Pick<Chicken, 'id' | 'sex'>,
): Promise<void> {
  const hasOffspring = await manager
    .createQueryBuilder(ParentLink, 'link')
    .where({ parentId: id, status: 'confirmed' })
    .andWhere(LINK_IN_USE_CONDITION)
    .getExists();
  if (hasOffspring) {
    throw new FieldError('parent_wrong_sex', 'sex', `Expected ${sex}, because ${id} has offspring`);
  }
}

async function assertHatchDateInBounds(
  manager: EntityManager,
  { id, ownerId }: EditedChicken,
  hatchDate: string,
): Promise<void> {
  const minDate = await findHatchDateBound(manager, ownerId, id, 'latestParent');
  if (minDate && hatchDate < minDate) {
    throw new FieldError(
      'parent_hatched_after_offspring',
      'hatchDate',
      `${hatchDate} is before a parent's hatch date`,
    );
  }
  const maxDate = await findHatchDateBound(manager, ownerId, id, 'earliestOffspring');
  if (maxDate && hatchDate > maxDate) {
    throw new FieldError(
      'parent_hatched_after_offspring',
      'hatchDate',
      `${hatchDate} is after an offspring's hatch date`,
    );
  }
}

/** Call it in the transaction that updates `chicken`, with the stored row and the requested values. */
export async function assertLineageAllowsEdit(
  manager: EntityManager,
  chicken: EditedChicken,
  { sex = chicken.sex, hatchDate = chicken.hatchDate }: Partial<Pick<Chicken, 'sex' | 'hatchDate'>>,
): Promise<void> {
  if (sex === chicken.sex && hatchDate === chicken.hatchDate) return;
  await lockLineage(manager);
  if (sex !== chicken.sex) await assertHasNoOffspring(manager, chicken);
  if (hatchDate !== chicken.hatchDate) await assertHatchDateInBounds(manager, chicken, hatchDate);
}
