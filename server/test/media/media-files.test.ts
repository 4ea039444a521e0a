import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { Chicken } from '../../src/chickens/chicken.entity.js';
import { User } from '../../src/users/user.entity.js';
import { createChicken } from '../support/chickens.js';
import { createUser, signIn } from '../support/factories.js';
import { readVideoFixture, uploadFile, uploadPhoto } from '../support/media.js';
import { startTestApp, useTestApp } from '../support/test-app.js';

const app = useTestApp();
let owner, photo, chicken;

beforeEach(async () => {
  owner = await createUser(app);
  photo = await uploadPhoto(owner);
  chicken = await createChicken(app, owner, { mediaIds: [photo.id] });
});

describe('GET /media/:id/:fileName', () => {
  it('serves an immutable file without a token', async () => {
    const { headers } = await app.anonymous.get(photo.cardUrl).expect(200);

    expect(headers).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });

  it('answers Range: bytes=0-1 for a video with 206 and two bytes', async () => {
    const { body: video } = await uploadFile(owner, await readVideoFixture('h264-5s-location.mp4'), {
      kind: 'video',
    });

    const response = await app.anonymous
      .get(video.url)
      .set('Range', 'bytes=0-1')
      .responseType('blob')
      .expect(206);

    expect(response.type).toBe('video/mp4');
    expect(response.body).toHaveLength(2);
  });

  it('answers a range beyond the end with 416 and the file size', async () => {
    const { body: bytes } = await app.anonymous.get(photo.url);

    const response = await app.anonymous.get(photo.url).set('Range', `bytes=${bytes.length}-`).expect(416);

    expect(response.headers).toMatchObject({
      'content-range': `bytes */${bytes.length}`,
      'cache-control': 'no-store',
    });
  });

  it.each([
    [200, { status: 'draft' }],
    [200, { status: 'hidden', isAutoHidden: true }],
    [404, { status: 'hidden' }],
    [404, { status: 'deleted' }],
  ])('answers %i for a chicken with %j', async (expectedStatus, fields) => {
    await app.manager.update(Chicken, chicken.id, fields);

    await app.anonymous.get(photo.url).expect(expectedStatus);
  });

  it.each(['hidden', 'deletion_requested'])('answers 404 when the owner has status %s', async (status) => {
    await app.manager.update(User, owner.id, { status });

    await app.anonymous.get(photo.url).expect(404);
  });

  it('answers 404 once an account is deleted during onboarding', async () => {
    const account = await signIn(app);
    const avatar = await uploadPhoto(account, 'avatar');
    await app.anonymous.get(avatar.url).expect(200);

    await account.delete('/me').expect(204);

    await app.anonymous.get(avatar.url).expect(404);
  });

  it('never serves a chat image', async () => {
    const { id } = await uploadPhoto(owner, 'message');

    await owner.get(`/media/${id}/full.webp`).expect(404);
  });

  it("answers 404 for a missing file, without the server's path", async () => {
    const { body } = await app.anonymous.get(`/media/${photo.id}/video.mp4`).expect(404);

    expect(body.message).toBe(`Media file ${photo.id}/video.mp4 was not found`);
  });

  it('rejects an unknown fileName', async () => {
    const { body } = await app.anonymous.get(`/media/${photo.id}/original.jpg`).expect(400);

    expect(Object.keys(body.fields)).toEqual(['fileName']);
  });

  it('serves a media directory that is under a dot-directory', async () => {
    const secondApp = await startTestApp({
      ...app.settings,
      MEDIA_DIRECTORY: `${app.settings.MEDIA_DIRECTORY}/.data/media`,
    });
    onTestFinished(() => secondApp.nest.close());

    const { url } = await uploadPhoto(await createUser(secondApp));

    await secondApp.anonymous.get(url).expect(200);
  });
});
