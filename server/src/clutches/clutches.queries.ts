import type { EntityManager } from 'typeorm';
import { NotFoundError } from '../errors/api-error.js';
import { findNodesById, selectNamedNodes } from '../pedigrees/nodes.queries.js';
import type { NodeRow } from '../pedigrees/pedigrees.mappers.js';
import { Chick } from './chick.entity.js';
import { Clutch } from './clutch.entity.js';

/** Every write to a clutch or to its chicks takes this lock first. */
export async function lockOwnClutch(manager: EntityManager, ownerId: string, id: string): Promise<Clutch> {
  const clutch = await manager.findOne(Clutch, {
    where: { id, ownerId },
    lock: { mode: 'pessimistic_write' },
  });
  if (!clutch) throw new NotFoundError('Clutch', id);
  return clutch;
}

export async function getOwnChick(manager: EntityManager, ownerId: string, id: string): Promise<Chick> {
  const chick = await manager
    .createQueryBuilder(Chick, 'chick')
    .innerJoin(Clutch, 'clutch', 'clutch.id = chick.clutchId')
    .where('chick.id = :id AND clutch.ownerId = :ownerId', { id, ownerId })
    .getOne();
  if (!chick) throw new NotFoundError('Chick', id);
  return chick;
}

export async function lockOwnChick(
  manager: EntityManager,
  ownerId: string,
  id: string,
): Promise<{ chick: Chick; clutch: Clutch }> {
  const { clutchId } = await getOwnChick(manager, ownerId, id);
  const clutch = await lockOwnClutch(manager, ownerId, clutchId);
  // The chick may have changed while this transaction waited for the lock.
  return { chick: await getOwnChick(manager, ownerId, id), clutch };
}

export function findClutchParents(
  manager: EntityManager,
  ownerId: string,
  clutches: Pick<Clutch, 'sireId' | 'damId'>[],
): Promise<Map<string, NodeRow>> {
  const parentIds = clutches.flatMap(({ sireId, damId }) => [sireId, damId]);
  return findNodesById(selectNamedNodes(manager, ownerId), parentIds);
}
