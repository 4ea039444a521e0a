import { Injectable } from '@nestjs/common';
import { difference } from 'es-toolkit';
import { Any, EntityManager, Not } from 'typeorm';
import { Chicken } from '../chickens/chicken.entity.js';
import { getChickenById, selectReadableChickens } from '../chickens/chickens.queries.js';
import { buildPage, type Page, type PageQuery, paginateNewestFirst } from '../common/pagination.js';
import { assertDateNotInFuture } from '../common/record-dates.js';
import { lockKey } from '../database/advisory-locks.js';
import { FieldError, NotFoundError } from '../errors/api-error.js';
import { HealthRecord } from './health-record.entity.js';
import { scheduleHealthReminder } from './health-records.jobs.js';
import { selectHealthRecords } from './health-records.queries.js';
import type {
  CreateHealthRecordsRequest,
  HealthRecordBatchDto,
  HealthRecordDto,
  HealthRecordFields,
  HealthSummaryDto,
  UpdateHealthRecordRequest,
} from './health-records.schemas.js';

function assertDatesAreValid({ date, nextDueDate }: HealthRecordFields): void {
  assertDateNotInFuture('date', date);
  if (nextDueDate && nextDueDate <= date) {
    throw new FieldError('due_date_too_early', 'nextDueDate', `${nextDueDate} is not after date, ${date}`);
  }
}

async function assertOwnsChickens(
  manager: EntityManager,
  ownerId: string,
  chickenIds: string[],
): Promise<void> {
  const chickens = await manager.find(Chicken, {
    select: { id: true },
    where: { id: Any(chickenIds), ownerId, status: Not('deleted') },
  });
  const ownIds = chickens.map((chicken) => chicken.id);
  const [missingId] = difference(chickenIds, ownIds);
  if (missingId) throw new NotFoundError('Chicken', missingId);
}

@Injectable()
export class HealthRecordsService {
  constructor(private readonly manager: EntityManager) {}

  async listRecords(
    ownerId: string,
    chickenId: string,
    { cursor }: PageQuery,
  ): Promise<Page<HealthRecordDto>> {
    await assertOwnsChickens(this.manager, ownerId, [chickenId]);
    const query = selectHealthRecords(this.manager, ownerId).andWhere({ chickenId });
    const records = await paginateNewestFirst(
      query,
      ['record.date', 'record.id'],
      cursor,
    ).getRawMany<HealthRecordDto>();
    return buildPage(
      records,
      (record) => record,
      (record) => [record.date, record.id],
    );
  }

  async getSummary(viewerId: string, chickenId: string): Promise<HealthSummaryDto> {
    await getChickenById(selectReadableChickens(this.manager, viewerId), chickenId);
    const items = await this.manager
      .createQueryBuilder(HealthRecord, 'record')
      .select('record.type', 'type')
      .addSelect(`to_char(max(record.date), 'YYYY-MM-DD')`, 'lastDate')
      .addSelect('count(*)::int', 'recordCount')
      .where({ chickenId })
      .groupBy('record.type')
      .orderBy('max(record.date)', 'DESC')
      .addOrderBy('record.type')
      .getRawMany<HealthSummaryDto['items'][number]>();
    return { items };
  }

  async createRecords(
    ownerId: string,
    { chickenIds, clientId, ...fields }: CreateHealthRecordsRequest,
  ): Promise<HealthRecordBatchDto> {
    await this.manager.transaction(async (manager) => {
      await lockKey(manager, `health-records:${ownerId}:${clientId}`);
      await assertOwnsChickens(manager, ownerId, chickenIds);
      assertDatesAreValid(fields);
      const records = chickenIds.map((chickenId) => ({ ...fields, ownerId, clientId, chickenId }));
      await manager.delete(HealthRecord, { ownerId, clientId, chickenId: Not(Any(chickenIds)) });
      await manager.upsert(HealthRecord, records, ['ownerId', 'clientId', 'chickenId']);
      await scheduleHealthReminder(manager, ownerId, fields);
    });
    const query = selectHealthRecords(this.manager, ownerId).andWhere({ clientId });
    return { items: await query.getRawMany<HealthRecordDto>() };
  }

  async updateRecord(
    ownerId: string,
    id: string,
    request: UpdateHealthRecordRequest,
  ): Promise<HealthRecordDto> {
    await this.manager.transaction(async (manager) => {
      const storedRecord = await manager.findOne(HealthRecord, {
        where: { id, ownerId },
        lock: { mode: 'pessimistic_write' },
      });
      if (!storedRecord) throw new NotFoundError('Health record', id);
      const record = { ...storedRecord, ...request };
      assertDatesAreValid(record);
      await manager.save(HealthRecord, record);
      await scheduleHealthReminder(manager, ownerId, record);
    });
    return this.getRecord(ownerId, id);
  }

  async deleteRecord(ownerId: string, id: string): Promise<void> {
    const { affected } = await this.manager.delete(HealthRecord, { id, ownerId });
    if (!affected) throw new NotFoundError('Health record', id);
  }

  private async getRecord(ownerId: string, id: string): Promise<HealthRecordDto> {
    const record = await selectHealthRecords(this.manager, ownerId)
      .andWhere({ id })
      .getRawOne<HealthRecordDto>();
    if (!record) throw new NotFoundError('Health record', id);
    return record;
  }
}
