import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { Chicken } from '../../src/chickens/chicken.entity.js';
import { flushEvents, getMatch, postSwipe } from '../support/chat.js';
import { createChicken } from '../support/chickens.js';
import { createMatchedUsers, createUser, insertChicken } from '../support/factories.js';
import { getItemIds } from '../support/http-client.js';
import { connectSocket, recordEvents, waitForEvent } from '../support/sockets.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

async function createOwner() {
  const user = await createUser(app);
  return { ...user, chicken: await insertChicken(app, user) };
}

/** Sorted by id, as the members of a match are. */
async function createOwnerPair() {
  const owners = await Promise.all([createOwner(), createOwner()]);
  return owners.sort((first, second) => (first.id < second.id ? -1 : 1));
}

it.each([0, 1])('creates a match when the user at index %i completes the pair', async (index) => {
  const owners = await createOwnerPair();
  const [user, otherUser] = [owners[index], owners[1 - index]];
  await postSwipe(otherUser, user.chicken, 'like').expect(200, {});

  const { body } = await postSwipe(user, otherUser.chicken, 'like').expect(200);

  expect(body.match).toMatchObject({
    otherUser: { id: otherUser.id },
    myChicken: { id: user.chicken.id },
    otherChicken: { id: otherUser.chicken.id },
    isReadOnly: false,
  });
});

it("emits match:new with each member's own view", async () => {
  const [userA, userB] = await createOwnerPair();
  const eventForA = waitForEvent(await connectSocket(app, userA), 'match:new');
  const eventForB = waitForEvent(await connectSocket(app, userB), 'match:new');
  await postSwipe(userB, userA.chicken, 'like');

  const { body } = await postSwipe(userA, userB.chicken, 'like');

  expect(await eventForA).toEqual(body.match);
  expect(await eventForB).toEqual(await getMatch(userB, body.match));
});

it.each([
  ['pass', 'like'],
  ['like', 'pass'],
])('creates no match from a %s and a %s', async (firstAction, secondAction) => {
  const [userA, userB] = await createOwnerPair();
  await postSwipe(userB, userA.chicken, firstAction);

  await postSwipe(userA, userB.chicken, secondAction).expect(200, {});
});

it('records the most recently liked chicken that is active', async () => {
  const [userA, userB] = await createOwnerPair();
  const [expectedChicken, deletedChicken] = [
    await insertChicken(app, userA),
    await insertChicken(app, userA),
  ];
  await postSwipe(userB, expectedChicken, 'pass');
  for (const chicken of [userA.chicken, expectedChicken, deletedChicken])
    await postSwipe(userB, chicken, 'like');
  await userA.delete(`/chickens/${deletedChicken.id}`).expect(204);

  const { body } = await postSwipe(userA, userB.chicken, 'like');

  expect(body.match.myChicken.id).toBe(expectedChicken.id);
});

it('creates no match when a user who has liked adds a first chicken', async () => {
  const [user, owner] = await Promise.all([createUser(app), createOwner()]);
  await postSwipe(user, owner.chicken, 'like').expect(200, {});

  await createChicken(app, user);

  expect(getItemIds(await user.get('/matches'))).toEqual([]);
});

it('counts a like that the user made before having a chicken', async () => {
  const [user, owner] = await Promise.all([createUser(app), createOwner()]);
  await postSwipe(user, owner.chicken, 'like').expect(200, {});

  const { body } = await postSwipe(owner, await createChicken(app, user), 'like');

  expect(body.match.otherUser.id).toBe(user.id);
});

it('runs the match check again for a repeated like', async () => {
  const [userA, userB] = await createOwnerPair();
  await postSwipe(userB, userA.chicken, 'like');
  await app.manager.update(Chicken, userA.chicken.id, { status: 'draft' });
  await postSwipe(userA, userB.chicken, 'like').expect(200, {});
  await app.manager.update(Chicken, userA.chicken.id, { status: 'active' });

  const { body } = await postSwipe(userA, userB.chicken, 'like');

  expect(body.match.otherUser.id).toBe(userB.id);
});

it('returns the match again for a replay, and emits match:new once', async () => {
  const [userA, userB] = await createOwnerPair();
  const socketB = await connectSocket(app, userB);
  const events = recordEvents(socketB, 'match:new');
  const clientId = randomUUID();
  await postSwipe(userB, userA.chicken, 'like');

  const responses = await Promise.all([1, 2, 3].map(() => postSwipe(userA, userB.chicken, 'like', clientId)));

  await flushEvents(socketB);
  expect(events).toHaveLength(1);
  expect(responses.map(({ body }) => body.match.id)).toEqual(Array(3).fill(events[0].id));
});

it('emits match:update to the other member for a replay', async () => {
  const { match, userA, userB, chickenB } = await createMatchedUsers(app);
  const socketB = await connectSocket(app, userB);
  const events = recordEvents(socketB, 'match:update');

  await postSwipe(userA, chickenB, 'like', match.swipeClientId).expect(200);

  await flushEvents(socketB);
  expect(events).toMatchObject([{ id: match.id, otherUser: { id: userA.id } }]);
});

it('returns the match for a replay after the liked chicken was deleted', async () => {
  const { match, userA, userB, chickenB } = await createMatchedUsers(app);
  await userB.delete(`/chickens/${chickenB.id}`).expect(204);

  const { body } = await postSwipe(userA, chickenB, 'like', match.swipeClientId).expect(200);

  expect(body.match.id).toBe(match.id);
});

it('keeps one match when matched users like further chickens', async () => {
  const { match, userA, userB } = await createMatchedUsers(app);

  await postSwipe(userA, await insertChicken(app, userB), 'like').expect(200, {});
  await postSwipe(userB, await insertChicken(app, userA), 'like').expect(200, {});

  expect(getItemIds(await userA.get('/matches'))).toEqual([match.id]);
});

it('does not reopen a match after an unmatch', async () => {
  const { match, userA, userB } = await createMatchedUsers(app);
  await userA.post(`/matches/${match.id}/unmatch`);

  await postSwipe(userA, await insertChicken(app, userB), 'like').expect(200, {});

  expect((await getMatch(userA, match)).isReadOnly).toBe(true);
});

it('creates exactly 20 matches for 20 pairs who like each other at once', async () => {
  const pairs = await Promise.all(Array.from({ length: 20 }, createOwnerPair));

  const matchCounts = await Promise.all(
    pairs.map(async ([userA, userB]) => {
      const responses = await Promise.all([
        postSwipe(userA, userB.chicken, 'like').expect(200),
        postSwipe(userB, userA.chicken, 'like').expect(200),
      ]);
      return responses.filter(({ body }) => body.match).length;
    }),
  );

  expect(matchCounts).toEqual(Array(20).fill(1));
});
