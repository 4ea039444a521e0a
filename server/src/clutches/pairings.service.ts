import { Injectable } from '@nestjs/common';
import { EntityManager, IsNull, Not } from 'typeorm';
import { buildPage, DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '../common/pagination.js';
import { Clutch } from './clutch.entity.js';
import { type PairingRow, toPairingDto } from './clutches.mappers.js';
import { findClutchParents } from './clutches.queries.js';
import type { PairingDto } from './clutches.schemas.js';

const LAST_SET_DATE = 'max(clutch.set_date)';
const LAST_CLUTCH_ID = '(array_agg(clutch.id ORDER BY clutch.set_date DESC, clutch.id DESC))[1]';

@Injectable()
export class PairingsService {
  constructor(private readonly manager: EntityManager) {}

  /** An incubating clutch has no result yet, so it does not lower the hatch rate. */
  async listPairings(ownerId: string, { cursor }: PageQuery): Promise<Page<PairingDto>> {
    const query = this.manager
      .createQueryBuilder(Clutch, 'clutch')
      .select('clutch.sireId', 'sireId')
      .addSelect('clutch.damId', 'damId')
      .addSelect(LAST_CLUTCH_ID, 'lastClutchId')
      .addSelect(`to_char(${LAST_SET_DATE}, 'YYYY-MM-DD')`, 'lastSetDate')
      .addSelect('count(*)::int', 'clutchCount')
      .addSelect('sum(clutch.egg_count)::int', 'eggCount')
      .addSelect('sum(clutch.hatched_count)::int', 'hatchedCount')
      .where({ ownerId, hatchedCount: Not(IsNull()) })
      .groupBy('clutch.sireId')
      .addGroupBy('clutch.damId')
      .orderBy(LAST_SET_DATE, 'DESC')
      .addOrderBy(LAST_CLUTCH_ID, 'DESC')
      .limit(DEFAULT_PAGE_SIZE + 1);
    if (cursor) {
      const [cursorDate, cursorId] = cursor;
      query.having(`(${LAST_SET_DATE}, ${LAST_CLUTCH_ID}) < (:cursorDate, :cursorId)`, {
        cursorDate,
        cursorId,
      });
    }
    const rows = await query.getRawMany<PairingRow>();
    const parents = await findClutchParents(this.manager, ownerId, rows);
    return buildPage(
      rows,
      (row) => toPairingDto(row, parents),
      (row) => [row.lastSetDate, row.lastClutchId],
    );
  }
}
