import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import { CurrentUserId } from '../auth/caller.js';
import { datePageQuerySchema, type Page, type PageQuery } from '../common/pagination.js';
import { IdParam, Responds, RespondsNoContent } from '../common/route.decorators.js';
import {
  type CreateHealthRecordsRequest,
  createHealthRecordsRequestSchema,
  type HealthRecordBatchDto,
  healthRecordBatchSchema,
  type HealthRecordDto,
  healthRecordPageSchema,
  healthRecordSchema,
  type HealthSummaryDto,
  healthSummarySchema,
  type UpdateHealthRecordRequest,
  updateHealthRecordRequestSchema,
} from './health-records.schemas.js';
import { HealthRecordsService } from './health-records.service.js';

@Controller()
export class HealthRecordsController {
  constructor(private readonly healthRecords: HealthRecordsService) {}

  @Get('chickens/:id/health-records')
  @Responds(healthRecordPageSchema)
  listHealthRecords(
    @CurrentUserId() userId: string,
    @IdParam() chickenId: string,
    @Query({ schema: datePageQuerySchema }) query: PageQuery,
  ): Promise<Page<HealthRecordDto>> {
    return this.healthRecords.listRecords(userId, chickenId, query);
  }

  @Get('chickens/:id/health-summary')
  @Responds(healthSummarySchema)
  getHealthSummary(@CurrentUserId() userId: string, @IdParam() chickenId: string): Promise<HealthSummaryDto> {
    return this.healthRecords.getSummary(userId, chickenId);
  }

  @Post('health-records')
  @Responds(healthRecordBatchSchema, 201)
  createHealthRecords(
    @CurrentUserId() userId: string,
    @Body({ schema: createHealthRecordsRequestSchema }) request: CreateHealthRecordsRequest,
  ): Promise<HealthRecordBatchDto> {
    return this.healthRecords.createRecords(userId, request);
  }

  @Patch('health-records/:id')
  @Responds(healthRecordSchema)
  updateHealthRecord(
    @CurrentUserId() userId: string,
    @IdParam() recordId: string,
    @Body({ schema: updateHealthRecordRequestSchema }) request: UpdateHealthRecordRequest,
  ): Promise<HealthRecordDto> {
    return this.healthRecords.updateRecord(userId, recordId, request);
  }

  @Delete('health-records/:id')
  @RespondsNoContent()
  deleteHealthRecord(@CurrentUserId() userId: string, @IdParam() recordId: string): Promise<void> {
    return this.healthRecords.deleteRecord(userId, recordId);
  }
}
