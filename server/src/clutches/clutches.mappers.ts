import { type ChickenSummaryRow, toChickenSummaryDto } from '../chickens/chickens.mappers.js';
import { type NodeRow, toPedigreeNodeDto } from '../pedigrees/pedigrees.mappers.js';
import type { ChickDto } from './chicks.schemas.js';
import { getExpectedHatchDate } from './clutch-rules.js';
import type { Clutch } from './clutch.entity.js';
import type { ClutchDto, PairingDto } from './clutches.schemas.js';

export function toClutchDto(clutch: Clutch, parents: Map<string, NodeRow>): ClutchDto {
  return {
    id: clutch.id,
    sire: toPedigreeNodeDto(parents.get(clutch.sireId)),
    dam: toPedigreeNodeDto(parents.get(clutch.damId)),
    setDate: clutch.setDate,
    expectedHatchDate: getExpectedHatchDate(clutch.setDate),
    hatchDate: clutch.hatchDate,
    eggCount: clutch.eggCount,
    fertileCount: clutch.fertileCount,
    hatchedCount: clutch.hatchedCount,
    hatchRate: clutch.hatchedCount === null ? null : clutch.hatchedCount / clutch.eggCount,
    note: clutch.note,
  };
}

export interface ChickRow extends Omit<ChickDto, 'chicken'> {
  chicken: ChickenSummaryRow | null;
}

export function toChickDto({ id, bandNumber, note, chicken }: ChickRow): ChickDto {
  return { id, bandNumber, note, chicken: chicken && toChickenSummaryDto(chicken) };
}

export type PairingRow = Omit<PairingDto, 'sire' | 'dam' | 'hatchRate'> & Pick<Clutch, 'sireId' | 'damId'>;

export function toPairingDto(
  { sireId, damId, ...totals }: PairingRow,
  parents: Map<string, NodeRow>,
): PairingDto {
  return {
    ...totals,
    sire: toPedigreeNodeDto(parents.get(sireId)),
    dam: toPedigreeNodeDto(parents.get(damId)),
    hatchRate: totals.hatchedCount / totals.eggCount,
  };
}
