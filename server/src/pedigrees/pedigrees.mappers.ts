import { type MediaRow, toMediaDto } from '../media/media.mappers.js';
import { toUserSummaryDto, type UserSummaryRow } from '../users/users.mappers.js';
import type { AncestorDto, NamedNodeDto, PedigreeChickenDto, PedigreeNodeDto } from './pedigrees.schemas.js';

interface AncestorRow extends Omit<AncestorDto, 'owner'> {
  owner: UserSummaryRow;
  hatchDate: null;
}

interface PedigreeChickenRow extends Omit<PedigreeChickenDto, 'owner' | 'cover'> {
  owner: UserSummaryRow;
  cover: MediaRow | null;
}

export type NodeRow = AncestorRow | PedigreeChickenRow;
export type NodeKind = NodeRow['kind'];

export function toAncestorDto({ id, name, sex, bandNumber, owner }: NodeRow): AncestorDto {
  return { kind: 'ancestor', id, name, sex, bandNumber, owner: toUserSummaryDto(owner) };
}

export function toNamedNodeDto(row: NodeRow): NamedNodeDto {
  if (row.kind === 'ancestor') return toAncestorDto(row);
  return { ...row, owner: toUserSummaryDto(row.owner), cover: row.cover && toMediaDto(row.cover, 'chicken') };
}

export function toPedigreeNodeDto(row: NodeRow | null | undefined): PedigreeNodeDto {
  return row ? toNamedNodeDto(row) : { kind: 'unnamed' };
}
