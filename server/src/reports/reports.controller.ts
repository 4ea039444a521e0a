import { Body, Controller, Post } from '@nestjs/common';
import { CurrentUserId } from '../auth/caller.js';
import { RespondsNoContent } from '../common/route.decorators.js';
import { type CreateReportRequest, createReportRequestSchema } from './reports.schemas.js';
import { ReportsService } from './reports.service.js';

@Controller('reports')
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Post()
  @RespondsNoContent()
  createReport(
    @CurrentUserId() userId: string,
    @Body({ schema: createReportRequestSchema }) request: CreateReportRequest,
  ): Promise<void> {
    return this.reports.createReport(userId, request);
  }
}
