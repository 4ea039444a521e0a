import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { EntityManager, Not } from 'typeorm';
import { LIMITS } from '../common/limits.js';
import { ApiError, NotFoundError } from '../errors/api-error.js';
import { assertLineageAllowsEdit } from '../pedigrees/lineage-rules.js';
import { User } from '../users/user.entity.js';
import { deleteChickenMedia, replaceChickenMedia } from './chicken-media.js';
import type { CreateChickenRequest, UpdateChickenRequest } from './chicken-requests.schemas.js';
import { assertHatchDateNotInFuture, getPublicationStatus, resolveBreedOther } from './chicken-rules.js';
import { Chicken } from './chicken.entity.js';
import { getChickenById, selectReadableChickens } from './chickens.queries.js';
import type { ChickenDto } from './chickens.schemas.js';

async function assertBelowChickenLimit(manager: EntityManager, ownerId: string): Promise<void> {
  const chickenCount = await manager.countBy(Chicken, { ownerId, status: Not('deleted') });
  if (chickenCount >= LIMITS.chickensPerUser) {
    throw new ApiError('chicken_limit_reached', `A user can have at most ${LIMITS.chickensPerUser} chickens`);
  }
}

async function lockOwnChicken(manager: EntityManager, ownerId: string, chickenId: string): Promise<Chicken> {
  const chicken = await manager.findOne(Chicken, {
    where: { id: chickenId, ownerId, status: Not('deleted') },
    lock: { mode: 'for_no_key_update' },
  });
  if (!chicken) throw new NotFoundError('Chicken', chickenId);
  return chicken;
}

async function applyChickenUpdate(
  manager: EntityManager,
  ownerId: string,
  chickenId: string,
  { mediaIds, ...fields }: UpdateChickenRequest,
): Promise<ChickenDto> {
  const chicken = await lockOwnChicken(manager, ownerId, chickenId);
  await assertLineageAllowsEdit(manager, chicken, fields);
  const { breed, breedOther, isPublished } = { ...chicken, ...fields };
  await manager.update(Chicken, chickenId, {
    ...fields,
    breedOther: resolveBreedOther(breed, breedOther),
    status: chicken.status === 'hidden' ? 'hidden' : getPublicationStatus(isPublished),
  });
  if (mediaIds) await replaceChickenMedia(manager, chicken, mediaIds);
  return getChickenById(selectReadableChickens(manager, ownerId), chickenId);
}

@Injectable()
export class ChickenEditingService {
  constructor(private readonly manager: EntityManager) {}

  createChicken(ownerId: string, { clientId, ...request }: CreateChickenRequest): Promise<ChickenDto> {
    assertHatchDateNotInFuture(request.hatchDate);
    return this.manager.transaction(async (manager) => {
      // The lock serializes the clientId check, the limit check and a change of the owner's province.
      const { province } = await manager.findOneOrFail(User, {
        where: { id: ownerId },
        lock: { mode: 'for_no_key_update' },
      });
      const storedChicken = await manager.findOneBy(Chicken, { ownerId, clientId });
      if (storedChicken) return applyChickenUpdate(manager, ownerId, storedChicken.id, request);

      await assertBelowChickenLimit(manager, ownerId);
      const { mediaIds, ...fields } = request;
      const chicken = await manager.save(Chicken, {
        ...fields,
        ownerId,
        clientId,
        province,
        breedOther: resolveBreedOther(fields.breed, fields.breedOther),
        status: getPublicationStatus(fields.isPublished ?? true),
      });
      await replaceChickenMedia(manager, chicken, mediaIds);
      return getChickenById(selectReadableChickens(manager, ownerId), chicken.id);
    });
  }

  updateChicken(ownerId: string, chickenId: string, request: UpdateChickenRequest): Promise<ChickenDto> {
    if (request.hatchDate) assertHatchDateNotInFuture(request.hatchDate);
    return this.manager.transaction((manager) => applyChickenUpdate(manager, ownerId, chickenId, request));
  }

  deleteChicken(ownerId: string, chickenId: string): Promise<void> {
    return this.manager.transaction(async (manager) => {
      await lockOwnChicken(manager, ownerId, chickenId);
      // After a lost response the app keeps a form with this clientId. Releasing it lets that form be saved again.
      await manager.update(Chicken, chickenId, {
        status: 'deleted',
        isAutoHidden: false,
        clientId: randomUUID(),
      });
      await deleteChickenMedia(manager, chickenId);
    });
  }
}
