import { beforeEach, describe, expect, it } from 'vitest';
import { User } from '../../src/users/user.entity.js';
import { createUser, insertBlock, insertChicken, insertSwipe } from '../support/factories.js';
import { getItemIds } from '../support/http-client.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();
let viewer;
let owner;

beforeEach(async () => {
  await app.manager.query(`UPDATE chickens SET status = 'deleted'`);
  [viewer, owner] = await Promise.all([createUser(app), createUser(app)]);
});

describe('GET /discover', () => {
  it('returns a chicken with its media and owner', async () => {
    const chicken = await insertChicken(app, owner, { hatchDate: '2026-03-01', weightKg: 2.5 });

    const response = await viewer.get('/discover');

    expect(response.body.items).toMatchObject([
      {
        id: chicken.id,
        hatchDate: '2026-03-01',
        weightKg: 2.5,
        media: [{ kind: 'photo' }],
        owner: { id: owner.id },
      },
    ]);
  });

  it('sorts newest first', async () => {
    const newer = await insertChicken(app, owner, { createdAt: new Date('2026-12-02') });
    const older = await insertChicken(app, owner, { createdAt: new Date('2026-12-01') });

    expect(getItemIds(await viewer.get('/discover'))).toEqual([newer.id, older.id]);
  });

  it("omits the viewer's own chickens", async () => {
    await insertChicken(app, viewer);

    expect(getItemIds(await viewer.get('/discover'))).toEqual([]);
  });

  it.each([
    { status: 'draft' },
    { status: 'hidden' },
    { status: 'deleted' },
    { flockStatus: 'sold' },
    { flockStatus: 'deceased' },
  ])('omits a chicken with %o', async (fields) => {
    await insertChicken(app, owner, fields);

    expect(getItemIds(await viewer.get('/discover'))).toEqual([]);
  });

  it.each([
    ['the viewer liked it', (chicken) => insertSwipe(app, viewer, chicken, 'like')],
    ['the viewer passed it', (chicken) => insertSwipe(app, viewer, chicken, 'pass')],
    ['the viewer blocks the owner', () => insertBlock(app, viewer, owner)],
    ['the owner blocks the viewer', () => insertBlock(app, owner, viewer)],
    ['the owner is hidden', () => app.manager.update(User, owner.id, { status: 'hidden' })],
  ])('omits a chicken when %s', async (_condition, arrangeCondition) => {
    await arrangeCondition(await insertChicken(app, owner));

    expect(getItemIds(await viewer.get('/discover'))).toEqual([]);
  });

  it.each([
    [{ province: 'TH-90' }, { province: 'TH-90' }],
    [{ region: 'south' }, { province: 'TH-90' }],
    [{ breed: 'silkie' }, { breed: 'silkie' }],
    [{ sex: 'rooster' }, { sex: 'rooster' }],
    [{ isOpenForBreeding: true }, { isOpenForBreeding: true }],
  ])('filters by %o', async (filters, fields) => {
    await insertChicken(app, owner);
    const expectedChicken = await insertChicken(app, owner, fields);

    expect(getItemIds(await viewer.get('/discover', filters))).toEqual([expectedChicken.id]);
  });

  it('pages 45 chickens that differ only in microseconds as 20, 20 and 5 while each page is swiped', async () => {
    await Promise.all(Array.from({ length: 45 }, () => insertChicken(app, owner)));
    await app.manager.query(
      `UPDATE chickens SET created_at = timestamptz '2026-12-01' + random() * interval '900 us'`,
    );

    const pages = [];
    let cursor;
    do {
      const response = await viewer.get('/discover', { cursor });
      pages.push(getItemIds(response));
      await Promise.all(
        pages.at(-1).map((id) => insertSwipe(app, viewer, { id, ownerId: owner.id }, 'pass')),
      );
      cursor = response.body.nextCursor;
    } while (cursor);

    expect(pages.map((ids) => ids.length)).toEqual([20, 20, 5]);
    expect(new Set(pages.flat()).size).toBe(45);
  });

  it.each(['cursor', 'province', 'region', 'breed', 'sex'])('names an invalid %s', async (field) => {
    const response = await viewer.get('/discover', { [field]: 'invalid' });

    expect(response.body).toMatchObject({
      statusCode: 400,
      fields: { [field]: expect.stringContaining("'invalid'") },
    });
  });
});
