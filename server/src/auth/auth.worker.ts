import { Injectable, type OnModuleInit } from '@nestjs/common';
import { JobRunner } from '../jobs/job-runner.service.js';
import { SessionsService } from './sessions.service.js';
import { VerificationCodesService } from './verification-codes.service.js';

@Injectable()
export class AuthWorker implements OnModuleInit {
  constructor(
    private readonly jobRunner: JobRunner,
    private readonly codes: VerificationCodesService,
    private readonly sessions: SessionsService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerSchedule('delete_expired_credentials', '10 * * * *', async () => {
      await this.codes.deleteExpiredCodes();
      await this.sessions.deleteExpiredSessions();
    });
  }
}
