import { randomInt } from 'node:crypto';
import { runJobs, runScheduledJob } from './jobs.js';

export const generatePhone = () => `+6681${randomInt(2_000_000, 10_000_000)}`;

/** Requests a code for `identifier`, and returns the response to its verification. */
export async function changeIdentifier(app, user, identifier) {
  await user.post('/me/identifiers/request', { identifier }).expect(204);
  return user.post('/me/identifiers/verify', { identifier, code: app.senders.findLatestCode(identifier) });
}

/** Like `signIn`, but returns the response to the verification, whatever its status. */
export async function attemptSignIn(app, identifier) {
  await app.anonymous.post('/auth/request', { identifier }).expect(204);
  return app.anonymous.post('/auth/verify', { identifier, code: app.senders.findLatestCode(identifier) });
}

/** `age` is a PostgreSQL interval. */
export function setDeletionAge(app, user, age) {
  const sql = 'UPDATE account_deletions SET created_at = now() - $2::interval WHERE account_id = $1';
  return app.manager.query(sql, [user.id, age]);
}

/** Runs the hourly purge and its jobs as if `age` had passed since the user's deletion. */
export async function runPurge(app, user, age = '2 hours') {
  await setDeletionAge(app, user, age);
  await runScheduledJob(app, 'enqueue_account_purges');
  await runJobs(app, 'purge_account');
  await runJobs(app, 'remove_media_files');
}
