import { expect, vi } from 'vitest';

export function listJobs(app, jobName) {
  return app.manager.query(
    `SELECT id, run_at AS "runAt", key, last_error AS "lastError"
     FROM graphile_worker.jobs WHERE task_identifier = $1 ORDER BY run_at`,
    [jobName],
  );
}

/** Makes every waiting job named `jobName` due, and waits until those jobs have succeeded. */
export async function runJobs(app, jobName) {
  const jobIds = (await listJobs(app, jobName)).map((job) => job.id);
  await app.manager.query('SELECT graphile_worker.reschedule_jobs($1, run_at := now())', [jobIds]);
  await app.manager.query(`SELECT pg_notify('jobs:insert', '{"count":4}')`);
  await vi.waitFor(
    async () => expect((await listJobs(app, jobName)).filter((job) => jobIds.includes(job.id))).toEqual([]),
    { timeout: 20_000 },
  );
}

/** Runs a cron job once. */
export async function runScheduledJob(app, jobName) {
  await app.manager.query('SELECT graphile_worker.add_job($1)', [jobName]);
  await runJobs(app, jobName);
}
