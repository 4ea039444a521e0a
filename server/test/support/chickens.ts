import { randomUUID } from 'node:crypto';
import { insertUpload } from './factories.js';

export async function insertUploadIds(app, user, count, overrides = {}) {
  const uploads = await Promise.all(Array.from({ length: count }, () => insertUpload(app, user, overrides)));
  return uploads.map((upload) => upload.id);
}

export async function buildChickenRequest(app, owner, overrides = {}) {
  return {
    clientId: randomUUID(),
    name: 'ขมิ้น',
    breed: 'betong',
    sex: 'hen',
    color: 'เหลือง',
    hatchDate: '2026-03-01',
    weightKg: 2.5,
    mediaIds: await insertUploadIds(app, owner, 1),
    ...overrides,
  };
}

/** Creates a chicken through the API. */
export async function createChicken(app, owner, overrides = {}) {
  const { body } = await owner
    .post('/chickens', await buildChickenRequest(app, owner, overrides))
    .expect(201);
  return body;
}
