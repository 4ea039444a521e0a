import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { buildChickenSummaryJson } from '../chickens/chickens.queries.js';
import { buildPage, type Page, type PageQuery, paginateNewestFirst } from '../common/pagination.js';
import { lockKey } from '../database/advisory-locks.js';
import { FieldError, NotFoundError } from '../errors/api-error.js';
import { Chick } from './chick.entity.js';
import type { ChickDto } from './chicks.schemas.js';
import { assertClutchIsValid, getChickLimit } from './clutch-rules.js';
import { Clutch } from './clutch.entity.js';
import { cancelHatchReminder, scheduleHatchReminder } from './clutches.jobs.js';
import { type ChickRow, toChickDto, toClutchDto } from './clutches.mappers.js';
import { findClutchParents, lockOwnClutch } from './clutches.queries.js';
import type {
  ClutchDetailDto,
  ClutchDto,
  CreateClutchRequest,
  UpdateClutchRequest,
} from './clutches.schemas.js';

/** Sorts A-9 before A-10. */
const bandNumberCollator = new Intl.Collator('th', { numeric: true });

async function applyClutchUpdate(
  manager: EntityManager,
  ownerId: string,
  id: string,
  request: UpdateClutchRequest,
): Promise<Clutch> {
  const storedClutch = await lockOwnClutch(manager, ownerId, id);
  const clutch = { ...storedClutch, ...request };
  await assertClutchIsValid(manager, ownerId, clutch, storedClutch);
  const chickCount = await manager.countBy(Chick, { clutchId: id });
  const { field, count } = getChickLimit(clutch);
  if (chickCount > count) {
    throw new FieldError(
      'chick_count_too_high',
      field,
      `${count} is less than the clutch's ${chickCount} chicks`,
    );
  }
  if (clutch.setDate !== storedClutch.setDate) await scheduleHatchReminder(manager, id, clutch.setDate);
  return manager.save(Clutch, clutch);
}

@Injectable()
export class ClutchesService {
  constructor(private readonly manager: EntityManager) {}

  async listClutches(ownerId: string, { cursor }: PageQuery): Promise<Page<ClutchDto>> {
    const query = this.manager.createQueryBuilder(Clutch, 'clutch').where({ ownerId });
    const clutches = await paginateNewestFirst(query, ['clutch.setDate', 'clutch.id'], cursor).getMany();
    const parents = await findClutchParents(this.manager, ownerId, clutches);
    return buildPage(
      clutches,
      (clutch) => toClutchDto(clutch, parents),
      (clutch) => [clutch.setDate, clutch.id],
    );
  }

  async getClutch(ownerId: string, id: string): Promise<ClutchDetailDto> {
    const clutch = await this.manager.findOneBy(Clutch, { id, ownerId });
    if (!clutch) throw new NotFoundError('Clutch', id);
    const [parents, chicks] = await Promise.all([
      findClutchParents(this.manager, ownerId, [clutch]),
      this.listChicks(clutch),
    ]);
    return { ...toClutchDto(clutch, parents), chicks };
  }

  async createClutch(ownerId: string, request: CreateClutchRequest): Promise<ClutchDetailDto> {
    const { id } = await this.manager.transaction(async (manager) => {
      await lockKey(manager, `clutches:${ownerId}:${request.clientId}`);
      const storedClutch = await manager.findOneBy(Clutch, { ownerId, clientId: request.clientId });
      if (storedClutch) return applyClutchUpdate(manager, ownerId, storedClutch.id, request);
      await assertClutchIsValid(manager, ownerId, request);
      const clutch = await manager.save(Clutch, { ...request, ownerId });
      await scheduleHatchReminder(manager, clutch.id, clutch.setDate);
      return clutch;
    });
    return this.getClutch(ownerId, id);
  }

  async updateClutch(ownerId: string, id: string, request: UpdateClutchRequest): Promise<ClutchDetailDto> {
    await this.manager.transaction((manager) => applyClutchUpdate(manager, ownerId, id, request));
    return this.getClutch(ownerId, id);
  }

  /** Profiles that were created from its chicks stay, with their parents. */
  async deleteClutch(ownerId: string, id: string): Promise<void> {
    await this.manager.transaction(async (manager) => {
      await lockOwnClutch(manager, ownerId, id);
      await manager.delete(Clutch, id);
      await cancelHatchReminder(manager, id);
    });
  }

  private async listChicks({ id: clutchId, ownerId: viewerId }: Clutch): Promise<ChickDto[]> {
    const rows = await this.manager
      .createQueryBuilder(Chick, 'chick')
      .select('chick.id', 'id')
      .addSelect('chick.bandNumber', 'bandNumber')
      .addSelect('chick.note', 'note')
      .addSelect(buildChickenSummaryJson('chick.chicken_id'), 'chicken')
      .where('chick.clutchId = :clutchId', { clutchId, viewerId })
      .getRawMany<ChickRow>();
    return rows
      .map(toChickDto)
      .sort((first, second) => bandNumberCollator.compare(first.bandNumber, second.bandNumber));
  }
}
