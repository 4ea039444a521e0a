import type { EntityManager } from 'typeorm';
import type { Job } from './job.js';

interface EnqueueOptions {
  runAt?: Date;
  /** Enqueueing with the key of a waiting job replaces that job. */
  jobKey?: string;
}

/** Adds the job in the transaction of `manager`, so that it commits or rolls back with the write that caused it. */
export async function enqueueJob<Payload>(
  manager: EntityManager,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  { runAt, jobKey }: EnqueueOptions = {},
): Promise<void> {
  await manager.query('SELECT 1 FROM graphile_worker.add_job($1, $2::json, run_at := $3, job_key := $4)', [
    job.name,
    JSON.stringify(payload),
    runAt,
    jobKey,
  ]);
}

export async function cancelJob(manager: EntityManager, jobKey: string): Promise<void> {
  await manager.query('SELECT 1 FROM graphile_worker.remove_job($1)', [jobKey]);
}

/** Reads the whole queue, so a request must not call it. */
export async function cancelJobsByKeyPrefix(manager: EntityManager, keyPrefix: string): Promise<void> {
  await manager.query(
    'SELECT graphile_worker.remove_job(key) FROM graphile_worker.jobs WHERE starts_with(key, $1)',
    [keyPrefix],
  );
}
