import { Injectable } from '@nestjs/common';
import { EntityManager, In, IsNull } from 'typeorm';
import { Chicken } from '../chickens/chicken.entity.js';
import { FieldError } from '../errors/api-error.js';
import { RateLimiter } from '../rate-limits/rate-limiter.service.js';
import { User } from '../users/user.entity.js';
import { getReportTarget } from './report-targets.js';
import { Report } from './report.entity.js';
import type { CreateReportRequest } from './reports.schemas.js';

const AUTO_HIDE_REPORTER_COUNT = 3;

@Injectable()
export class ReportsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly rateLimiter: RateLimiter,
  ) {}

  /** A reporter has one open report for a target; a repeated report updates it. */
  async createReport(reporterId: string, request: CreateReportRequest): Promise<void> {
    const { userId, chickenId } = await getReportTarget(this.manager, reporterId, request);
    if (userId === reporterId) {
      const field = chickenId ? 'chickenId' : 'userId';
      throw new FieldError('validation_failed', field, `${chickenId ?? userId} belongs to the reporter`);
    }
    await this.rateLimiter.consumePoints('reportsPerDay', reporterId);

    await this.manager.transaction(async (manager) => {
      // Without this lock, concurrent reports miss each other's rows. The moderators' functions take it too.
      await manager.query('SELECT lock_report_target($1)', [chickenId ?? userId]);
      const openReport = await manager.findOneBy(Report, {
        reporterId,
        userId,
        chickenId: chickenId ?? IsNull(),
        status: 'open',
      });
      await manager.save(Report, { ...request, id: openReport?.id, reporterId, userId, chickenId });
      if (chickenId && (await this.countReporters(manager, chickenId)) >= AUTO_HIDE_REPORTER_COUNT) {
        const unhiddenChicken = { id: chickenId, status: In(['active', 'draft']) };
        await manager.update(Chicken, unhiddenChicken, { status: 'hidden', isAutoHidden: true });
      }
    });
  }

  /** Counts active accounts only, so that one person cannot count three times by deleting and signing in. */
  private countReporters(manager: EntityManager, chickenId: string): Promise<number> {
    return manager
      .createQueryBuilder(Report, 'report')
      .innerJoin(User, 'reporter', `reporter.id = report.reporterId AND reporter.status = 'active'`)
      .where({ chickenId, status: 'open' })
      .andWhere(
        `NOT EXISTS (SELECT 1 FROM reports
          WHERE reporter_id = reporter.id AND chicken_id = report.chickenId AND status = 'dismissed')`,
      )
      .getCount();
  }
}
