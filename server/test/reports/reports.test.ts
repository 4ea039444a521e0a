import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMatchedUsers, createUser, insertBlock, insertChicken } from '../support/factories.js';
import {
  addReporters,
  findQueueRow,
  getChickenStatus,
  reportChicken,
  reportUser,
} from '../support/moderation.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();
let owner, reporter, chicken;

beforeEach(async () => {
  [owner, reporter] = await Promise.all([createUser(app), createUser(app)]);
  chicken = await insertChicken(app, owner);
});

describe('POST /reports', () => {
  it('queues a report on a chicken', async () => {
    await reportChicken(reporter, chicken, { note: ' รูปซ้ำ ' }).expect(204);

    expect(await findQueueRow(app, chicken)).toMatchObject({
      target_kind: 'chicken',
      target_name: chicken.name,
      user_id: owner.id,
      reasons: ['spam'],
      notes: ['รูปซ้ำ'],
    });
  });

  it("queues a report on a user apart from the reports on that user's chickens", async () => {
    await reportChicken(reporter, chicken).expect(204);
    await reportUser(reporter, owner, { reason: 'other' }).expect(204);

    expect(await findQueueRow(app, owner)).toMatchObject({ target_kind: 'user', reasons: ['other'] });
  });

  it('keeps one open report for each target after concurrent repeats', async () => {
    const requests = [1, 2, 3].flatMap(() => [reportChicken(reporter, chicken), reportUser(reporter, owner)]);
    await Promise.all(requests.map((request) => request.expect(204)));

    expect(await findQueueRow(app, chicken)).toMatchObject({ report_count: 1, target_status: 'active' });
    expect(await findQueueRow(app, owner)).toMatchObject({ report_count: 1 });
  });

  it('updates the reason of a repeated report', async () => {
    await reportChicken(reporter, chicken, { note: 'รูปซ้ำ' }).expect(204);
    await reportChicken(reporter, chicken, { reason: 'fraud' }).expect(204);

    expect(await findQueueRow(app, chicken)).toMatchObject({ reasons: ['fraud'], notes: ['รูปซ้ำ'] });
  });

  it('accepts a report on a user whom the reporter blocked', async () => {
    await insertBlock(app, reporter, owner);

    await reportUser(reporter, owner).expect(204);
  });

  it('accepts a report on a matched user who blocked the reporter', async () => {
    const { userA, userB } = await createMatchedUsers(app);
    await insertBlock(app, userA, userB);

    await reportUser(userB, userA).expect(204);
  });

  it('answers 404 for an unmatched user who blocked the reporter', async () => {
    await insertBlock(app, owner, reporter);

    await reportUser(reporter, owner).expect(404);
  });

  it('answers 404 for a draft', async () => {
    await reportChicken(reporter, await insertChicken(app, owner, { status: 'draft' })).expect(404);
  });

  it('answers 404 for an unknown user', async () => {
    await reportUser(reporter, { id: randomUUID() }).expect(404);
  });

  it.each([
    ['no target', () => ({}), 'chickenId'],
    ['two targets', () => ({ chickenId: chicken.id, userId: reporter.id }), 'chickenId'],
    ["the reporter's own chicken", () => ({ chickenId: chicken.id }), 'chickenId'],
    ['the reporter', () => ({ userId: owner.id }), 'userId'],
  ])('rejects a report on %s', async (_description, getTarget, field) => {
    const { body } = await owner.post('/reports', { ...getTarget(), reason: 'spam' }).expect(400);

    expect(Object.keys(body.fields)).toEqual([field]);
  });

  it('rejects the 31st report of a day', async () => {
    for (let index = 0; index < 30; index++) await reportUser(reporter, owner).expect(204);

    const { body } = await reportChicken(reporter, chicken).expect(429);

    expect(body.message).toContain('at most 30 in 86400 s');
  });
});

describe('auto-hide', () => {
  it('leaves a chicken with two reporters visible', async () => {
    await addReporters(app, chicken, 2);

    await reporter.get(`/chickens/${chicken.id}`).expect(200);
  });

  it('hides a chicken with three reporters from other users', async () => {
    await addReporters(app, chicken, 3);

    await reporter.get(`/chickens/${chicken.id}`).expect(404);
    expect(await findQueueRow(app, chicken)).toMatchObject({ target_status: 'auto_hidden', report_count: 3 });
  });

  it('hides each of 20 chickens that three users report concurrently', async () => {
    const reporters = [reporter, await createUser(app), await createUser(app)];
    for (let index = 0; index < 20; index++) {
      const target = await insertChicken(app, owner);

      await Promise.all(reporters.map((user) => reportChicken(user, target).expect(204)));

      expect(await getChickenStatus(owner, target)).toBe('hidden');
    }
  });

  it('does not count a reporter who has deleted the account', async () => {
    await reportChicken(reporter, chicken).expect(204);
    await reporter.delete('/me').expect(204);

    await addReporters(app, chicken, 2);

    expect(await getChickenStatus(owner, chicken)).toBe('active');
  });

  it("is not lifted by the owner's edit", async () => {
    await addReporters(app, chicken, 3);

    await owner.patch(`/chickens/${chicken.id}`, { name: 'ชื่อใหม่', isPublished: true }).expect(200);

    expect(await getChickenStatus(owner, chicken)).toBe('hidden');
  });

  it('never suspends a user', async () => {
    for (let index = 0; index < 3; index++) await reportUser(await createUser(app), owner).expect(204);

    expect(await findQueueRow(app, owner)).toMatchObject({ target_status: 'active', report_count: 3 });
  });
});
