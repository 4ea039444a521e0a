import { Injectable } from '@nestjs/common';
import { difference } from 'es-toolkit';
import { Any, EntityManager, Not } from 'typeorm';
import { FieldError } from '../errors/api-error.js';
import { Chick } from './chick.entity.js';
import type { AddChicksRequest, UpdateChickRequest } from './chicks.schemas.js';
import { getChickLimit } from './clutch-rules.js';
import { lockOwnChick, lockOwnClutch } from './clutches.queries.js';
import type { ClutchDetailDto } from './clutches.schemas.js';
import { ClutchesService } from './clutches.service.js';

async function assertBandNumbersUnused(
  manager: EntityManager,
  clutchId: string,
  field: string,
  bandNumbers: string[],
): Promise<void> {
  const chick = await manager.findOneBy(Chick, { clutchId, bandNumber: Any(bandNumbers) });
  if (chick) {
    throw new FieldError(
      'band_number_taken',
      field,
      `A chick of this clutch has band number ${chick.bandNumber}`,
    );
  }
}

@Injectable()
export class ChicksService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clutches: ClutchesService,
  ) {}

  async addChicks(
    ownerId: string,
    clutchId: string,
    { clientId, bandNumbers }: AddChicksRequest,
  ): Promise<ClutchDetailDto> {
    await this.manager.transaction(async (manager) => {
      const clutch = await lockOwnClutch(manager, ownerId, clutchId);
      await manager.delete(Chick, { clutchId, clientId, bandNumber: Not(Any(bandNumbers)) });
      const storedChicks = await manager.findBy(Chick, { clutchId, clientId });
      const storedBandNumbers = storedChicks.map((chick) => chick.bandNumber);
      const newBandNumbers = difference(bandNumbers, storedBandNumbers);
      await assertBandNumbersUnused(manager, clutchId, 'bandNumbers', newBandNumbers);
      const chickCount = (await manager.countBy(Chick, { clutchId })) + newBandNumbers.length;
      const { field, count } = getChickLimit(clutch);
      if (chickCount > count) {
        throw new FieldError(
          'chick_count_too_high',
          'bandNumbers',
          `${chickCount} chicks exceed ${field}, ${count}`,
        );
      }
      const chicks = newBandNumbers.map((bandNumber) => ({ clutchId, clientId, bandNumber }));
      await manager.insert(Chick, chicks);
    });
    return this.clutches.getClutch(ownerId, clutchId);
  }

  async updateChick(ownerId: string, id: string, request: UpdateChickRequest): Promise<ClutchDetailDto> {
    const { clutchId } = await this.manager.transaction(async (manager) => {
      const { chick } = await lockOwnChick(manager, ownerId, id);
      if (request.bandNumber && request.bandNumber !== chick.bandNumber) {
        await assertBandNumbersUnused(manager, chick.clutchId, 'bandNumber', [request.bandNumber]);
      }
      return manager.save(Chick, { ...chick, ...request });
    });
    return this.clutches.getClutch(ownerId, clutchId);
  }

  async deleteChick(ownerId: string, id: string): Promise<void> {
    await this.manager.transaction(async (manager) => {
      await lockOwnChick(manager, ownerId, id);
      await manager.delete(Chick, id);
    });
  }
}
