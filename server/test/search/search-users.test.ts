import { beforeEach, describe, expect, it } from 'vitest';
import { createUser, insertChicken } from '../support/factories.js';
import { fetchAllPages, getItemIds } from '../support/http-client.js';
import { INVISIBLE_USER_CASES } from '../support/search.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();
let viewer;
let user;

beforeEach(async () => {
  await app.manager.query(`UPDATE users SET status = 'hidden'`);
  viewer = await createUser(app);
  user = await createUser(app, { displayName: 'สองแคว Farm', province: 'TH-30' });
});

describe('GET /search/users', () => {
  it.each(['เเคว', 'FARM สอง', 'โคราช', 'farm korat'])('finds a user by %j', async (query) => {
    await insertChicken(app, user);

    const response = await viewer.get('/search/users', { query });

    expect(response.body.items).toMatchObject([{ id: user.id, displayName: 'สองแคว Farm', chickenCount: 1 }]);
  });

  it('does not match an e-mail address', async () => {
    expect(getItemIds(await viewer.get('/search/users', { query: user.identifier }))).toEqual([]);
  });

  it('finds a user by a changed display name', async () => {
    await user.put('/me/profile', { displayName: 'ไร่สุข', province: 'TH-30' });

    expect(getItemIds(await viewer.get('/search/users', { query: 'ไร่สุข' }))).toEqual([user.id]);
  });

  it.each(INVISIBLE_USER_CASES)('omits a user who %s', async (_state, hideUser) => {
    await hideUser(app, user, viewer);

    expect(getItemIds(await viewer.get('/search/users', { query: 'สองแคว' }))).toEqual([]);
  });

  it('pages users with the same createdAt, each once', async () => {
    await Promise.all(Array.from({ length: 21 }, () => createUser(app, { displayName: 'สองแคว' })));
    await app.manager.query(`UPDATE users SET created_at = '2026-12-01'`);

    const pages = await fetchAllPages(viewer, '/search/users', { query: 'สองแคว' });

    expect(pages.map((page) => page.items.length)).toEqual([20, 2]);
    expect(new Set(pages.flatMap((page) => page.items.map((item) => item.id))).size).toBe(22);
  });
});
