import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Block } from '../../src/blocks/block.entity.js';
import { enqueueJob } from '../../src/jobs/job-queue.js';
import { Match } from '../../src/matches/match.entity.js';
import { appendMessage } from '../../src/messages/append-message.js';
import { pushMatchJob, pushMessageJob } from '../../src/notifications/notifications.jobs.js';
import { User } from '../../src/users/user.entity.js';
import {
  createMatchedUsers,
  createUser,
  insertBlock,
  insertChicken,
  insertUpload,
} from '../support/factories.js';
import { runJobs } from '../support/jobs.js';
import { getPushes, registerDeviceToken } from '../support/notifications.js';
import { connectSocket } from '../support/sockets.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

async function createChat() {
  const { match, userA, userB } = await createMatchedUsers(app);
  await app.manager.update(User, userA.id, { displayName: 'ไร่สุข' });
  return {
    match,
    userA,
    userB,
    tokenA: await registerDeviceToken(userA),
    tokenB: await registerDeviceToken(userB),
  };
}

function appendMessageFromA(manager, match, content = { kind: 'text', body: 'สวัสดี' }) {
  return appendMessage(manager, {
    matchId: match.id,
    senderId: match.userAId,
    clientId: randomUUID(),
    ...content,
  });
}

async function pushMatchToB(match) {
  await enqueueJob(app.manager, pushMatchJob, { matchId: match.id, recipientId: match.userBId });
  await runJobs(app, pushMatchJob.name);
}

describe('match push', () => {
  it.each([
    ['th', 'คุณมีแมตช์ใหม่', 'คุณกับ ไร่สุข ถูกใจไก่ของกันและกัน'],
    ['en', 'New match', "You and ไร่สุข like each other's chickens"],
  ])("uses the recipient's language %s", async (language, title, body) => {
    const { match, userB, tokenB } = await createChat();
    await userB.patch('/me/settings', { language }).expect(200);

    await pushMatchToB(match);

    expect(getPushes(app, tokenB)).toEqual([
      { token: tokenB, title, body, channel: 'matches', path: `/chat/${match.id}` },
    ]);
  });

  it('goes once to the other user when a like completes the match and is repeated', async () => {
    const [user, otherUser] = [await createUser(app), await createUser(app)];
    const tokens = [await registerDeviceToken(user), await registerDeviceToken(otherUser)];
    const buildLike = (chicken) => ({ clientId: randomUUID(), chickenId: chicken.id, action: 'like' });
    await otherUser.post('/swipes', buildLike(await insertChicken(app, user)));
    const like = buildLike(await insertChicken(app, otherUser));

    await Promise.all([user.post('/swipes', like), user.post('/swipes', like)]);
    await runJobs(app, pushMatchJob.name);

    expect(tokens.map((token) => getPushes(app, token).length)).toEqual([0, 1]);
  });

  it('is skipped after a block', async () => {
    const { match, userA, userB, tokenB } = await createChat();
    await insertBlock(app, userA, userB);

    await pushMatchToB(match);

    expect(getPushes(app, tokenB)).toEqual([]);
  });
});

describe('message push', () => {
  it("sends the sender's name and the text to the recipient only", async () => {
    const { match, tokenA, tokenB } = await createChat();
    await appendMessageFromA(app.manager, match);

    await runJobs(app, pushMessageJob.name);

    expect(getPushes(app, tokenB)).toEqual([
      { token: tokenB, title: 'ไร่สุข', body: 'สวัสดี', channel: 'messages', path: `/chat/${match.id}` },
    ]);
    expect(getPushes(app, tokenA)).toEqual([]);
  });

  it('does not go to a token that another account has since registered', async () => {
    const { match, userB, tokenA } = await createChat();
    await registerDeviceToken(await createUser(app), tokenA);
    const socket = await connectSocket(app, userB);

    const result = await socket.emitWithAck('message:send', {
      matchId: match.id,
      clientId: randomUUID(),
      kind: 'text',
      body: 'Hello',
    });
    await runJobs(app, pushMessageJob.name);

    expect(result.message.body).toBe('Hello');
    expect(getPushes(app, tokenA)).toEqual([]);
  });

  it('describes an image', async () => {
    const { match, userA, tokenB } = await createChat();
    const upload = await insertUpload(app, userA, { purpose: 'message' });
    await appendMessageFromA(app.manager, match, { kind: 'image', mediaId: upload.id });

    await runJobs(app, pushMessageJob.name);

    expect(getPushes(app, tokenB)).toMatchObject([{ title: 'ไร่สุข', body: 'ส่งรูปถึงคุณ' }]);
  });

  it('is sent once for each unread message, and not for a read one', async () => {
    const { match, tokenB } = await createChat();
    await app.manager.transaction(async (manager) => {
      for (const body of ['1', '2', '3']) await appendMessageFromA(manager, match, { kind: 'text', body });
      await manager.update(Match, match.id, {
        readSequenceA: 3,
        deliveredSequenceA: 3,
        readSequenceB: 1,
        deliveredSequenceB: 3,
      });
    });

    await runJobs(app, pushMessageJob.name);

    expect(
      getPushes(app, tokenB)
        .map((push) => push.body)
        .sort(),
    ).toEqual(['2', '3']);
  });

  it.each([
    ['an unmatch', (manager, match) => manager.update(Match, match.id, { status: 'unmatched' })],
    [
      'a block',
      (manager, match) => manager.insert(Block, { blockerId: match.userBId, blockedId: match.userAId }),
    ],
    ['a suspension', (manager, match) => manager.update(User, match.userAId, { status: 'hidden' })],
    ['a deletion', (manager, match) => manager.update(User, match.userAId, { status: 'deletion_requested' })],
  ])('is skipped after %s', async (_description, closeChat) => {
    const { match, tokenB } = await createChat();
    await app.manager.transaction(async (manager) => {
      await appendMessageFromA(manager, match);
      await closeChat(manager, match);
    });

    await runJobs(app, pushMessageJob.name);

    expect(getPushes(app, tokenB)).toEqual([]);
  });
});
