import type pg from 'pg';

export const UNLOCK_JOB_NAME = 'unlock_abandoned_jobs';
const JOB_LOCK_TIMEOUT = '5 minutes';

/**
 * Frees the jobs of a worker that was killed or lost its connection, which graphile-worker does only after 4 hours.
 * `force_unlock_workers` frees every job of a worker, so the newer jobs of a worker that has recovered may repeat.
 */
export async function unlockAbandonedJobs(pool: pg.Pool): Promise<void> {
  await pool.query(
    `SELECT graphile_worker.force_unlock_workers(ARRAY[locked_by])
     FROM graphile_worker.jobs WHERE locked_at < now() - $1::interval GROUP BY locked_by`,
    [JOB_LOCK_TIMEOUT],
  );
}
