import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createAncestor,
  createClutch,
  getRejection,
  getRelativeDate,
  insertRooster,
  postClutch,
} from '../support/breeding.js';
import { createMatchedUsers, createUser, insertBlock } from '../support/factories.js';
import { fetchItemsByPage, getItemIds } from '../support/http-client.js';
import { listJobs, runJobs } from '../support/jobs.js';
import { getPushes, registerDeviceToken } from '../support/notifications.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();
let owner, sireOwner, sire, dam;

beforeEach(async () => {
  ({ userA: owner, userB: sireOwner, chickenA: dam, chickenB: sire } = await createMatchedUsers(app));
});

describe('POST /clutches', () => {
  it('expects the hatch on day 21', async () => {
    expect(await createClutch(owner, sire, dam, { setDate: '2026-10-20' })).toMatchObject({
      sire: { id: sire.id },
      dam: { id: dam.id },
      expectedHatchDate: '2026-11-10',
      hatchRate: null,
      chicks: [],
    });
  });

  it('creates one clutch for concurrent requests with one clientId', async () => {
    const clientId = randomUUID();

    const [clutch] = await Promise.all(range(5).map(() => createClutch(owner, sire, dam, { clientId })));

    expect(getItemIds(await owner.get('/clutches'))).toEqual([clutch.id]);
  });

  it('applies the edited values of a repeated request', async () => {
    const clientId = randomUUID();
    const { id } = await createClutch(owner, sire, dam, { clientId });
    const fields = { setDate: getRelativeDate(-2), eggCount: 12 };

    expect(await createClutch(owner, sire, dam, { clientId, ...fields })).toMatchObject({ id, ...fields });
  });

  it.each([
    [{ eggCount: 0 }, ['validation_failed', 'eggCount']],
    [{ fertileCount: 11 }, ['fertile_count_too_high', 'fertileCount']],
    [{ hatchedCount: 11 }, ['hatched_count_too_high', 'hatchedCount']],
    [{ fertileCount: 0, hatchedCount: 1 }, ['hatched_count_too_high', 'hatchedCount']],
    [{ setDate: '2569-10-01' }, ['date_in_future', 'setDate']],
    [{ setDate: '2026-02-28' }, ['parent_hatched_after_offspring', 'sireId']],
    [{ setDate: '2026-10-02', hatchDate: '2026-10-01' }, ['hatch_date_before_set_date', 'hatchDate']],
  ])('rejects %o', async (fields, expected) => {
    expect(getRejection(await postClutch(owner, sire, dam, fields))).toEqual(expected);
  });

  it('rejects a rooster as the dam', async () => {
    expect(getRejection(await postClutch(owner, sire, sire))).toEqual(['parent_wrong_sex', 'damId']);
  });

  it('rejects a parent whose owner is not matched', async () => {
    const otherRooster = await insertRooster(app, await createUser(app));

    expect(getRejection(await postClutch(owner, otherRooster, dam))).toEqual(['not_found', 'sireId']);
  });
});

describe('a saved clutch', () => {
  const JOB_NAME = 'push_hatch_reminder';
  let clutchPath, deviceToken;

  beforeEach(async () => {
    await runJobs(app, JOB_NAME);
    clutchPath = `/clutches/${(await createClutch(owner, sire, dam, { fertileCount: 8 })).id}`;
    deviceToken = await registerDeviceToken(owner);
  });

  it('has a hatch rate once the hatched count is recorded', async () => {
    expect((await owner.patch(clutchPath, { hatchedCount: 6 })).body).toMatchObject({
      fertileCount: 8,
      hatchRate: 0.6,
    });
  });

  it('accepts one of two concurrent edits whose counts conflict', async () => {
    const responses = await Promise.all([
      owner.patch(clutchPath, { hatchedCount: 8 }),
      owner.patch(clutchPath, { fertileCount: 7 }),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  it('stays editable when a parent is no longer visible', async () => {
    await insertBlock(app, sireOwner, owner);

    const response = await owner.patch(clutchPath, { sireId: sire.id, setDate: getRelativeDate(-2) });

    expect(response.body.sire).toEqual({ kind: 'unnamed' });
  });

  it("is private, also from a parent's owner", async () => {
    expect(getItemIds(await sireOwner.get('/clutches'))).toEqual([]);
    await sireOwner.get(clutchPath).expect(404);
    await sireOwner.patch(clutchPath, {}).expect(404);
    await sireOwner.delete(clutchPath).expect(404);
  });

  it('has one reminder, at 08:00 in Bangkok on day 21 after the current set date', async () => {
    await owner.patch(clutchPath, { setDate: getRelativeDate(-6) });
    const remindAt = `${getRelativeDate(15)}T01:00:00.000Z`;
    const expected = { channel: 'records', body: 'ทองแท้ × ขมิ้น · ไข่ 10 ฟอง', path: clutchPath };

    expect((await owner.get('/reminders')).body.items).toMatchObject([{ ...expected, remindAt }]);
    expect(await listJobs(app, JOB_NAME)).toMatchObject([{ runAt: new Date(remindAt) }]);
    await runJobs(app, JOB_NAME);
    expect(getPushes(app, deviceToken)).toMatchObject([expected]);
  });

  it.each([
    ['its result is recorded', () => owner.patch(clutchPath, { hatchedCount: 0 })],
    ['day 21 has passed', () => owner.patch(clutchPath, { setDate: getRelativeDate(-22) })],
    ['it is deleted', () => owner.delete(clutchPath)],
  ])('has no reminder once %s', async (_name, applyChange) => {
    await applyChange();
    await runJobs(app, JOB_NAME);

    expect((await owner.get('/reminders')).body.items).toEqual([]);
    expect(getPushes(app, deviceToken)).toEqual([]);
  });
});

describe('lists', () => {
  it('computes the hatch rate of each pairing from its finished clutches', async () => {
    const ancestor = await createAncestor(owner);
    await createClutch(owner, sire, dam, { setDate: '2026-10-01', eggCount: 5, hatchedCount: 5 });
    await createClutch(owner, sire, dam, { setDate: '2026-11-01', eggCount: 15, hatchedCount: 10 });
    await createClutch(owner, sire, dam);
    await createClutch(owner, ancestor, dam, { setDate: '2026-09-01', hatchedCount: 0 });

    expect((await owner.get('/pairings')).body.items).toMatchObject([
      { sire: { id: sire.id }, clutchCount: 2, eggCount: 20, hatchedCount: 15, hatchRate: 0.75 },
      { sire: ancestor, lastSetDate: '2026-09-01', hatchRate: 0 },
    ]);
  });

  it.each(['/clutches', '/pairings'])(
    'returns each item of %s once when set dates are equal',
    async (path) => {
      await Promise.all(
        range(22).map(async () => createClutch(owner, await createAncestor(owner), dam, { hatchedCount: 1 })),
      );

      const pages = await fetchItemsByPage(owner, path);

      expect(pages.map((items) => items.length)).toEqual([20, 2]);
      expect(new Set(pages.flat().map((item) => item.sire.id)).size).toBe(22);
    },
  );
});
