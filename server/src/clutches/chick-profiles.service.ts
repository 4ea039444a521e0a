import { Injectable } from '@nestjs/common';
import { EntityManager, Not } from 'typeorm';
import { Chicken } from '../chickens/chicken.entity.js';
import { getBangkokToday } from '../common/bangkok-time.js';
import { FieldError } from '../errors/api-error.js';
import { lockLineage } from '../pedigrees/lineage-rules.js';
import { linkParent } from '../pedigrees/link-parent.js';
import {
  findNodesById,
  getNodeById,
  selectLinkableNodes,
  selectOwnNodes,
} from '../pedigrees/nodes.queries.js';
import { PARENT_ROLES, type ParentRole, SEX_BY_ROLE } from '../pedigrees/parent-link.entity.js';
import { type NodeRow, toNamedNodeDto } from '../pedigrees/pedigrees.mappers.js';
import { Chick } from './chick.entity.js';
import type { ChickPrefillDto } from './chicks.schemas.js';
import { getExpectedHatchDate } from './clutch-rules.js';
import { Clutch } from './clutch.entity.js';
import { getOwnChick, lockOwnChick } from './clutches.queries.js';
import type { ClutchDetailDto } from './clutches.schemas.js';
import { ClutchesService } from './clutches.service.js';

/** A parent is null once it cannot be linked: its match has ended, it is not visible, or its sex was changed. */
async function findLinkableParents(
  manager: EntityManager,
  clutch: Clutch,
): Promise<Record<ParentRole, NodeRow | null>> {
  const nodes = await findNodesById(selectLinkableNodes(manager, clutch.ownerId), [
    clutch.sireId,
    clutch.damId,
  ]);
  const findParent = (role: ParentRole): NodeRow | null => {
    const node = nodes.get(clutch[`${role}Id`]);
    return node?.sex === SEX_BY_ROLE[role] ? node : null;
  };
  return { sire: findParent('sire'), dam: findParent('dam') };
}

function inferBreed(parents: (NodeRow | null)[]): Pick<ChickPrefillDto, 'breed' | 'breedOther'> {
  const chickens = parents.filter((parent) => parent?.kind === 'chicken');
  const { breed, breedOther } = chickens[0] ?? { breed: null, breedOther: null };
  const isPurebred = chickens.every(
    (chicken) => chicken.breed === breed && chicken.breedOther === breedOther,
  );
  return isPurebred ? { breed, breedOther } : { breed: 'mixed', breedOther: null };
}

/** Never in the future, which the chicken editor would reject for a clutch that hatched early. */
function inferHatchDate({ hatchDate, setDate }: Clutch): string {
  const [expectedDate, today] = [getExpectedHatchDate(setDate), getBangkokToday()];
  return hatchDate ?? (expectedDate < today ? expectedDate : today);
}

/** A chick whose profile was deleted can get a new one. */
async function assertNeitherIsLinked(manager: EntityManager, chick: Chick, chickenId: string): Promise<void> {
  if (chick.chickenId && (await manager.existsBy(Chicken, { id: chick.chickenId, status: Not('deleted') }))) {
    throw new FieldError(
      'chick_already_linked',
      'chickenId',
      `Chick ${chick.id} is linked to chicken ${chick.chickenId}`,
    );
  }
  if (await manager.existsBy(Chick, { chickenId })) {
    throw new FieldError(
      'chick_already_linked',
      'chickenId',
      `Chicken ${chickenId} is linked to another chick`,
    );
  }
}

@Injectable()
export class ChickProfilesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clutches: ClutchesService,
  ) {}

  async getPrefill(ownerId: string, chickId: string): Promise<ChickPrefillDto> {
    const { clutchId, bandNumber } = await getOwnChick(this.manager, ownerId, chickId);
    const clutch = await this.manager.findOneByOrFail(Clutch, { id: clutchId });
    const { sire, dam } = await findLinkableParents(this.manager, clutch);
    return {
      ...inferBreed([sire, dam]),
      bandNumber,
      hatchDate: inferHatchDate(clutch),
      sire: sire && toNamedNodeDto(sire),
      dam: dam && toNamedNodeDto(dam),
    };
  }

  /** Records that `chickenId` is the chick's profile, and gives it the parents of the clutch. */
  async linkChicken(ownerId: string, chickId: string, chickenId: string): Promise<ClutchDetailDto> {
    const clutchId = await this.manager.transaction(async (manager) => {
      const { chick, clutch } = await lockOwnChick(manager, ownerId, chickId);
      if (chick.chickenId === chickenId) return clutch.id;
      // A chicken edit locks the row before the lineage; the same order here prevents a deadlock.
      await manager.findOne(Chicken, {
        where: { id: chickenId, ownerId },
        lock: { mode: 'pessimistic_read' },
      });
      await lockLineage(manager);
      const child = await getNodeById(selectOwnNodes(manager, ownerId, 'chicken'), chickenId);
      await assertNeitherIsLinked(manager, chick, chickenId);

      await manager.update(Chick, chickId, { chickenId });
      const parents = await findLinkableParents(manager, clutch);
      for (const role of PARENT_ROLES) {
        const parent = parents[role];
        if (parent) await linkParent(manager, { child, role, parent });
      }
      return clutch.id;
    });
    return this.clutches.getClutch(ownerId, clutchId);
  }
}
