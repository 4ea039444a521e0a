import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createHealthRecord, getRejection, getRelativeDate, postHealthRecords } from '../support/breeding.js';
import { setSystemTime } from '../support/clock.js';
import { createUser, insertBlock, insertChicken } from '../support/factories.js';
import { fetchItemsByPage } from '../support/http-client.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();
let owner, otherUser, chicken;

const listRecords = async () =>
  (await fetchItemsByPage(owner, `/chickens/${chicken.id}/health-records`)).flat();

beforeEach(async () => {
  [owner, otherUser] = await Promise.all([createUser(app), createUser(app)]);
  chicken = await insertChicken(app, owner);
});

describe('POST /health-records', () => {
  it('creates a record for each chicken', async () => {
    const second = await insertChicken(app, owner);
    const fields = { type: 'fowl_pox', date: '2026-06-01', note: 'แทงปีก', nextDueDate: '2026-12-01' };

    const { body } = await postHealthRecords(owner, [chicken, second], fields);

    expect(body.items).toMatchObject([fields, fields]);
    expect(body.items.map((record) => record.chickenId).sort()).toEqual([chicken.id, second.id].sort());
  });

  it('creates one record for concurrent requests with one clientId', async () => {
    const clientId = randomUUID();

    await Promise.all(range(5).map(() => createHealthRecord(owner, chicken, { clientId })));

    expect(await listRecords()).toHaveLength(1);
  });

  it('applies the edited values of a repeated request', async () => {
    const clientId = randomUUID();
    const { id } = await createHealthRecord(owner, chicken, { clientId, note: 'หยอดตา' });
    const fields = { type: 'deworming', note: null, nextDueDate: getRelativeDate(30) };

    await createHealthRecord(owner, chicken, { clientId, ...fields });

    expect(await listRecords()).toMatchObject([{ id, ...fields }]);
  });

  it('applies the edited chickenIds of a repeated request', async () => {
    const clientId = randomUUID();
    const otherChicken = await insertChicken(app, owner);
    await createHealthRecord(owner, chicken, { clientId });

    const { body } = await postHealthRecords(owner, [otherChicken], { clientId }).expect(201);

    expect(body.items).toMatchObject([{ chickenId: otherChicken.id }]);
  });

  it("creates nothing if one chicken is another user's", async () => {
    await postHealthRecords(owner, [chicken, await insertChicken(app, otherUser)]).expect(404);

    expect(await listRecords()).toEqual([]);
  });

  it('rejects a repeated chicken id', async () => {
    expect(getRejection(await postHealthRecords(owner, [chicken, chicken]))).toEqual([
      'validation_failed',
      'chickenIds',
    ]);
  });

  it.each([
    [{ date: '2569-06-01' }, ['date_in_future', 'date']],
    [{ date: '2026-06-01', nextDueDate: '2026-06-01' }, ['due_date_too_early', 'nextDueDate']],
    [{ chickenIds: [] }, ['validation_failed', 'chickenIds']],
  ])('rejects %o', async (fields, expected) => {
    expect(getRejection(await postHealthRecords(owner, [chicken], fields))).toEqual(expected);
  });

  it('accepts a date that is today in Bangkok and tomorrow in UTC', async () => {
    setSystemTime('2026-06-07T18:00Z');

    await postHealthRecords(owner, [chicken], { date: '2026-06-08' }).expect(201);
  });
});

describe('a saved record', () => {
  let record;

  beforeEach(async () => {
    record = await createHealthRecord(owner, chicken, { note: 'หยอดตา', nextDueDate: getRelativeDate(-2) });
  });

  it('keeps omitted fields and clears null ones in an edit', async () => {
    const response = await owner.patch(`/health-records/${record.id}`, {
      type: 'gumboro',
      nextDueDate: null,
    });

    expect(response.body).toEqual({ ...record, type: 'gumboro', nextDueDate: null });
  });

  it('rejects a date after its stored due date', async () => {
    const response = await owner.patch(`/health-records/${record.id}`, { date: getRelativeDate(-1) });

    expect(getRejection(response)).toEqual(['due_date_too_early', 'nextDueDate']);
  });

  it('can be deleted', async () => {
    await owner.delete(`/health-records/${record.id}`).expect(204);

    expect(await listRecords()).toEqual([]);
  });

  it('is 404 for another user', async () => {
    await otherUser.get(`/chickens/${chicken.id}/health-records`).expect(404);
    await otherUser.patch(`/health-records/${record.id}`, {}).expect(404);
    await otherUser.delete(`/health-records/${record.id}`).expect(404);
  });
});

describe('GET /chickens/:id/health-records', () => {
  it('pages by date, and marks all but the newest record of a type as superseded', async () => {
    const dates = range(25).map((index) => getRelativeDate(-index));
    await Promise.all(dates.map((date) => createHealthRecord(owner, chicken, { date })));

    expect(await listRecords()).toMatchObject(
      dates.map((date, index) => ({ date, isSuperseded: index > 0 })),
    );
  });
});

describe('GET /chickens/:id/health-summary', () => {
  it('gives the last date and count of each type, without notes or due dates', async () => {
    await createHealthRecord(owner, chicken, { date: '2026-04-01', note: 'ส่วนตัว' });
    await createHealthRecord(owner, chicken, { date: '2026-05-01', nextDueDate: '2026-08-01' });
    await createHealthRecord(owner, chicken, { date: '2026-06-01', type: 'deworming' });

    const response = await otherUser.get(`/chickens/${chicken.id}/health-summary`);

    expect(response.body.items).toEqual([
      { type: 'deworming', lastDate: '2026-06-01', recordCount: 1 },
      { type: 'newcastle', lastDate: '2026-05-01', recordCount: 2 },
    ]);
  });

  it('answers 404 for a chicken that is not visible', async () => {
    await insertBlock(app, owner, otherUser);

    await otherUser.get(`/chickens/${chicken.id}/health-summary`).expect(404);
  });
});
