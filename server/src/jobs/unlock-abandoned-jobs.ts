import type pg from 'pg';

export const UNLOCK_JOB_NAME = 'unlock_abandoned_jobs';
const JOB_LOCK_TIMEOUT = '5 minutes';

/**
 * Frees the jobs of a worker that was killed or lost its connection, which graphile-worker does only after 4 hours.
 * `force_unlock_workers` frees every job of a worker, so a worker that is running a newer job is skipped this time.
 */
export async function unlockAbandonedJobs(pool: pg.Pool): Promise<void> {
  await pool.query(
    `SELECT graphile_worker.force_unlock_workers(ARRAY[locked_by])
     FROM graphile_worker.jobs WHERE locked_by IS NOT NULL AND task_identifier <> $1
     GROUP BY locked_by HAVING max(locked_at) < now() - $2::interval`,
    [UNLOCK_JOB_NAME, JOB_LOCK_TIMEOUT],
  );
}
