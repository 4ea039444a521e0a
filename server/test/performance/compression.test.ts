import { range } from 'es-toolkit';
import { beforeAll, expect, it } from 'vitest';
import { createUser, insertChicken } from '../support/factories.js';
import { useTestApp } from '../support/test-app.js';

const CHICKEN_COUNT = 5;

const app = useTestApp();
let owner;

beforeAll(async () => {
  owner = await createUser(app);
  await Promise.all(range(CHICKEN_COUNT).map(() => insertChicken(app, owner)));
});

it('compresses a JSON list for a client that accepts gzip', async () => {
  const response = await owner.get('/me/chickens').set('Accept-Encoding', 'gzip');

  expect(response.headers['content-encoding']).toBe('gzip');
  expect(response.body.items).toHaveLength(CHICKEN_COUNT);
});

it('sends a JSON list uncompressed to a client that accepts no encoding', async () => {
  const response = await owner.get('/me/chickens').set('Accept-Encoding', 'identity');

  expect(response.headers['content-encoding']).toBeUndefined();
});
