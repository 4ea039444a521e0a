import { Injectable, type OnModuleInit } from '@nestjs/common';
import { JobRunner } from '../jobs/job-runner.service.js';
import { purgeAccountJob } from './account-deletion.jobs.js';
import { AccountPurgeService } from './account-purge.service.js';

@Injectable()
export class AccountDeletionWorker implements OnModuleInit {
  constructor(
    private readonly jobRunner: JobRunner,
    private readonly purge: AccountPurgeService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerSchedule('enqueue_account_purges', '40 * * * *', () =>
      this.purge.enqueueDuePurges(),
    );
    this.jobRunner.registerHandler(purgeAccountJob, ({ accountId }) => this.purge.purgeAccount(accountId));
  }
}
