import { beforeAll, describe, expect, it } from 'vitest';
import { createUser, insertChicken } from '../support/factories.js';
import { getItemIds } from '../support/http-client.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

describe('GET /me/chickens', () => {
  let owner;

  beforeAll(async () => {
    owner = await createUser(app);
    await insertChicken(app, owner, { name: 'เหลืองหางขาว', sex: 'rooster', likeCount: 3 });
    await insertChicken(app, owner, { name: 'แม่ดำ', status: 'hidden', likeCount: 2 });
    await insertChicken(app, owner, { name: 'Big Red 100%', bandNumber: 'CM-042', status: 'draft' });
    await insertChicken(app, owner, { status: 'deleted', likeCount: 7 });
    await insertChicken(app, await createUser(app), { likeCount: 11 });
  });

  it.each([
    [' ', ['Big Red 100%', 'แม่ดำ', 'เหลืองหางขาว']],
    ['หางขาว', ['เหลืองหางขาว']],
    ['เเม่ด\u0e4d\u0e32', ['แม่ดำ']],
    ['bigRED', ['Big Red 100%']],
    ['cm-๐๔๒', ['Big Red 100%']],
    ['%', ['Big Red 100%']],
    ['_', []],
  ])('lists for the query %j: %j', async (query, expectedNames) => {
    const { body } = await owner.get('/me/chickens', { query });

    expect(body.items.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('filters the items by sex, and not the totals', async () => {
    const { body } = await owner.get('/me/chickens', { sex: 'rooster' });

    expect(body).toMatchObject({ items: [{ name: 'เหลืองหางขาว' }], totalCount: 3, totalLikeCount: 5 });
  });

  it('returns totals of zero to a user without chickens', async () => {
    const user = await createUser(app);

    expect((await user.get('/me/chickens')).body).toEqual({
      items: [],
      nextCursor: null,
      totalCount: 0,
      totalLikeCount: 0,
    });
  });

  it('pages through chickens with the same createdAt', async () => {
    const user = await createUser(app);
    const createdAt = new Date();
    await Promise.all(Array.from({ length: 21 }, () => insertChicken(app, user, { createdAt })));

    const firstPage = await user.get('/me/chickens');
    const secondPage = await user.get('/me/chickens', { cursor: firstPage.body.nextCursor });

    expect(new Set([firstPage, secondPage].flatMap(getItemIds)).size).toBe(21);
    expect(secondPage.body).toMatchObject({ items: [{}], nextCursor: null });
  });
});
