import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createConnectedChat, getMatch, setUserStatus } from '../support/chat.js';
import { createUser, insertUpload } from '../support/factories.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

function sendImage(socket, match, mediaId, clientId = randomUUID()) {
  return socket.emitWithAck('message:send', { matchId: match.id, clientId, kind: 'image', mediaId });
}

/** A chat in which user A has uploaded and sent a photo. */
async function createChatWithImage() {
  const chat = await createConnectedChat(app);
  const photo = await sharp({ create: { width: 60, height: 40, channels: 3, background: 'gold' } })
    .jpeg()
    .toBuffer();
  const { body: target } = await chat.userA.post('/media', { kind: 'photo', purpose: 'message' });
  await chat.userA.put(target.uploadUrl).type('application/octet-stream').send(photo).expect(200);
  const { message } = await sendImage(chat.socketA, chat.match, target.id);
  return { ...chat, image: message.image };
}

describe('message:send with an image', () => {
  it('returns the dimensions and a chat-media URL', async () => {
    const { image } = await createChatWithImage();

    expect(image).toMatchObject({ width: 60, height: 40, url: `/chat-media/${image.id}/full.webp` });
  });

  it('stores concurrent duplicates once', async () => {
    const { match, userA, socketA } = await createConnectedChat(app);
    const upload = await insertUpload(app, userA, { purpose: 'message' });
    const clientId = randomUUID();

    const results = await Promise.all([1, 2, 3].map(() => sendImage(socketA, match, upload.id, clientId)));

    const { lastMessage, lastSequence } = await getMatch(userA, match);
    expect(results).toEqual(Array(3).fill({ message: lastMessage }));
    expect(lastSequence).toBe(1);
  });

  it.each([
    ['belongs to another user', 'userB', {}],
    ['has another purpose', 'userA', { purpose: 'chicken' }],
    ['is unfinished', 'userA', { uploadState: 'pending' }],
    ['is already attached', 'userA', { isAttached: true }],
  ])('rejects an upload that %s', async (_condition, uploader, overrides) => {
    const chat = await createConnectedChat(app);
    const upload = await insertUpload(app, chat[uploader], { purpose: 'message', ...overrides });

    const { error } = await sendImage(chat.socketA, chat.match, upload.id);

    expect(error).toMatchObject({ code: 'media_unavailable', fields: { mediaId: expect.any(String) } });
  });
});

describe('GET /chat-media/:id/:fileName', () => {
  it('serves the image to both members, for a private cache only', async () => {
    const { image, userA, userB } = await createChatWithImage();

    for (const user of [userA, userB]) {
      await user
        .get(image.url)
        .expect(200)
        .expect('Content-Type', 'image/webp')
        .expect('Cache-Control', /^private/);
    }
  });

  it('serves it to nobody else', async () => {
    const { image } = await createChatWithImage();
    const nonMember = await createUser(app);

    await nonMember.get(image.url).expect(404);
    await app.anonymous.get(image.url).expect(401);
    await app.anonymous.get(`/media/${image.id}/full.webp`).expect(404);
  });

  it('answers 404 once the sender has deleted the account', async () => {
    const { image, userA, userB } = await createChatWithImage();

    await setUserStatus(app, userA, 'deletion_requested');

    await userB.get(image.url).expect(404);
  });

  it('rejects an unknown fileName', async () => {
    const { image, userA } = await createChatWithImage();

    const { body } = await userA.get(`/chat-media/${image.id}/original.jpg`).expect(400);

    expect(Object.keys(body.fields)).toEqual(['fileName']);
  });
});
