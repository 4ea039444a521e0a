import { beforeEach, describe, expect, it } from 'vitest';
import { Chicken } from '../../src/chickens/chicken.entity.js';
import { Match } from '../../src/matches/match.entity.js';
import { Swipe } from '../../src/swipes/swipe.entity.js';
import { createMatchedUsers, createUser, insertChicken, insertSwipe } from '../support/factories.js';
import { fetchAllPages, getItemIds } from '../support/http-client.js';
import { INVISIBLE_USER_CASES } from '../support/search.js';
import { useTestApp } from '../support/test-app.js';

const EMPTY_PAGE = { items: [], nextCursor: null, totalCount: 0 };

const app = useTestApp();
let viewer;
let otherUser;
let ownChicken;

async function insertLike(user, chicken, date = '2026-12-01') {
  await insertSwipe(app, user, chicken, 'like');
  await app.manager.update(Swipe, { userId: user.id, chickenId: chicken.id }, { createdAt: new Date(date) });
}

const getReceivedLikes = async (user) => (await user.get('/likes/received').expect(200)).body;

beforeEach(async () => {
  [viewer, otherUser] = await Promise.all([createUser(app), createUser(app)]);
  ownChicken = await insertChicken(app, viewer);
});

describe('GET /likes/received', () => {
  it('lists a user once, with the chicken that the user liked last', async () => {
    await insertLike(otherUser, ownChicken, '2026-12-02');
    await insertLike(otherUser, await insertChicken(app, viewer), '2026-12-01');

    expect(await getReceivedLikes(viewer)).toMatchObject({
      items: [
        {
          user: { id: otherUser.id },
          likedChicken: { id: ownChicken.id },
          likedAt: '2026-12-02T00:00:00.000Z',
        },
      ],
      totalCount: 1,
    });
  });

  it('lists a user who has no chicken', async () => {
    await insertLike(otherUser, ownChicken);

    expect((await getReceivedLikes(viewer)).items).toMatchObject([{ chickens: [], chickenCount: 0 }]);
  });

  it("returns the user's four newest visible chickens, and counts all visible ones", async () => {
    for (const day of ['1', '2', '3', '4', '5']) {
      await insertChicken(app, otherUser, { name: day, createdAt: new Date(`2026-01-0${day}`) });
    }
    await insertChicken(app, otherUser, { status: 'draft' });
    await insertLike(otherUser, ownChicken);

    const [like] = (await getReceivedLikes(viewer)).items;

    expect(like.chickens.map((chicken) => chicken.name)).toEqual(['5', '4', '3', '2']);
    expect(like.chickenCount).toBe(5);
  });

  it('omits a pass', async () => {
    await insertSwipe(app, otherUser, ownChicken, 'pass');

    expect(await getReceivedLikes(viewer)).toEqual(EMPTY_PAGE);
  });

  it.each(['draft', 'hidden', 'deleted'])('omits a like of a %s chicken', async (status) => {
    await insertLike(otherUser, ownChicken);
    await app.manager.update(Chicken, ownChicken.id, { status });

    expect(await getReceivedLikes(viewer)).toEqual(EMPTY_PAGE);
  });

  it('returns an earlier like when the chicken liked last is no longer active', async () => {
    await insertLike(otherUser, ownChicken, '2026-12-01');
    await insertLike(otherUser, await insertChicken(app, viewer, { status: 'deleted' }), '2026-12-02');

    expect((await getReceivedLikes(viewer)).items).toMatchObject([{ likedChicken: { id: ownChicken.id } }]);
  });

  it.each(['active', 'unmatched'])('omits both members of an %s match', async (status) => {
    const { match, userA, userB } = await createMatchedUsers(app);
    await app.manager.update(Match, match.id, { status });

    expect(await getReceivedLikes(userA)).toEqual(EMPTY_PAGE);
    expect(await getReceivedLikes(userB)).toEqual(EMPTY_PAGE);
  });

  it.each(INVISIBLE_USER_CASES)('omits a user who %s', async (_state, hideUser) => {
    await insertLike(otherUser, ownChicken);
    await hideUser(app, otherUser, viewer);

    expect(await getReceivedLikes(viewer)).toEqual(EMPTY_PAGE);
  });

  it('pages newest like first, with totalCount on each page', async () => {
    await insertLike(otherUser, ownChicken, '2026-12-02');
    await Promise.all(Array.from({ length: 21 }, async () => insertLike(await createUser(app), ownChicken)));

    const pages = await fetchAllPages(viewer, '/likes/received');
    const userIds = pages.flatMap((page) => page.items.map((item) => item.user.id));

    expect(pages.map((page) => page.totalCount)).toEqual([22, 22]);
    expect(userIds[0]).toBe(otherUser.id);
    expect(new Set(userIds).size).toBe(22);
  });
});

describe('GET /likes/sent', () => {
  it("lists the viewer's likes only", async () => {
    const liked = await insertChicken(app, otherUser);
    await insertLike(viewer, liked);
    await insertSwipe(app, viewer, await insertChicken(app, otherUser), 'pass');
    await insertLike(otherUser, ownChicken);

    expect((await viewer.get('/likes/sent')).body.items).toMatchObject([{ id: liked.id, isLiked: true }]);
  });

  it.each(INVISIBLE_USER_CASES)('omits a chicken whose owner %s', async (_state, hideUser) => {
    await insertLike(viewer, await insertChicken(app, otherUser));
    await hideUser(app, otherUser, viewer);

    expect(getItemIds(await viewer.get('/likes/sent'))).toEqual([]);
  });

  it('pages by the time of the like, newest first', async () => {
    const expectedIds = [];
    for (let day = 31; day >= 10; day--) {
      const chicken = await insertChicken(app, otherUser);
      await insertLike(viewer, chicken, `2026-12-${day}`);
      expectedIds.push(chicken.id);
    }

    const pages = await fetchAllPages(viewer, '/likes/sent');

    expect(pages).toHaveLength(2);
    expect(pages.flatMap((page) => page.items.map((item) => item.id))).toEqual(expectedIds);
  });
});
