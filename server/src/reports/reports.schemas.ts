import { z } from 'zod';
import { createOptionalTextSchema, idSchema } from '../common/field.schemas.js';
import { LIMITS } from '../common/limits.js';
import { REPORT_REASONS } from './report.entity.js';

export const createReportRequestSchema = z
  .object({
    chickenId: idSchema.optional(),
    userId: idSchema.optional(),
    reason: z.enum(REPORT_REASONS).meta({ id: 'ReportReason' }),
    note: createOptionalTextSchema(LIMITS.noteMaxLength),
  })
  .meta({ id: 'CreateReportRequest', description: 'Has exactly one of chickenId and userId' });
export type CreateReportRequest = z.infer<typeof createReportRequestSchema>;
