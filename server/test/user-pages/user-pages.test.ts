import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { Match } from '../../src/matches/match.entity.js';
import { createMatchedUsers, createUser, insertChicken } from '../support/factories.js';
import { fetchAllPages, getItemIds } from '../support/http-client.js';
import { INVISIBLE_USER_CASES } from '../support/search.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();
let viewer;
let owner;

beforeEach(async () => {
  [viewer, owner] = await Promise.all([createUser(app), createUser(app, { bio: 'เลี้ยงไก่มา 20 ปี' })]);
});

describe('GET /users/:id', () => {
  it('returns the public fields only', async () => {
    const { profile } = (await owner.get('/me')).body;

    const response = await viewer.get(`/users/${owner.id}`);

    expect(response.body).toEqual({
      id: owner.id,
      displayName: owner.displayName,
      province: 'TH-50',
      avatarUrl: null,
      bio: 'เลี้ยงไก่มา 20 ปี',
      createdAt: profile.createdAt,
      chickenCount: 0,
      matchId: null,
    });
  });

  it('returns matchId to both members and to nobody else', async () => {
    const { match, userA, userB } = await createMatchedUsers(app);

    expect((await userA.get(`/users/${userB.id}`)).body.matchId).toBe(match.id);
    expect((await userB.get(`/users/${userA.id}`)).body.matchId).toBe(match.id);
    expect((await viewer.get(`/users/${userA.id}`)).body.matchId).toBeNull();
  });

  it('returns no matchId after an unmatch', async () => {
    const { match, userA, userB } = await createMatchedUsers(app);
    await app.manager.update(Match, match.id, { status: 'unmatched' });

    expect((await userA.get(`/users/${userB.id}`)).body.matchId).toBeNull();
  });
});

describe('GET /users/:id/chickens', () => {
  it('lists and counts the same visible chickens for the owner as for another user', async () => {
    const inFlock = await insertChicken(app, owner, { createdAt: new Date('2026-12-02') });
    const sold = await insertChicken(app, owner, { flockStatus: 'sold', createdAt: new Date('2026-12-01') });
    for (const status of ['draft', 'hidden', 'deleted']) await insertChicken(app, owner, { status });
    await insertChicken(app, viewer);

    for (const user of [viewer, owner]) {
      expect(getItemIds(await user.get(`/users/${owner.id}/chickens`))).toEqual([inFlock.id, sold.id]);
      expect((await user.get(`/users/${owner.id}`)).body.chickenCount).toBe(2);
    }
  });

  it('is paged', async () => {
    await Promise.all(Array.from({ length: 21 }, () => insertChicken(app, owner)));

    const pages = await fetchAllPages(viewer, `/users/${owner.id}/chickens`);

    expect(pages.map((page) => page.items.length)).toEqual([20, 1]);
  });
});

describe.each(['/users/:id', '/users/:id/chickens'])('visibility of GET %s', (route) => {
  it.each(INVISIBLE_USER_CASES)('answers 404 for a user who %s', async (_state, hideUser) => {
    await hideUser(app, owner, viewer);

    await viewer.get(route.replace(':id', owner.id)).expect(404);
  });

  it('answers 404 for an unknown id', async () => {
    await viewer.get(route.replace(':id', randomUUID())).expect(404);
  });
});
