import { beforeEach, describe, expect, it } from 'vitest';
import { Chicken } from '../../src/chickens/chicken.entity.js';
import { Favorite } from '../../src/favorites/favorite.entity.js';
import { User } from '../../src/users/user.entity.js';
import { createUser, insertBlock, insertChicken } from '../support/factories.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();
let user, owner, chicken, path;

beforeEach(async () => {
  [user, owner] = await Promise.all([createUser(app), createUser(app)]);
  chicken = await insertChicken(app, owner);
  path = `/favorites/${chicken.id}`;
});

const listFavorites = async (caller = user) => (await caller.get('/favorites').expect(200)).body.items;

describe('favorites', () => {
  it('stores one favorite for concurrent requests', async () => {
    await Promise.all(Array.from({ length: 5 }, () => user.put(path).expect(204)));

    expect(await listFavorites()).toMatchObject([
      { chickenId: chicken.id, chicken: { isFavorite: true, isLiked: false } },
    ]);
  });

  it("removes the caller's favorite only, and accepts a repeated removal", async () => {
    await Promise.all([user.put(path), owner.put(path)]);

    await user.delete(path).expect(204);
    await user.delete(path).expect(204);

    expect(await listFavorites()).toEqual([]);
    expect(await listFavorites(owner)).toHaveLength(1);
  });

  it.each([
    ['deleted', () => owner.delete(`/chickens/${chicken.id}`)],
    ['a draft', () => owner.patch(`/chickens/${chicken.id}`, { isPublished: false })],
    ['hidden', () => app.manager.update(Chicken, chicken.id, { status: 'hidden' })],
    ["a suspended user's", () => app.manager.update(User, owner.id, { status: 'hidden' })],
    ["a blocking user's", () => insertBlock(app, owner, user)],
  ])('lists a removable null entry once the chicken is %s', async (_state, makeUnavailable) => {
    await user.put(path).expect(204);
    await makeUnavailable();

    expect(await listFavorites()).toEqual([{ chickenId: chicken.id, chicken: null }]);
    await user.delete(path).expect(204);
    expect(await listFavorites()).toEqual([]);
  });

  it('refuses a chicken that the caller cannot see', async () => {
    await insertBlock(app, owner, user);

    await user.put(path).expect(404);
  });

  it('pages by the time of saving, newest first', async () => {
    const chickens = await Promise.all(Array.from({ length: 21 }, () => insertChicken(app, owner)));
    const rows = chickens.map(({ id }, index) => ({
      userId: user.id,
      chickenId: id,
      createdAt: new Date(2026, 0, 31 - index),
    }));
    await app.manager.insert(Favorite, rows);

    const { body: firstPage } = await user.get('/favorites');
    const { body: secondPage } = await user.get('/favorites', { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ chickenId }) => chickenId)).toEqual(
      chickens.map(({ id }) => id),
    );
    expect(secondPage.nextCursor).toBeNull();
  });
});
