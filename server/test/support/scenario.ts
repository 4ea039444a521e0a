import { randomBytes, randomUUID } from 'node:crypto';
import { getRelativeDate } from '../../dev/relative-date.js';
import { changeIdentifier, generatePhone } from './accounts.js';
import { postSwipe, sendText } from './chat.js';
import { createUser } from './factories.js';
import { readVideoFixture, uploadFile, uploadPhoto } from './media.js';
import { reportUser } from './moderation.js';
import { registerDeviceToken } from './notifications.js';
import { connectSocket } from './sockets.js';
import { answerViewing, proposeViewing } from './viewings.js';

async function createResource(user, path, fields) {
  return (await user.post(path, { clientId: randomUUID(), ...fields }).expect(201)).body;
}

/** A user with both identifiers, and a random `marker` that each of the user's texts contains. */
async function createMarkedUser(app) {
  const marker = `x${randomBytes(6).toString('hex')}x`;
  const profile = { displayName: marker, province: 'TH-50', bio: marker };
  const user = await createUser(app, profile);
  const phone = generatePhone();
  await changeIdentifier(app, user, phone);
  const avatar = await uploadPhoto(user, 'avatar');
  await user.put('/me/profile', { ...profile, avatarMediaId: avatar.id }).expect(200);
  return { ...user, marker, phone, avatar, deviceToken: await registerDeviceToken(user) };
}

export function buildChickenFields({ marker }, overrides = {}) {
  const texts = {
    name: marker,
    breedOther: marker,
    color: marker,
    description: marker,
    bandNumber: marker,
    bloodline: marker,
  };
  return {
    ...texts,
    breed: 'other',
    sex: 'hen',
    hatchDate: getRelativeDate(-700),
    weightKg: 2.5,
    ...overrides,
  };
}

async function createMarkedChicken(owner, overrides = {}) {
  const mediaIds = [(await uploadPhoto(owner)).id];
  return createResource(owner, '/chickens', buildChickenFields(owner, { mediaIds, ...overrides }));
}

async function createChickens(user, otherUser) {
  const hen = await createMarkedChicken(user);
  const { body: video } = await uploadFile(user, await readVideoFixture('h264-5s-location-track.mp4'), {
    kind: 'video',
  });
  await user.patch(`/chickens/${hen.id}`, { mediaIds: [hen.media[0].id, video.id] }).expect(200);
  const { body: shareLink } = await user.put(`/chickens/${hen.id}/share-link`).expect(200);
  await user.delete(`/chickens/${(await createMarkedChicken(user)).id}`).expect(204);
  return {
    hen,
    video,
    shareToken: shareLink.url.split('/').at(-1),
    youngHen: await createMarkedChicken(user, { hatchDate: getRelativeDate(-79) }),
    otherRooster: await createMarkedChicken(otherUser, { sex: 'rooster' }),
    otherYoungHen: await createMarkedChicken(otherUser, { hatchDate: getRelativeDate(-79) }),
    unattachedPhoto: await uploadPhoto(user),
  };
}

async function createChat(app, { user, otherUser, hen, otherRooster, otherYoungHen }) {
  await user.put(`/favorites/${otherRooster.id}`).expect(204);
  await otherUser.put(`/favorites/${hen.id}`).expect(204);
  await postSwipe(user, otherYoungHen, 'pass').expect(200);
  await postSwipe(user, otherRooster, 'like').expect(200);
  const { match } = (await postSwipe(otherUser, hen, 'like').expect(200)).body;

  const { message: otherMessage } = await sendText(
    await connectSocket(app, otherUser),
    match,
    otherUser.marker,
  );
  const socket = await connectSocket(app, user);
  await sendText(socket, match, user.marker);
  const chatImage = await uploadPhoto(user, 'message');
  await socket.emitWithAck('message:send', {
    matchId: match.id,
    clientId: randomUUID(),
    kind: 'image',
    mediaId: chatImage.id,
  });

  const { body: viewing } = await proposeViewing(user, match, {
    placeName: user.marker,
    note: user.marker,
  }).expect(201);
  await answerViewing(otherUser, viewing, 'accept').expect(200);
  const { body: otherViewing } = await proposeViewing(otherUser, match, {
    placeName: otherUser.marker,
  }).expect(201);
  return { match, otherMessage, chatImage, viewing, otherViewing };
}

/** Each user's young hen has a parent that the other user owns. */
async function createPedigrees({ user, otherUser, hen, youngHen, otherRooster, otherYoungHen }) {
  const ancestor = await createResource(user, '/ancestors', {
    name: user.marker,
    bandNumber: user.marker,
    sex: 'rooster',
  });
  await user.put(`/chickens/${hen.id}/parents`, { sireId: ancestor.id }).expect(200);
  await user.put(`/chickens/${youngHen.id}/parents`, { sireId: otherRooster.id, damId: hen.id }).expect(200);
  await otherUser.put(`/chickens/${otherYoungHen.id}/parents`, { damId: hen.id }).expect(200);
  const [parentRequest] = (await user.get('/parent-requests').expect(200)).body.items;
  await user.post(`/parent-requests/${parentRequest.id}/confirm`).expect(204);
  return { ancestor, parentRequest };
}

async function createRecords({ user, hen, otherRooster }) {
  const note = user.marker;
  await createResource(user, '/health-records', {
    chickenIds: [hen.id],
    type: 'newcastle',
    date: getRelativeDate(-5),
    nextDueDate: getRelativeDate(30),
    note,
  });
  const [healthRecord] = (await user.get(`/chickens/${hen.id}/health-records`).expect(200)).body.items;
  const clutch = await createResource(user, '/clutches', {
    sireId: otherRooster.id,
    damId: hen.id,
    setDate: getRelativeDate(-100),
    eggCount: 10,
    hatchedCount: 8,
    note,
  });
  const [chick] = (await createResource(user, `/clutches/${clutch.id}/chicks`, { bandNumbers: [note] }))
    .chicks;
  await user.patch(`/chicks/${chick.id}`, { note }).expect(200);
  return { healthRecord, clutch, chick };
}

/** Uses every feature through the API as `user`, who is matched with `otherUser`. Both block `blockedUser`. */
export async function createScenario(app) {
  const [user, otherUser, blockedUser] = await Promise.all([
    createMarkedUser(app),
    createMarkedUser(app),
    createUser(app),
  ]);
  await reportUser(user, blockedUser, { note: user.marker }).expect(204);
  for (const blocker of [user, otherUser]) await blocker.put(`/blocks/${blockedUser.id}`).expect(204);

  const scenario = { user, otherUser, blockedUser, ...(await createChickens(user, otherUser)) };
  return {
    ...scenario,
    ...(await createChat(app, scenario)),
    ...(await createPedigrees(scenario)),
    ...(await createRecords(scenario)),
  };
}
