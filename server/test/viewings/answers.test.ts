import { describe, expect, it } from 'vitest';
import { User } from '../../src/users/user.entity.js';
import { createUser, insertBlock } from '../support/factories.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestApp } from '../support/test-app.js';
import {
  answerViewing,
  createAcceptedViewing,
  createProposedViewing,
  moveViewingToPast,
} from '../support/viewings.js';

const app = useTestApp();

const ACTIONS = ['accept', 'decline', 'cancel'];

describe('answering a viewing', () => {
  it.each([
    ['userB', 'accept', 'accepted'],
    ['userB', 'decline', 'declined'],
    ['userB', 'cancel', 'cancelled'],
    ['userA', 'cancel', 'cancelled'],
  ])("lets %s %s user A's proposal", async (member, action, status) => {
    const fixture = await createProposedViewing(app);

    expect((await answerViewing(fixture[member], fixture.viewing, action)).body.status).toBe(status);
  });

  it.each(['userA', 'userB'])('lets %s cancel an accepted viewing', async (member) => {
    const fixture = await createAcceptedViewing(app);

    expect((await answerViewing(fixture[member], fixture.viewing, 'cancel')).body.status).toBe('cancelled');
  });

  it.each(['accept', 'decline'])('does not let the proposer %s', async (action) => {
    const { userA, viewing } = await createProposedViewing(app);

    expect((await answerViewing(userA, viewing, action)).body.code).toBe('viewing_own_proposal');
  });

  it.each(ACTIONS)('returns the unchanged viewing to a repeated %s', async (action) => {
    const { userB, viewing } = await createProposedViewing(app);
    const firstResponse = await answerViewing(userB, viewing, action).expect(200);

    expect((await answerViewing(userB, viewing, action)).body).toEqual(firstResponse.body);
  });

  it.each([
    ['decline', 'accept', 'viewing_already_accepted'],
    ['accept', 'decline', 'viewing_already_declined'],
    ['cancel', 'decline', 'viewing_already_declined'],
    ['accept', 'cancel', 'viewing_already_cancelled'],
  ])('rejects %s after %s with %s', async (action, previousAction, code) => {
    const { userB, viewing } = await createProposedViewing(app);
    await answerViewing(userB, viewing, previousAction).expect(200);

    expect((await answerViewing(userB, viewing, action)).body).toMatchObject({ statusCode: 409, code });
  });

  it.each(ACTIONS)('rejects %s for an expired proposal', async (action) => {
    const { userB, viewing } = await createProposedViewing(app);
    await moveViewingToPast(app, viewing);

    expect((await answerViewing(userB, viewing, action)).body.code).toBe('viewing_expired');
  });

  it('rejects cancel for an accepted viewing that has started', async () => {
    const { userB, viewing } = await createAcceptedViewing(app);
    await moveViewingToPast(app, viewing);

    expect((await answerViewing(userB, viewing, 'cancel')).body.code).toBe('viewing_already_started');
  });

  it('rejects an answer in a read-only chat', async () => {
    const { userA, userB, viewing } = await createProposedViewing(app);
    await insertBlock(app, userA, userB);

    expect((await answerViewing(userB, viewing, 'accept')).body.code).toBe('chat_read_only');
  });

  it.each(ACTIONS)('responds with 404 to %s by a user outside the match', async (action) => {
    const { viewing } = await createProposedViewing(app);

    expect((await answerViewing(await createUser(app), viewing, action)).status).toBe(404);
  });

  it('applies exactly one of a concurrent accept and decline', { repeats: 5 }, async () => {
    const { userB, viewing } = await createProposedViewing(app);

    const responses = await Promise.all(
      ['accept', 'decline'].map((action) => answerViewing(userB, viewing, action)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
    expect((await userB.get(`/viewings/${viewing.id}`)).body).toEqual(
      responses.find((response) => response.ok).body,
    );
  });

  it('ends as cancelled after a concurrent accept and cancel', { repeats: 5 }, async () => {
    const { userA, userB, viewing } = await createProposedViewing(app);

    await Promise.all([
      answerViewing(userA, viewing, 'cancel').expect(200),
      answerViewing(userB, viewing, 'accept'),
    ]);

    expect((await userB.get(`/viewings/${viewing.id}`)).body.status).toBe('cancelled');
  });

  it.each(['userA', 'userB'])('emits the viewing and the updated match to %s', async (member) => {
    const fixture = await createProposedViewing(app);
    const socket = await connectSocket(app, fixture[member]);
    const events = Promise.all([
      waitForEvent(socket, 'viewing:update'),
      waitForEvent(socket, 'match:update'),
    ]);

    const { body: viewing } = await answerViewing(fixture.userB, fixture.viewing, 'accept');

    expect(await events).toMatchObject([viewing, { nextViewing: viewing }]);
  });
});

describe('GET /viewings/:id', () => {
  it('is 404 for a user outside the match', async () => {
    const { viewing } = await createProposedViewing(app);
    const otherUser = await createUser(app);

    expect((await otherUser.get(`/viewings/${viewing.id}`)).status).toBe(404);
  });

  it('is 404 once the proposer has deleted the account', async () => {
    const { userA, userB, viewing } = await createProposedViewing(app);
    await app.manager.update(User, userA.id, { status: 'deletion_requested' });

    expect((await userB.get(`/viewings/${viewing.id}`)).status).toBe(404);
  });
});
