import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { setSystemTime } from '../support/clock.js';
import { createUser, insertChicken, insertSwipe } from '../support/factories.js';
import { fetchAllPages, getItemIds } from '../support/http-client.js';
import { INVISIBLE_USER_CASES } from '../support/search.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();
let viewer;
let owner;

const searchIds = async (parameters) =>
  getItemIds(await viewer.get('/search/chickens', parameters).expect(200));

beforeEach(async () => {
  await app.manager.query(`UPDATE chickens SET status = 'deleted'`);
  viewer = await createUser(app);
  owner = await createUser(app, { displayName: 'สองแคว Farm', province: 'TH-30' });
});

describe('words', () => {
  it.each([
    ['name', 'มิ้น'],
    ['color', 'ส้ม'],
    ['Thai breed name', 'หางขาว'],
    ['English breed name', 'LUEANG hang'],
    ['breed alias', 'พระนเรศวร'],
    ['Thai province name', 'ราชสีมา'],
    ['English province name', 'nakhonratchasima'],
    ['province alias', 'โคราช'],
    ["owner's display name", 'แคว'],
    ['name, breed, province and owner together', 'farm ขมิ้น  korat หางขาว'],
  ])('matches a substring of the %s', async (_field, query) => {
    const chicken = await insertChicken(app, owner, {
      name: 'ขมิ้น',
      breed: 'lueang_hang_khao',
      color: 'ส้มอ่อน',
    });
    await insertChicken(app, await createUser(app), { name: 'นิล', breed: 'silkie', color: 'ดำ' });

    expect(await searchIds({ query })).toEqual([chicken.id]);
  });

  it('matches breedOther', async () => {
    const chicken = await insertChicken(app, owner, { breed: 'other', breedOther: 'Sussex' });

    expect(await searchIds({ query: 'suss' })).toEqual([chicken.id]);
  });

  it('finds a chicken that is older than the newest 4,000', async () => {
    const chicken = await insertChicken(app, owner, { name: 'มะลิ', createdAt: new Date('2026-01-01') });
    await app.manager.query(
      `INSERT INTO chickens (owner_id, client_id, name, breed, sex, color, hatch_date, weight_kg, province)
       SELECT $2, gen_random_uuid(), 'นิล', breed, sex, color, hatch_date, weight_kg, province
       FROM chickens, generate_series(1, 4000) WHERE id = $1`,
      [chicken.id, viewer.id],
    );
    onTestFinished(() => app.manager.query('TRUNCATE chickens CASCADE'));

    expect(await searchIds({ query: 'มะลิ' })).toEqual([chicken.id]);
  });

  it('requires every word to match', async () => {
    await insertChicken(app, owner, { name: 'ขมิ้น', breed: 'betong' });

    expect(await searchIds({ query: 'ขมิ้น ซิลกี้' })).toEqual([]);
  });

  it('does not match across two fields', async () => {
    await insertChicken(app, owner, { name: 'ขมิ้น', color: 'ส้ม' });

    expect(await searchIds({ query: 'ขมิ้นส้ม' })).toEqual([]);
  });

  it('does not match a province name inside a breed alias', async () => {
    const chiangMaiOwner = await createUser(app, { province: 'TH-50' });
    const chicken = await insertChicken(app, chiangMaiOwner, { breed: 'pradu_hang_dam' });
    await insertChicken(app, owner, { breed: 'pradu_hang_dam' });

    expect(await searchIds({ query: 'ประดู่ เชียงใหม่' })).toEqual([chicken.id]);
  });

  it.each([undefined, '', '  ', '\u200b'])('lists every chicken for the query %j', async (query) => {
    const chicken = await insertChicken(app, owner);

    expect(await searchIds({ query })).toEqual([chicken.id]);
  });
});

describe.each([undefined, 'ขมิ้น'])('results for the query %j', (query) => {
  it.each([
    { province: 'TH-30' },
    { region: 'northeast' },
    { breed: 'silkie' },
    { sex: 'rooster' },
    { isOpenForBreeding: true },
  ])('applies the filter %j', async (filter) => {
    const chicken = await insertChicken(app, owner, {
      breed: 'silkie',
      sex: 'rooster',
      isOpenForBreeding: true,
    });
    await insertChicken(app, await createUser(app));

    expect(await searchIds({ query, ...filter })).toEqual([chicken.id]);
  });

  it("includes swiped chickens and the viewer's own, newest first", async () => {
    const own = await insertChicken(app, viewer, { createdAt: new Date('2026-12-02') });
    const passed = await insertChicken(app, owner, { createdAt: new Date('2026-12-01') });
    await insertSwipe(app, viewer, passed, 'pass');

    expect(await searchIds({ query })).toEqual([own.id, passed.id]);
  });

  it.each([{ status: 'draft' }, { status: 'hidden' }, { status: 'deleted' }, { flockStatus: 'sold' }])(
    'omits a chicken with %j',
    async (overrides) => {
      await insertChicken(app, owner, overrides);

      expect(await searchIds({ query })).toEqual([]);
    },
  );

  it.each(INVISIBLE_USER_CASES)('omits a chicken whose owner %s', async (_state, hideUser) => {
    await insertChicken(app, owner);
    await hideUser(app, owner, viewer);

    expect(await searchIds({ query })).toEqual([]);
  });

  it('pages chickens with the same createdAt, each once', async () => {
    const createdAt = new Date('2026-12-01');
    await Promise.all(Array.from({ length: 25 }, () => insertChicken(app, owner, { createdAt })));

    const pages = await fetchAllPages(viewer, '/search/chickens', { query });

    expect(pages.map((page) => page.items.length)).toEqual([20, 5]);
    expect(new Set(pages.flatMap((page) => page.items.map((item) => item.id))).size).toBe(25);
  });
});

describe('age range', () => {
  it.each([
    // 18:00 UTC is the next day in Bangkok.
    ['2026-07-07T18:00Z', '2026-01-08', { minAgeMonths: 6 }, true],
    ['2026-07-07T18:00Z', '2026-01-09', { minAgeMonths: '๖' }, false],
    ['2026-07-07T18:00Z', '2025-12-09', { maxAgeMonths: 6 }, true],
    ['2026-07-07T18:00Z', '2025-12-08', { maxAgeMonths: 6 }, false],
    ['2026-07-07T18:00Z', '2026-06-08', { maxAgeMonths: 0 }, false],
    ['2026-02-28T05:00Z', '2026-01-31', { minAgeMonths: 1, maxAgeMonths: 1 }, true],
  ])('at %s, hatchDate %s is within %j: %s', async (now, hatchDate, range, isExpected) => {
    const chicken = await insertChicken(app, owner, { hatchDate });
    setSystemTime(now);

    expect(await searchIds(range)).toEqual(isExpected ? [chicken.id] : []);
  });
});

describe('validation', () => {
  it.each([
    ['query', { query: 'ก'.repeat(101) }],
    ['query', { query: 'a\0' }],
    ['minAgeMonths', { minAgeMonths: '1e30' }],
    ['minAgeMonths', { minAgeMonths: 1.5 }],
    ['maxAgeMonths', { maxAgeMonths: '' }],
    ['maxAgeMonths', { minAgeMonths: 7, maxAgeMonths: 6 }],
    ['cursor', { cursor: 'invalid' }],
  ])('rejects %s in %j', async (field, parameters) => {
    const response = await viewer.get('/search/chickens', parameters).expect(400);

    expect(Object.keys(response.body.fields)).toEqual([field]);
  });
});
