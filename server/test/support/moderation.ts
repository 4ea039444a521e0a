import { readFileSync } from 'node:fs';
import { createUser } from './factories.js';

const moderationPage = readFileSync(new URL('../../../docs/moderation.md', import.meta.url), 'utf8');

/** Runs the SQL block under `heading` in docs/moderation.md, with psql's `:'target_id'` substituted. */
export function runModeratorStatement(app, heading, target?) {
  const section = moderationPage.split(/^## /m).find((text) => text.startsWith(`${heading}\n`));
  const [, statement] = section.match(/```sql\n(.+?)```/s);
  return app.manager.query(statement.replaceAll(":'target_id'", `'${target?.id}'`));
}

export function reportChicken(reporter, chicken, overrides = {}) {
  return reporter.post('/reports', { chickenId: chicken.id, reason: 'spam', ...overrides });
}

export function reportUser(reporter, user, overrides = {}) {
  return reporter.post('/reports', { userId: user.id, reason: 'spam', ...overrides });
}

/** Reports `chicken` as each of `reporterCount` new users, and returns those users. */
export async function addReporters(app, chicken, reporterCount) {
  const reporters = await Promise.all(Array.from({ length: reporterCount }, () => createUser(app)));
  await Promise.all(reporters.map((reporter) => reportChicken(reporter, chicken).expect(204)));
  return reporters;
}

export async function findQueueRow(app, target) {
  const rows = await runModeratorStatement(app, 'Read the queue');
  return rows.find((row) => row.target_id === target.id);
}

export async function getChickenStatus(owner, chicken) {
  const { body } = await owner.get(`/chickens/${chicken.id}`).expect(200);
  return body.status;
}
