import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { LIMITS } from '../../src/common/limits.js';
import { createLogger } from '../../src/logging/create-logger.js';
import { Media } from '../../src/media/media.entity.js';
import { createUser, signIn } from '../support/factories.js';
import {
  createImage,
  createJpeg,
  createUploadTarget,
  listMediaFiles,
  openUploadRequest,
} from '../support/media.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp(() => ({ logger: createLogger('silent') }));
let user, target;

beforeEach(async () => {
  user = await createUser(app);
  target = await createUploadTarget(user);
});

const getUploadState = async () => (await app.manager.findOneBy(Media, { id: target.id })).uploadState;

describe('POST /media', () => {
  it.each(['avatar', 'message'])('rejects a video with purpose %s', async (purpose) => {
    const { body } = await user.post('/media', { kind: 'video', purpose }).expect(400);

    expect(Object.keys(body.fields)).toEqual(['kind']);
  });

  it('accepts only avatars during onboarding', async () => {
    const account = await signIn(app);

    await account.post('/media', { kind: 'photo', purpose: 'avatar' }).expect(201);
    await account.post('/media', { kind: 'photo', purpose: 'chicken' }).expect(403);
  });
});

describe('PUT /uploads/:id', () => {
  it.each(['application/json', 'text/plain', 'video/mp4'])(
    'ignores the Content-Type %s',
    async (contentType) => {
      const { request, responseBody } = openUploadRequest(app, user, target.uploadUrl, {
        'Content-Type': contentType,
      });

      request.end(await createJpeg());

      expect(await responseBody).toMatchObject({ id: target.id, kind: 'photo', width: 80, height: 100 });
    },
  );

  it('returns the same media to concurrent and repeated requests', async () => {
    const putPhoto = async (width) =>
      (await user.put(target.uploadUrl, await createImage(width).jpeg().toBuffer()).expect(200)).body;

    const [firstMedia, secondMedia] = await Promise.all([putPhoto(10), putPhoto(20)]);

    expect(secondMedia).toEqual(firstMedia);
    expect(await putPhoto(30)).toEqual(firstMedia);
  });

  it('accepts a retry of a failed upload', async () => {
    await user.put(target.uploadUrl, Buffer.from('not an image')).expect(400);
    expect(await getUploadState()).toBe('failed');

    await user.put(target.uploadUrl, await createJpeg()).expect(200);
    expect(await getUploadState()).toBe('uploaded');
  });

  it('answers 404 to another user', async () => {
    const otherUser = await createUser(app);

    await otherUser.put(target.uploadUrl, await createJpeg()).expect(404);
  });

  it('delivers a 401 to a client that is sending a large body', async () => {
    await app.anonymous.put(target.uploadUrl, Buffer.alloc(LIMITS.photoMaxBytes)).expect(401);
  });

  it.each([
    ['photo', LIMITS.photoMaxBytes],
    ['video', LIMITS.videoMaxBytes],
  ])('refuses a %s above %i bytes before the body is sent', async (kind, maxBytes) => {
    const { uploadUrl } = await createUploadTarget(user, { kind });
    const { request, responseBody } = openUploadRequest(app, user, uploadUrl, {
      'Content-Length': maxBytes + 1,
    });

    request.flushHeaders();

    expect(await responseBody).toMatchObject({ statusCode: 413, code: `${kind}_too_large` });
  });

  it.each([
    { 'Transfer-Encoding': 'chunked' },
    { 'Transfer-Encoding': 'chunked', Connection: 'close' },
    { Connection: 'close' },
  ])('refuses an oversized body with the headers %j and leaves no file', async (headers) => {
    const previousFiles = await listMediaFiles(app);
    const { request, responseBody } = openUploadRequest(app, user, target.uploadUrl, headers);

    await new Promise((resolve) => request.end(Buffer.alloc(3 * LIMITS.photoMaxBytes), resolve));

    expect(await responseBody).toMatchObject({ statusCode: 413, code: 'photo_too_large' });
    expect(await listMediaFiles(app)).toEqual(previousFiles);
  });

  it('leaves no file when the client aborts', async () => {
    const previousFiles = await listMediaFiles(app);
    const { request } = openUploadRequest(app, user, target.uploadUrl);
    request.write(Buffer.alloc(1000));
    await vi.waitFor(
      async () => expect(await listMediaFiles(app)).toHaveLength(previousFiles.length + 1),
      10_000,
    );

    request.destroy();

    await expect.poll(getUploadState, { timeout: 10_000 }).toBe('failed');
    expect(await listMediaFiles(app)).toEqual(previousFiles);
  });

  it('leaves no file when the destination directory cannot be created', async () => {
    const parentDirectory = path.join(app.settings.MEDIA_DIRECTORY, target.id.slice(0, 2));
    await rm(parentDirectory, { recursive: true, force: true });
    const previousFiles = await listMediaFiles(app);
    await writeFile(parentDirectory, '');

    await user.put(target.uploadUrl, await createJpeg()).expect(500);

    await rm(parentDirectory);
    expect(await getUploadState()).toBe('failed');
    expect(await listMediaFiles(app)).toEqual(previousFiles);
  });
});
