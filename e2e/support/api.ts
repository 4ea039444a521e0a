import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { io } from 'socket.io-client';
import { API_URL } from './addresses';

export const getSeedImagePath = (name) => `server/dev/seed/images/${name}.webp`;

export async function callApi(method, path, body?, accessToken?) {
  const isFile = body instanceof Buffer;
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': isFile ? 'application/octet-stream' : 'application/json',
    },
    body: isFile ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

export const generateEmail = () => `${randomUUID()}@example.com`;

/** Tests share one database, so a name that a test looks for has to be unique. */
const generateName = (prefix) => `${prefix} ${randomUUID().slice(0, 6)}`;

export async function getLatestCode(identifier) {
  return (await callApi('GET', `/dev/code?${new URLSearchParams({ identifier })}`)).code;
}

/** Signs in through the API, and returns the account with a `callApi` of its own. */
export async function signIn(identifier = generateEmail()) {
  await callApi('POST', '/auth/request', { identifier });
  const tokens = await callApi('POST', '/auth/verify', { identifier, code: await getLatestCode(identifier) });
  return {
    id: tokens.userId,
    identifier,
    tokens,
    callApi: (method, path, body?) => callApi(method, path, body, tokens.accessToken),
  };
}

export async function createUser(profile = {}) {
  const user = await signIn();
  const { displayName } = await user.callApi('PUT', '/me/profile', {
    displayName: generateName('Farm'),
    province: 'TH-50',
    language: 'en',
    ...profile,
  });
  return { ...user, displayName };
}

export async function uploadPhoto(user, imageName, purpose = 'chicken') {
  const { uploadUrl } = await user.callApi('POST', '/media', { kind: 'photo', purpose });
  return user.callApi('PUT', uploadUrl, await readFile(getSeedImagePath(imageName)));
}

export async function createChicken(owner, { imageNames = ['betong-hen-1'], ...fields } = {}) {
  const photos = await Promise.all(imageNames.map((imageName) => uploadPhoto(owner, imageName)));
  return owner.callApi('POST', '/chickens', {
    clientId: randomUUID(),
    name: generateName('Hen'),
    breed: 'betong',
    sex: 'hen',
    color: 'Gold',
    hatchDate: '2025-10-01',
    weightKg: 2.1,
    mediaIds: photos.map((photo) => photo.id),
    ...fields,
  });
}

export function createRooster(owner, fields = {}) {
  const imageNames = ['lueang-hang-khao-rooster-1'];
  return createChicken(owner, {
    name: generateName('Rooster'),
    sex: 'rooster',
    breed: 'lueang_hang_khao',
    imageNames,
    ...fields,
  });
}

export function likeChicken(user, chicken) {
  return user.callApi('POST', '/swipes', { clientId: randomUUID(), chickenId: chicken.id, action: 'like' });
}

/** User A has a hen and user B has a rooster. */
export async function createMatchedUsers(profileA = {}, profileB = {}) {
  const [userA, userB] = await Promise.all([createUser(profileA), createUser(profileB)]);
  const [chickenA, chickenB] = await Promise.all([createChicken(userA), createRooster(userB)]);
  await likeChicken(userB, chickenA);
  const { match } = await likeChicken(userA, chickenB);
  return { match, userA, userB, chickenA, chickenB };
}

/** `content` is `{ kind: 'text', body }` or `{ kind: 'image', mediaId }`. */
export async function sendMessages(user, match, contents) {
  const socket = io(API_URL, {
    transports: ['websocket'],
    auth: { token: user.tokens.accessToken },
    forceNew: true,
  });
  try {
    for (const content of contents) {
      const { error } = await socket.emitWithAck('message:send', {
        matchId: match.id,
        clientId: randomUUID(),
        ...content,
      });
      if (error) throw new Error(`message:send failed: ${error.message}`);
    }
  } finally {
    socket.close();
  }
}
