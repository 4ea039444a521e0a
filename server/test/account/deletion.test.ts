import { beforeEach, expect, it } from 'vitest';
import { ProfileService } from '../../src/users/profile.service.js';
import { appendTexts, flushEvents, getMatch, postSwipe } from '../support/chat.js';
import { createMatchedUsers, createUser, insertChicken, signIn } from '../support/factories.js';
import { getItemIds } from '../support/http-client.js';
import { uploadPhoto } from '../support/media.js';
import { registerDeviceToken } from '../support/notifications.js';
import { connectSocket, recordEvents, waitForEvent } from '../support/sockets.js';
import { searchTables } from '../support/tables.js';
import { useTestApp } from '../support/test-app.js';
import { proposeViewing } from '../support/viewings.js';

const app = useTestApp();
let match, userA, userB, chickenA, chickenB;

beforeEach(async () => {
  ({ match, userA, userB, chickenA, chickenB } = await createMatchedUsers(app));
});

const deleteAccount = (user) => user.delete('/me').expect(204);
const getLikeCount = async (chicken) => (await userB.get(`/chickens/${chicken.id}`)).body.likeCount;

it('revokes the tokens of every session', async () => {
  const secondSession = await signIn(app, userA.identifier);

  await deleteAccount(userA);

  for (const session of [userA, secondSession]) {
    await session.get('/me').expect(401);
    await app.anonymous.post('/auth/refresh', { refreshToken: session.refreshToken }).expect(401);
    await expect(connectSocket(app, session)).rejects.toMatchObject({ data: { code: 'unauthorized' } });
  }
});

it("closes each of the user's sockets", async () => {
  const sockets = [
    await connectSocket(app, userA),
    await connectSocket(app, await signIn(app, userA.identifier)),
  ];
  const disconnections = sockets.map((socket) => waitForEvent(socket, 'disconnect'));

  await deleteAccount(userA);

  expect(await Promise.all(disconnections)).toEqual(['io server disconnect', 'io server disconnect']);
});

it('removes the identifier and the device token before the purge', async () => {
  const deviceToken = await registerDeviceToken(userA);

  await deleteAccount(userA);

  expect(await searchTables(app, [userA.identifier, deviceToken])).toEqual({});
});

it('starts an empty account at the next sign-in', async () => {
  await deleteAccount(userA);

  const { body } = await (await signIn(app, userA.identifier)).get('/me');

  expect(body.id).not.toBe(userA.id);
  expect(body.profile).toBeNull();
});

it("removes the user's chickens from Discover", async () => {
  const viewer = await createUser(app);
  expect(getItemIds(await viewer.get('/discover'))).toContain(chickenA.id);

  await deleteAccount(userA);

  expect(getItemIds(await viewer.get('/discover'))).not.toContain(chickenA.id);
});

it("stops serving the user's photos", async () => {
  const photo = await uploadPhoto(userA);
  await userA.patch(`/chickens/${chickenA.id}`, { mediaIds: [photo.id] }).expect(200);

  await deleteAccount(userA);

  await app.anonymous.get(photo.url).expect(404);
});

it('subtracts likes, and not passes, from likeCount', async () => {
  const passedChicken = await insertChicken(app, userB, { likeCount: 4 });
  await postSwipe(userA, passedChicken, 'pass').expect(200);

  await deleteAccount(userA);

  expect([await getLikeCount(chickenB), await getLikeCount(passedChicken)]).toEqual([0, 4]);
});

it('creates no profile for an onboarding request that was authenticated before the deletion', async () => {
  const account = await signIn(app);
  await deleteAccount(account);

  const result = app.nest
    .get(ProfileService)
    .saveProfile(account.id, { displayName: 'มะลิ', province: 'TH-50' });

  await expect(result).rejects.toMatchObject({ code: 'unauthorized' });
});

it('deletes once for concurrent requests', async () => {
  const responses = await Promise.all([userA.delete('/me'), userA.delete('/me'), userA.delete('/me')]);

  expect(responses.map((response) => response.status).sort()).toEqual([204, 401, 401]);
});

it('deletes both members of 10 matches concurrently', async () => {
  for (let index = 0; index < 10; index++) {
    const members = await createMatchedUsers(app);

    await Promise.all([deleteAccount(members.userA), deleteAccount(members.userB)]);
  }
});

it('sends the other member a read-only match without the user', async () => {
  const update = waitForEvent(await connectSocket(app, userB), 'match:update');

  await deleteAccount(userA);

  expect(await update).toMatchObject({ id: match.id, otherUser: null, otherChicken: null, isReadOnly: true });
  expect(await getMatch(userB, match)).toEqual(await update);
});

it("hides the user's messages and keeps the other member's", async () => {
  const [messageB] = await appendTexts(app, match, userB);
  await appendTexts(app, match, userA);

  await deleteAccount(userA);

  expect(getItemIds(await userB.get(`/matches/${match.id}/messages`))).toEqual([messageB.id]);
});

it("cancels both members' future viewings", async () => {
  await proposeViewing(userA, match).expect(201);
  await proposeViewing(userB, match).expect(201);

  await deleteAccount(userA);

  const { viewings } = await searchTables(app, [match.id]);
  expect(viewings.map((viewing) => viewing.status)).toEqual(['cancelled', 'cancelled']);
});

it("emits viewing:update to the other member for that member's proposal only", async () => {
  await proposeViewing(userA, match).expect(201);
  const { body: viewingB } = await proposeViewing(userB, match).expect(201);
  const socket = await connectSocket(app, userB);
  const updates = recordEvents(socket, 'viewing:update');

  await Promise.all([waitForEvent(socket, 'viewing:update'), deleteAccount(userA)]);

  await flushEvents(socket);
  expect(updates).toMatchObject([{ id: viewingB.id, status: 'cancelled' }]);
});

it("hides the place of the user's viewing proposal", async () => {
  const { body: viewing } = await proposeViewing(userA, match).expect(201);

  await deleteAccount(userA);

  await userB.get(`/viewings/${viewing.id}`).expect(404);
});
