import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { Chicken } from '../chickens/chicken.entity.js';
import { HealthRecord, type HealthRecordType } from './health-record.entity.js';

/** The type `other` covers any treatment, so the note identifies which one a record repeats. */
const SUPERSEDED_CONDITION = `EXISTS (SELECT 1 FROM health_records newer
  WHERE newer.chicken_id = record.chicken_id AND newer.type = record.type
    AND (record.type <> 'other' OR normalize_search_text(newer.note) = normalize_search_text(record.note))
    AND (newer.date, newer.created_at, newer.id) > (record.date, record.created_at, record.id))`;

/** Its raw rows are `HealthRecordDto`. */
export function selectHealthRecords(
  manager: EntityManager,
  ownerId: string,
): SelectQueryBuilder<HealthRecord> {
  return manager
    .createQueryBuilder(HealthRecord, 'record')
    .select('record.id', 'id')
    .addSelect('record.chickenId', 'chickenId')
    .addSelect('record.type', 'type')
    .addSelect(`to_char(record.date, 'YYYY-MM-DD')`, 'date')
    .addSelect('record.note', 'note')
    .addSelect(`to_char(record.next_due_date, 'YYYY-MM-DD')`, 'nextDueDate')
    .addSelect(SUPERSEDED_CONDITION, 'isSuperseded')
    .where({ ownerId });
}

/** The chickens for which one type is due on one date. They share one reminder. */
export interface DueGroupRow {
  reminderId: string;
  type: HealthRecordType;
  dueDate: string;
  chickenCount: number;
  firstChickenId: string;
  firstChickenName: string;
}

export const REMINDER_ID_EXPRESSION = `concat_ws(':', 'health', record.type, to_char(record.next_due_date, 'YYYY-MM-DD'))`;

/** Its raw rows are `DueGroupRow`. */
export function selectDueGroups(manager: EntityManager, ownerId: string): SelectQueryBuilder<HealthRecord> {
  return manager
    .createQueryBuilder(HealthRecord, 'record')
    .innerJoin(Chicken, 'chicken', 'chicken.id = record.chickenId')
    .select(REMINDER_ID_EXPRESSION, 'reminderId')
    .addSelect('record.type', 'type')
    .addSelect(`to_char(record.next_due_date, 'YYYY-MM-DD')`, 'dueDate')
    .addSelect('count(DISTINCT chicken.id)::int', 'chickenCount')
    .addSelect('(array_agg(chicken.id ORDER BY chicken.created_at, chicken.id))[1]', 'firstChickenId')
    .addSelect('(array_agg(chicken.name ORDER BY chicken.created_at, chicken.id))[1]', 'firstChickenName')
    .where({ ownerId })
    .andWhere(`chicken.status <> 'deleted' AND chicken.flock_status = 'in_flock'`)
    .andWhere(`record.next_due_date IS NOT NULL AND NOT ${SUPERSEDED_CONDITION}`)
    .groupBy('record.nextDueDate')
    .addGroupBy('record.type');
}
