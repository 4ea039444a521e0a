import { describe, expect, it } from 'vitest';
import { createUser } from '../support/factories.js';
import { createJpeg, uploadFile } from '../support/media.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp(({ rateLimits }) => ({
  rateLimits: {
    ...rateLimits,
    uploadsPerHour: { points: 3, durationSec: 3600 },
    uploadKilobytesPerDay: { points: 100, durationSec: 86_400 },
  },
}));

describe('upload rate limits', () => {
  it('limits the number of uploads under concurrent requests', async () => {
    const user = await createUser(app);

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => user.post('/media', { kind: 'photo', purpose: 'chicken' })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 201, 429, 429]);
  });

  it('limits the uploaded bytes, and does not count a refused file', async () => {
    const user = await createUser(app);
    const jpeg = await createJpeg();
    const uploadKilobytes = async (size) =>
      (await uploadFile(user, Buffer.concat([jpeg], size * 1024))).status;

    expect([await uploadKilobytes(60), await uploadKilobytes(60), await uploadKilobytes(40)]).toEqual([
      200, 429, 200,
    ]);
  });
});
