import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { Clutch } from '../clutches/clutch.entity.js';
import { LIMITS } from '../common/limits.js';
import { buildPage, type Page, paginateNewestFirst } from '../common/pagination.js';
import { lockKey } from '../database/advisory-locks.js';
import { ApiError, NotFoundError } from '../errors/api-error.js';
import { Ancestor } from './ancestor.entity.js';
import type { AncestorsQuery, CreateAncestorRequest, UpdateAncestorRequest } from './ancestors.schemas.js';
import { assertHasNoOffspring, lockLineage } from './lineage-rules.js';
import { applyNodeFilters, getNodeById, selectOwnNodes } from './nodes.queries.js';
import { ParentLink } from './parent-link.entity.js';
import { type NodeRow, toAncestorDto } from './pedigrees.mappers.js';
import type { AncestorDto } from './pedigrees.schemas.js';

async function lockOwnAncestor(manager: EntityManager, ownerId: string, id: string): Promise<Ancestor> {
  const ancestor = await manager.findOne(Ancestor, {
    where: { id, ownerId },
    lock: { mode: 'pessimistic_write' },
  });
  if (!ancestor) throw new NotFoundError('Ancestor', id);
  return ancestor;
}

async function applyAncestorUpdate(
  manager: EntityManager,
  ownerId: string,
  id: string,
  request: Partial<CreateAncestorRequest>,
): Promise<Ancestor> {
  const storedAncestor = await lockOwnAncestor(manager, ownerId, id);
  const ancestor = { ...storedAncestor, ...request };
  if (ancestor.sex !== storedAncestor.sex) {
    await lockLineage(manager);
    await assertHasNoOffspring(manager, storedAncestor);
  }
  return manager.save(Ancestor, ancestor);
}

@Injectable()
export class AncestorsService {
  constructor(private readonly manager: EntityManager) {}

  async listAncestors(ownerId: string, { cursor, ...filters }: AncestorsQuery): Promise<Page<AncestorDto>> {
    const query = applyNodeFilters(selectOwnNodes(this.manager, ownerId, 'ancestor'), filters);
    const rows = await paginateNewestFirst(query, ['node.created_at', 'node.id'], cursor)
      .addSelect('node.created_at', 'createdAt')
      .getRawMany<{ node: NodeRow; createdAt: Date }>();
    return buildPage(
      rows,
      (row) => toAncestorDto(row.node),
      (row) => [row.createdAt, row.node.id],
    );
  }

  async createAncestor(ownerId: string, request: CreateAncestorRequest): Promise<AncestorDto> {
    const { id } = await this.manager.transaction(async (manager) => {
      await lockKey(manager, `ancestors:${ownerId}`);
      const storedAncestor = await manager.findOneBy(Ancestor, { ownerId, clientId: request.clientId });
      if (storedAncestor) return applyAncestorUpdate(manager, ownerId, storedAncestor.id, request);
      if ((await manager.countBy(Ancestor, { ownerId })) >= LIMITS.ancestorsPerUser) {
        throw new ApiError(
          'ancestor_limit_reached',
          `A user can have at most ${LIMITS.ancestorsPerUser} ancestors`,
        );
      }
      return manager.save(Ancestor, { ...request, ownerId });
    });
    return this.getAncestor(ownerId, id);
  }

  async updateAncestor(ownerId: string, id: string, request: UpdateAncestorRequest): Promise<AncestorDto> {
    await this.manager.transaction((manager) => applyAncestorUpdate(manager, ownerId, id, request));
    return this.getAncestor(ownerId, id);
  }

  async deleteAncestor(ownerId: string, id: string): Promise<void> {
    await this.manager.transaction(async (manager) => {
      await lockOwnAncestor(manager, ownerId, id);
      await lockLineage(manager);
      const clutchConditions = [
        { ownerId, sireId: id },
        { ownerId, damId: id },
      ];
      if (await manager.existsBy(Clutch, clutchConditions)) {
        throw new ApiError('ancestor_in_use', `Ancestor ${id} is a parent of a clutch`);
      }
      await manager.delete(ParentLink, { childId: id });
      await manager.delete(ParentLink, { parentId: id });
      await manager.delete(Ancestor, id);
    });
  }

  private async getAncestor(ownerId: string, id: string): Promise<AncestorDto> {
    return toAncestorDto(await getNodeById(selectOwnNodes(this.manager, ownerId, 'ancestor'), id));
  }
}
