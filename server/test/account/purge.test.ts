import { difference, omit, partition } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { AccountPurgeService } from '../../src/account-deletion/account-purge.service.js';
import { runPurge, setDeletionAge } from '../support/accounts.js';
import { createMatchedUsers, signIn } from '../support/factories.js';
import { listJobs, runJobs } from '../support/jobs.js';
import { listMediaFiles, uploadPhoto } from '../support/media.js';
import { findQueueRow, reportChicken, reportUser, runModeratorStatement } from '../support/moderation.js';
import { createScenario } from '../support/scenario.js';
import { listTables, searchTables } from '../support/tables.js';
import { useTestApp } from '../support/test-app.js';

const ALL_SCHEMAS = ['public', 'graphile_worker'];

const app = useTestApp();

async function deleteAndPurge(user) {
  await user.delete('/me').expect(204);
  await runPurge(app, user);
}

const findPersonalData = (user) =>
  searchTables(app, [user.marker, user.identifier, user.phone, user.deviceToken], ALL_SCHEMAS);

describe('what the purge leaves', () => {
  it('is tested on a scenario that fills every table', async () => {
    await createScenario(app);

    const emptyTables = difference(await listTables(app), Object.keys(await searchTables(app, [''])));

    // The deletion fills the first two. The rows of the last two expire within minutes.
    expect(emptyTables).toEqual([
      'account_deletions',
      'retained_identifiers',
      'socket_io_attachments',
      'verification_codes',
    ]);
  });

  it("includes none of the user's texts and identifiers", async () => {
    const { user } = await createScenario(app);

    await deleteAndPurge(user);

    expect(await findPersonalData(user)).toEqual({});
  });

  it("includes the user's id only in emptied rows and in other users' records", async () => {
    const { user, hen, youngHen } = await createScenario(app);

    await deleteAndPurge(user);

    // A rate limit counter expires within a day.
    const rows = omit(await searchTables(app, [user.id, hen.id]), ['rate_limits']);
    expect(Object.keys(rows)).toEqual([
      'accounts',
      'chickens',
      'favorites',
      'matches',
      'parent_links',
      'users',
    ]);
    expect(rows.favorites.map((favorite) => favorite.chicken_id)).toEqual([hen.id]);
    expect(rows.parent_links.map((link) => link.child_id)).not.toContain(youngHen.id);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${hen.province}|${hen.hatchDate}`));
  });

  it("includes none of the user's health reminders", async () => {
    const { user } = await createScenario(app);
    const listJobKeys = async () =>
      (await listJobs(app, 'push_health_reminder')).map((job) => job.key).sort();
    const [userKeys, otherKeys] = partition(await listJobKeys(), (key) => key.includes(user.id));

    await deleteAndPurge(user);

    expect(userKeys).not.toEqual([]);
    expect(await listJobKeys()).toEqual(otherKeys);
  });

  it("includes the other users' files and none of the user's", async () => {
    const { user } = await createScenario(app);
    await runJobs(app, 'remove_media_files');
    const { media } = await searchTables(app, [user.id]);
    const files = await listMediaFiles(app);
    const userFiles = files.filter((file) => media.some(({ id }) => file.includes(id)));

    await deleteAndPurge(user);

    expect(userFiles.length).toBeGreaterThan(media.length);
    expect(await listMediaFiles(app)).toEqual(difference(files, userFiles));
  });

  it("includes the other member's texts, unchanged", async () => {
    const { user, otherUser } = await createScenario(app);
    await user.delete('/me').expect(204);
    const expectedRows = await findPersonalData(otherUser);

    await runPurge(app, user);

    expect(await findPersonalData(otherUser)).toEqual(expectedRows);
  });

  it("includes unnamed nodes in another user's pedigree", async () => {
    const { user, otherUser, otherYoungHen } = await createScenario(app);

    await deleteAndPurge(user);

    const { body } = await otherUser.get(`/chickens/${otherYoungHen.id}/pedigree`).expect(200);
    expect(body.dam).toMatchObject({ node: { kind: 'unnamed' }, sire: { node: { kind: 'unnamed' } } });
  });

  it("includes the user's open report on another user, without its note", async () => {
    const { userA, userB } = await createMatchedUsers(app);
    await reportUser(userA, userB, { reason: 'fraud', note: 'โอนเงินแล้วไม่ได้ไก่' }).expect(204);

    await deleteAndPurge(userA);

    expect(await findQueueRow(app, userB)).toMatchObject({ reasons: ['fraud'], notes: [] });
  });

  it('includes no upload of an account without a profile', async () => {
    const user = await signIn(app);
    const avatar = await uploadPhoto(user, 'avatar');

    await deleteAndPurge(user);

    expect(await searchTables(app, [avatar.id, user.identifier])).toEqual({});
    expect((await listMediaFiles(app)).join()).not.toContain(avatar.id);
  });
});

describe('the purge job', () => {
  const purgeAccount = (user) => app.nest.get(AccountPurgeService).purgeAccount(user.id);

  async function createDueDeletion() {
    const { user } = await createScenario(app);
    await user.delete('/me').expect(204);
    await setDeletionAge(app, user, '2 hours');
    return user;
  }

  it('can run concurrently and repeatedly', async () => {
    const user = await createDueDeletion();

    await Promise.all([purgeAccount(user), purgeAccount(user)]);
    await purgeAccount(user);

    expect(await findPersonalData(user)).toEqual({});
  });

  it('completes after a failure at its last statement', async () => {
    const user = await createDueDeletion();
    await app.manager.query(`ALTER TABLE chickens ADD CONSTRAINT failing_check CHECK (name <> '') NOT VALID`);
    await expect(purgeAccount(user)).rejects.toThrow('failing_check');
    await app.manager.query('ALTER TABLE chickens DROP CONSTRAINT failing_check');

    await runPurge(app, user);

    expect(await findPersonalData(user)).toEqual({});
  });
});

describe('the purge delay', () => {
  const isPurged = async (user) => (await searchTables(app, [user.id])).users[0].display_name === '';

  it.each([
    { reportKind: 'none', age: '59 minutes', expected: false },
    { reportKind: 'none', age: '61 minutes', expected: true },
    { reportKind: 'user', age: '28 days', expected: false },
    { reportKind: 'chicken', age: '28 days', expected: false },
    { reportKind: 'user', age: '29 days', expected: true },
  ])('open report $reportKind, after $age: purged is $expected', async ({ reportKind, age, expected }) => {
    const { userA, userB, chickenA } = await createMatchedUsers(app);
    if (reportKind === 'chicken') await reportChicken(userB, chickenA).expect(204);
    await userA.delete('/me').expect(204);
    if (reportKind === 'user') await reportUser(userB, userA).expect(204);

    await runPurge(app, userA, age);

    expect(await isPurged(userA)).toBe(expected);
  });

  it('ends once a moderator has closed the report', async () => {
    const { userA, userB } = await createMatchedUsers(app);
    await reportUser(userB, userA).expect(204);
    await deleteAndPurge(userA);

    await runModeratorStatement(app, 'Dismiss', userA);
    await runPurge(app, userA);

    expect(await isPurged(userA)).toBe(true);
    expect(await searchTables(app, [userA.id])).not.toHaveProperty('reports');
  });
});
