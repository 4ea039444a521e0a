import { z } from 'zod';
import { createOptionalTextSchema, dateSchema, idSchema } from '../common/field.schemas.js';
import { LIMITS } from '../common/limits.js';
import { createPageSchema } from '../common/pagination.js';
import { HEALTH_RECORD_TYPES } from './health-record.entity.js';

const typeSchema = z.enum(HEALTH_RECORD_TYPES).meta({ id: 'HealthRecordType' });

export const healthRecordSchema = z
  .object({
    id: idSchema,
    chickenId: idSchema,
    type: typeSchema,
    date: dateSchema,
    note: z.string().nullable(),
    nextDueDate: dateSchema.nullable(),
    isSuperseded: z
      .boolean()
      .describe('Whether a newer record has this type (and this note, for "other"), which ends nextDueDate'),
  })
  .meta({ id: 'HealthRecord' });
export type HealthRecordDto = z.infer<typeof healthRecordSchema>;

export const healthRecordPageSchema = createPageSchema('HealthRecordPage', healthRecordSchema);

export const healthRecordBatchSchema = z
  .object({ items: z.array(healthRecordSchema) })
  .meta({ id: 'HealthRecordBatch' });
export type HealthRecordBatchDto = z.infer<typeof healthRecordBatchSchema>;

const healthSummaryItemSchema = z
  .object({ type: typeSchema, lastDate: dateSchema, recordCount: z.int() })
  .meta({ id: 'HealthSummaryItem' });

export const healthSummarySchema = z
  .object({
    items: z.array(healthSummaryItemSchema).describe('One item for each recorded type, newest first'),
  })
  .meta({ id: 'HealthSummary', description: "The owner's own record, which nobody has verified" });
export type HealthSummaryDto = z.infer<typeof healthSummarySchema>;

const healthRecordFieldsSchema = z.object({
  type: typeSchema,
  date: dateSchema,
  note: createOptionalTextSchema(LIMITS.noteMaxLength),
  nextDueDate: dateSchema.nullish(),
});
export type HealthRecordFields = z.infer<typeof healthRecordFieldsSchema>;

export const createHealthRecordsRequestSchema = healthRecordFieldsSchema
  .extend({
    clientId: idSchema.describe('A repeated request updates the set of records that the first one created'),
    chickenIds: z
      .array(idSchema)
      .min(1)
      .max(LIMITS.chickensPerUser)
      .refine((ids) => new Set(ids).size === ids.length, 'Expected distinct ids'),
  })
  .meta({ id: 'CreateHealthRecordsRequest' });
export type CreateHealthRecordsRequest = z.infer<typeof createHealthRecordsRequestSchema>;

export const updateHealthRecordRequestSchema = healthRecordFieldsSchema
  .partial()
  .meta({ id: 'UpdateHealthRecordRequest', description: 'An omitted field keeps its value; null clears it' });
export type UpdateHealthRecordRequest = z.infer<typeof updateHealthRecordRequestSchema>;
