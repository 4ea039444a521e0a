import { randomUUID } from 'node:crypto';
import { Block } from '../../src/blocks/block.entity.js';
import { Chicken } from '../../src/chickens/chicken.entity.js';
import { Match } from '../../src/matches/match.entity.js';
import { Media } from '../../src/media/media.entity.js';
import { Swipe } from '../../src/swipes/swipe.entity.js';
import { createHttpClient } from './http-client.js';

export const generateEmail = () => `${randomUUID()}@example.com`;

/** Signs in through the API, and returns an HTTP client with the account's id and tokens. */
export async function signIn(app, identifier = generateEmail()) {
  await app.anonymous.post('/auth/request', { identifier }).expect(204);
  const code = app.senders.findLatestCode(identifier);
  const { body } = await app.anonymous.post('/auth/verify', { identifier, code }).expect(200);
  const { userId, accessToken, refreshToken } = body;
  return { id: userId, identifier, accessToken, refreshToken, ...createHttpClient(app.url, accessToken) };
}

/** Signs in and completes onboarding. */
export async function createUser(app, profile = {}) {
  const user = await signIn(app);
  const { body } = await user
    .put('/me/profile', { displayName: 'ฟาร์มทดสอบ', province: 'TH-50', ...profile })
    .expect(200);
  return { ...user, displayName: body.displayName, province: body.province };
}

/** Inserts a finished, unattached upload that has no files. */
export function insertUpload(app, uploader, overrides = {}) {
  return app.manager.save(Media, {
    uploaderId: uploader.id,
    kind: 'photo',
    purpose: 'chicken',
    uploadState: 'uploaded',
    width: 800,
    height: 1000,
    ...overrides,
  });
}

/** Inserts an active chicken with one photo that has no files. */
export async function insertChicken(app, owner, overrides = {}) {
  const chicken = await app.manager.save(Chicken, {
    ownerId: owner.id,
    clientId: randomUUID(),
    name: 'ขมิ้น',
    breed: 'betong',
    sex: 'hen',
    color: 'เหลือง',
    hatchDate: '2026-03-01',
    weightKg: 2.5,
    province: owner.province,
    ...overrides,
  });
  await insertUpload(app, owner, { chickenId: chicken.id, isAttached: true });
  return chicken;
}

export function insertSwipe(app, user, chicken, action) {
  return app.manager.insert(Swipe, {
    userId: user.id,
    chickenId: chicken.id,
    chickenOwnerId: chicken.ownerId,
    action,
  });
}

export function insertBlock(app, blocker, blocked) {
  return app.manager.insert(Block, { blockerId: blocker.id, blockedId: blocked.id });
}

/** Two users with a hen and a rooster, mutual likes and their match. */
export async function createMatchedUsers(app) {
  const users = await Promise.all([createUser(app), createUser(app)]);
  const [userA, userB] = users.sort((first, second) => (first.id < second.id ? -1 : 1));
  const chickenA = await insertChicken(app, userA, { sex: 'hen', likeCount: 1 });
  const chickenB = await insertChicken(app, userB, { sex: 'rooster', name: 'ทองแท้', likeCount: 1 });
  await insertSwipe(app, userA, chickenB, 'like');
  await insertSwipe(app, userB, chickenA, 'like');
  const match = await app.manager.save(Match, {
    userAId: userA.id,
    userBId: userB.id,
    chickenAId: chickenA.id,
    chickenBId: chickenB.id,
    swipeClientId: randomUUID(),
  });
  return { match, userA, userB, chickenA, chickenB };
}
