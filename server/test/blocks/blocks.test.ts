import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createConnectedChat, getMatch, sendText, setUserStatus } from '../support/chat.js';
import { createMatchedUsers, createUser, insertBlock } from '../support/factories.js';
import { getItemIds } from '../support/http-client.js';
import { waitForEvent } from '../support/sockets.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

const createUsers = (userCount) => Promise.all(Array.from({ length: userCount }, () => createUser(app)));

describe('PUT /blocks/:userId', () => {
  it("hides each user's chickens from the other", async () => {
    const { userA, userB, chickenA, chickenB } = await createMatchedUsers(app);

    await userA.put(`/blocks/${userB.id}`).expect(204);

    await userA.get(`/chickens/${chickenB.id}`).expect(404);
    await userB.get(`/chickens/${chickenA.id}`).expect(404);
  });

  it('sets isBlockedByMe for the blocker only', async () => {
    const { match, userA, userB } = await createMatchedUsers(app);

    await userB.put(`/blocks/${userA.id}`).expect(204);

    expect((await getMatch(userB, match)).isBlockedByMe).toBe(true);
    expect((await getMatch(userA, match)).isBlockedByMe).toBe(false);
  });

  it("rejects the caller's own id, in upper case too", async () => {
    const user = await createUser(app);

    const { body } = await user.put(`/blocks/${user.id.toUpperCase()}`).expect(400);

    expect(Object.keys(body.fields)).toEqual(['userId']);
  });

  it('can be repeated', async () => {
    const [user, blockedUser] = await createUsers(2);
    await user.put(`/blocks/${blockedUser.id}`).expect(204);

    await user.put(`/blocks/${blockedUser.id}`).expect(204);
  });

  it('accepts a matched user who blocks the caller', async () => {
    const { userA, userB } = await createMatchedUsers(app);
    await insertBlock(app, userB, userA);

    await userA.put(`/blocks/${userB.id}`).expect(204);
  });

  it.each([
    ['blocks the caller', (user, otherUser) => insertBlock(app, otherUser, user)],
    ['is suspended', (_user, otherUser) => setUserStatus(app, otherUser, 'hidden')],
  ])('answers 404 for a user who was never matched and %s', async (_condition, hideOtherUser) => {
    const [user, otherUser] = await createUsers(2);
    await hideOtherUser(user, otherUser);

    await user.put(`/blocks/${otherUser.id}`).expect(404);
  });

  it('answers 404 for an unknown or a deleted user', async () => {
    const [user, deletedUser] = await createUsers(2);
    await setUserStatus(app, deletedUser, 'deletion_requested');

    await user.put(`/blocks/${randomUUID()}`).expect(404);
    await user.put(`/blocks/${deletedUser.id}`).expect(404);
  });
});

describe('DELETE /blocks/:userId', () => {
  it('reopens an active match', async () => {
    const { match, userA, userB, socketB } = await createConnectedChat(app);
    await insertBlock(app, userA, userB);
    const event = waitForEvent(socketB, 'match:update');

    await userA.delete(`/blocks/${userB.id}`).expect(204);

    expect((await event).isReadOnly).toBe(false);
    expect((await sendText(socketB, match)).message.sequence).toBe(1);
  });

  it.each([
    ['after an unmatch', ({ userB, match }) => userB.post(`/matches/${match.id}/unmatch`).expect(200)],
    ['while the other user blocks', ({ userA, userB }) => userB.put(`/blocks/${userA.id}`).expect(204)],
  ])('leaves the match read-only %s', async (_condition, closeChat) => {
    const { match, userA, userB } = await createMatchedUsers(app);
    await insertBlock(app, userA, userB);
    await closeChat({ match, userA, userB });

    await userA.delete(`/blocks/${userB.id}`).expect(204);

    expect(await getMatch(userA, match)).toMatchObject({ isReadOnly: true, isBlockedByMe: false });
  });

  it('succeeds without a block', async () => {
    const user = await createUser(app);

    await user.delete(`/blocks/${randomUUID()}`).expect(204);
  });
});

describe('GET /blocks', () => {
  it('lists the summaries of the existing users whom the caller blocks', async () => {
    const [user, blockedUser, deletedUser, blocker] = await createUsers(4);
    await user.put(`/blocks/${blockedUser.id}`);
    await user.put(`/blocks/${deletedUser.id}`);
    await blocker.put(`/blocks/${user.id}`);
    await setUserStatus(app, deletedUser, 'deletion_requested');

    const { body } = await user.get('/blocks').expect(200);

    const { id, displayName, province } = blockedUser;
    expect(body).toEqual({
      items: [{ id, displayName, province, avatarUrl: null }],
      nextCursor: null,
      totalCount: 1,
    });
  });

  it('omits a suspended user', async () => {
    const [user, blockedUser] = await createUsers(2);
    await insertBlock(app, user, blockedUser);
    await setUserStatus(app, blockedUser, 'hidden');

    expect((await user.get('/blocks')).body).toMatchObject({ items: [], totalCount: 0 });
  });

  it('pages newest first, with the same totalCount on each page', async () => {
    const [user, ...blockedUsers] = await createUsers(23);
    for (const { id } of blockedUsers) await user.put(`/blocks/${id}`);

    const firstPage = await user.get('/blocks');
    const secondPage = await user.get('/blocks', { cursor: firstPage.body.nextCursor });

    const expectedIds = blockedUsers.map(({ id }) => id).reverse();
    expect([...getItemIds(firstPage), ...getItemIds(secondPage)]).toEqual(expectedIds);
    expect([firstPage.body.totalCount, secondPage.body.totalCount]).toEqual([22, 22]);
  });
});
