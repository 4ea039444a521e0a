import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Chicken } from '../../src/chickens/chicken.entity.js';
import { Swipe } from '../../src/swipes/swipe.entity.js';
import { postSwipe, setUserStatus } from '../support/chat.js';
import { createUser, insertBlock, insertChicken } from '../support/factories.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

async function createSwipeTarget() {
  const [user, owner] = await Promise.all([createUser(app), createUser(app)]);
  return { user, owner, chicken: await insertChicken(app, owner) };
}

const getLikeCount = async ({ id }) => (await app.manager.findOneBy(Chicken, { id })).likeCount;
const listActions = async (user) =>
  (await app.manager.findBy(Swipe, { userId: user.id })).map((swipe) => swipe.action);

describe('POST /swipes', () => {
  it.each([
    [['like'], 'like', 1],
    [['pass'], 'pass', 0],
    [['pass', 'pass'], 'pass', 0],
    [['pass', 'like'], 'like', 1],
    [['like', 'pass'], 'like', 1],
    [['like', 'like'], 'like', 1],
  ])('stores %j as one %s with likeCount %i', async (actions, expectedAction, expectedLikeCount) => {
    const { user, chicken } = await createSwipeTarget();

    for (const action of actions) await postSwipe(user, chicken, action).expect(200, {});

    expect(await listActions(user)).toEqual([expectedAction]);
    expect(await getLikeCount(chicken)).toBe(expectedLikeCount);
  });

  it('counts five identical concurrent likes once', async () => {
    const { user, chicken } = await createSwipeTarget();
    const clientId = randomUUID();

    await Promise.all(
      Array.from({ length: 5 }, () => postSwipe(user, chicken, 'like', clientId).expect(200)),
    );

    expect(await getLikeCount(chicken)).toBe(1);
  });

  it('counts the concurrent likes of five users', async () => {
    const { chicken } = await createSwipeTarget();
    const users = await Promise.all(Array.from({ length: 5 }, () => createUser(app)));

    await Promise.all(users.map((user) => postSwipe(user, chicken, 'like').expect(200)));

    expect(await getLikeCount(chicken)).toBe(5);
  });

  it.each([
    ['the chicken is a draft', ({ chicken }) => app.manager.update(Chicken, chicken.id, { status: 'draft' })],
    ['the owner is suspended', ({ owner }) => setUserStatus(app, owner, 'hidden')],
    ['the owner blocks the user', ({ owner, user }) => insertBlock(app, owner, user)],
  ])('answers 404 when %s', async (_condition, hideChicken) => {
    const target = await createSwipeTarget();
    await hideChicken(target);

    await postSwipe(target.user, target.chicken, 'like').expect(404);
    await postSwipe(target.user, target.chicken, 'pass').expect(404);
    expect(await listActions(target.user)).toEqual([]);
  });

  it('answers 404 for an unknown chicken', async () => {
    await postSwipe(await createUser(app), { id: randomUUID() }, 'like').expect(404);
  });

  it("rejects a swipe on the user's own chicken", async () => {
    const { owner, chicken } = await createSwipeTarget();

    const { body } = await postSwipe(owner, chicken, 'like').expect(400);

    expect(Object.keys(body.fields)).toEqual(['chickenId']);
  });

  it('names each invalid field', async () => {
    const { body } = await postSwipe(await createUser(app), { id: '1' }, 'favorite', '').expect(400);

    expect(Object.keys(body.fields)).toEqual(['clientId', 'chickenId', 'action']);
  });
});

describe('DELETE /swipes/passes/:chickenId', () => {
  it('removes that pass only, and can be repeated', async () => {
    const { user, owner, chicken } = await createSwipeTarget();
    const otherChicken = await insertChicken(app, owner);
    await postSwipe(user, chicken, 'pass');
    await postSwipe(user, otherChicken, 'pass');

    await user.delete(`/swipes/passes/${chicken.id}`).expect(204);
    await user.delete(`/swipes/passes/${chicken.id}`).expect(204);

    expect(await app.manager.findBy(Swipe, { userId: user.id })).toMatchObject([
      { chickenId: otherChicken.id },
    ]);
  });

  it('keeps a like', async () => {
    const { user, chicken } = await createSwipeTarget();
    await postSwipe(user, chicken, 'like');

    await user.delete(`/swipes/passes/${chicken.id}`).expect(204);

    expect(await listActions(user)).toEqual(['like']);
  });
});

describe('DELETE /swipes/passes', () => {
  it("removes the caller's passes and nothing else", async () => {
    const { user, owner, chicken } = await createSwipeTarget();
    const otherUser = await createUser(app);
    await postSwipe(otherUser, chicken, 'pass');
    await postSwipe(user, chicken, 'pass');
    await postSwipe(user, await insertChicken(app, owner), 'pass');
    await postSwipe(user, await insertChicken(app, owner), 'like');

    await user.delete('/swipes/passes').expect(204);

    expect(await listActions(user)).toEqual(['like']);
    expect(await listActions(otherUser)).toEqual(['pass']);
  });
});
