import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { enqueueJob } from '../jobs/job-queue.js';
import { AccountDeletion } from './account-deletion.entity.js';
import { purgeAccountJob } from './account-deletion.jobs.js';
import { lockDeletions } from './lock-deletions.js';
import { purgeUserData } from './purge-user-data.js';

/** Longer than any request, so that an upload or write that was running at the deletion is purged too. */
const MIN_PURGE_DELAY = '1 hour';

/** Open reports delay the purge up to this interval, which leaves a day for retries within the 30 days. */
const MAX_PURGE_DELAY = '29 days';

const PURGE_DUE_CONDITION = `created_at < now() - CASE
  WHEN EXISTS (SELECT 1 FROM reports WHERE user_id = account_id AND status = 'open')
  THEN interval '${MAX_PURGE_DELAY}' ELSE interval '${MIN_PURGE_DELAY}' END`;

@Injectable()
export class AccountPurgeService {
  constructor(private readonly manager: EntityManager) {}

  async enqueueDuePurges(): Promise<void> {
    const deletions = await this.manager
      .createQueryBuilder(AccountDeletion, 'deletion')
      .where(PURGE_DUE_CONDITION)
      .getMany();
    for (const { accountId } of deletions) {
      await enqueueJob(this.manager, purgeAccountJob, { accountId }, { jobKey: `purge:${accountId}` });
    }
  }

  /** One transaction: an interrupted purge changes nothing, and a repeated one finds no `AccountDeletion`. */
  async purgeAccount(accountId: string): Promise<void> {
    await this.manager.transaction(async (manager) => {
      await lockDeletions(manager);
      const { affected } = await manager
        .createQueryBuilder()
        .delete()
        .from(AccountDeletion)
        .where({ accountId })
        .andWhere(PURGE_DUE_CONDITION)
        .execute();
      if (affected) await purgeUserData(manager, accountId);
    });
  }
}
