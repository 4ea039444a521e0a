import { Injectable } from '@nestjs/common';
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

@Injectable()
export class ChickenEditingService {
  constructor(private readonly manager: EntityManager) {}

  createChicken(ownerId: string, { mediaIds, ...fields }: CreateChickenRequest): Promise<ChickenDto> {
    assertHatchDateNotInFuture(fields.hatchDate);
    return this.manager.transaction(async (manager) => {
      // The lock serializes the clientId check, the limit check and a change of the owner's province.
      const { province } = await manager.findOneOrFail(User, {
        where: { id: ownerId },
        lock: { mode: 'for_no_key_update' },
      });
      const existingChicken = await manager.findOneBy(Chicken, { ownerId, clientId: fields.clientId });
      if (existingChicken)
        return getChickenById(selectReadableChickens(manager, ownerId), existingChicken.id);

      await this.assertBelowChickenLimit(manager, ownerId);
      const chicken = await manager.save(Chicken, {
        ...fields,
        ownerId,
        province,
        breedOther: resolveBreedOther(fields.breed, fields.breedOther),
        status: getPublicationStatus(fields.isPublished ?? true),
      });
      await replaceChickenMedia(manager, chicken, mediaIds);
      return getChickenById(selectReadableChickens(manager, ownerId), chicken.id);
    });
  }

  updateChicken(
    ownerId: string,
    chickenId: string,
    { mediaIds, ...fields }: UpdateChickenRequest,
  ): Promise<ChickenDto> {
    if (fields.hatchDate) assertHatchDateNotInFuture(fields.hatchDate);
    return this.manager.transaction(async (manager) => {
      const chicken = await this.lockOwnChicken(manager, ownerId, chickenId);
      await assertLineageAllowsEdit(manager, chicken, fields);
      const { breed, breedOther, isPublished } = { ...chicken, ...fields };
      await manager.update(Chicken, chickenId, {
        ...fields,
        breedOther: resolveBreedOther(breed, breedOther),
        status: chicken.status === 'hidden' ? 'hidden' : getPublicationStatus(isPublished),
      });
      if (mediaIds) await replaceChickenMedia(manager, chicken, mediaIds);
      return getChickenById(selectReadableChickens(manager, ownerId), chickenId);
    });
  }

  deleteChicken(ownerId: string, chickenId: string): Promise<void> {
    return this.manager.transaction(async (manager) => {
      await this.lockOwnChicken(manager, ownerId, chickenId);
      await manager.update(Chicken, chickenId, { status: 'deleted', isAutoHidden: false });
      await deleteChickenMedia(manager, chickenId);
    });
  }

  private async assertBelowChickenLimit(manager: EntityManager, ownerId: string): Promise<void> {
    const chickenCount = await manager.countBy(Chicken, { ownerId, status: Not('deleted') });
    if (chickenCount >= LIMITS.chickensPerUser) {
      throw new ApiError(
        'chicken_limit_reached',
        `A user can have at most ${LIMITS.chickensPerUser} chickens`,
      );
    }
  }

  private async lockOwnChicken(manager: EntityManager, ownerId: string, chickenId: string): Promise<Chicken> {
    const chicken = await manager.findOne(Chicken, {
      where: { id: chickenId, ownerId, status: Not('deleted') },
      lock: { mode: 'for_no_key_update' },
    });
    if (!chicken) throw new NotFoundError('Chicken', chickenId);
    return chicken;
  }
}
