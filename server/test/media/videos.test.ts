import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { createUser } from '../support/factories.js';
import { runJobs } from '../support/jobs.js';
import {
  createJpeg,
  downloadFile,
  listMediaFiles,
  readVideoFixture,
  uploadFile,
  uploadPhoto,
} from '../support/media.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

describe('video processing', () => {
  let user;

  beforeAll(async () => {
    user = await createUser(app);
  });

  async function uploadVideo(fileName, posterMediaId?) {
    return (await uploadFile(user, await readVideoFixture(fileName), { kind: 'video', posterMediaId })).body;
  }

  it.each([
    ['h264-5s-location.mp4', { width: 640, height: 360, durationSec: 5 }],
    ['hevc-5s-location-rotated.mov', { width: 360, height: 640, durationSec: 5 }],
    ['h264-60.4s.mp4', { durationSec: 60 }],
  ])('measures %s as %j', async (fileName, expected) => {
    expect(await uploadVideo(fileName)).toMatchObject(expected);
  });

  it.each(['h264-5s-location.mp4', 'h264-5s-location-track.mp4', 'hevc-5s-location-rotated.mov'])(
    'removes the location of %s',
    async (fileName) => {
      const locationPattern = /loci|100\.5018/;

      const { url } = await uploadVideo(fileName);

      expect((await readVideoFixture(fileName)).toString('latin1')).toMatch(locationPattern);
      expect((await downloadFile(app, url)).toString('latin1')).not.toMatch(locationPattern);
    },
  );

  it('moves the moov box before the mdat box', async () => {
    const { url } = await uploadVideo('h264-5s-moov-at-end.mp4');

    expect((await downloadFile(app, url)).toString('latin1').match(/moov|mdat/g)).toEqual(['moov', 'mdat']);
  });

  it("moves the poster's files to the video", async () => {
    const poster = await uploadPhoto(user);
    const posterBytes = await downloadFile(app, poster.cardUrl);

    const video = await uploadVideo('h264-5s-location.mp4', poster.id);
    await runJobs(app, 'remove_media_files');

    expect(video.thumbhash).toBe(poster.thumbhash);
    expect(await downloadFile(app, video.cardUrl)).toEqual(posterBytes);
    await app.anonymous.get(poster.cardUrl).expect(404);
  });

  it('serves a blank poster for a video without one', async () => {
    const { cardUrl } = await uploadVideo('h264-5s-location.mp4');

    expect(await sharp(await downloadFile(app, cardUrl)).metadata()).toMatchObject({
      width: 640,
      height: 360,
    });
  });

  it("rejects another user's photo as the poster", async () => {
    const poster = await uploadPhoto(await createUser(app));

    const { body } = await user.post('/media', {
      kind: 'video',
      purpose: 'chicken',
      posterMediaId: poster.id,
    });

    expect(body).toMatchObject({ code: 'media_unavailable', fields: { posterMediaId: expect.any(String) } });
  });

  it.each([
    ['a video of 61 s', 'video_too_long', () => readVideoFixture('h264-61s.mp4')],
    ['a photo', 'media_unsupported', createJpeg],
    [
      'a video without its last frames',
      'media_unsupported',
      async () => (await readVideoFixture('h264-60.4s.mp4')).subarray(0, -1000),
    ],
    [
      'a video without its moov box',
      'media_unsupported',
      async () => (await readVideoFixture('h264-5s-moov-at-end.mp4')).subarray(0, 20_000),
    ],
  ])('rejects %s with %s and leaves no file', async (_description, code, createBytes) => {
    const previousFiles = await listMediaFiles(app);

    const { body } = await uploadFile(user, await createBytes(), { kind: 'video' });

    expect(body.code).toBe(code);
    expect(await listMediaFiles(app)).toEqual(previousFiles);
  });
});
