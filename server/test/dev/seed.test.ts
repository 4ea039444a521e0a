import { beforeAll, expect, it } from 'vitest';
import { seedDatabase } from '../../dev/seed/seed-database.js';
import { TEST_LOGIN_CODE } from '../../dev/test-logins.js';
import { Chicken } from '../../src/chickens/chicken.entity.js';
import { createHttpClient } from '../support/http-client.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();
let testLogin;

beforeAll(async () => {
  await seedDatabase(app.url, app.senders);
  await app.anonymous.post('/auth/request', { identifier: '0810000001' });
  const { body } = await app.anonymous.post('/auth/verify', {
    identifier: '0810000001',
    code: TEST_LOGIN_CODE,
  });
  testLogin = createHttpClient(app.url, body.accessToken);
}, 300_000);

it('creates 40 chickens', async () => {
  expect(await app.manager.count(Chicken)).toBe(40);
});

it('gives the first test login waiting likes', async () => {
  expect((await testLogin.get('/likes/received')).body.totalCount).toBe(3);
});

it('gives the first test login a conversation with an accepted viewing', async () => {
  const { body } = await testLogin.get('/matches', { kind: 'conversation' });

  expect(body.items[0]).toMatchObject({ lastSequence: 5, nextViewing: { status: 'accepted' } });
});

it('gives the first test login a line of three generations', async () => {
  const [chicken] = (await testLogin.get('/me/chickens', { query: 'สายหมอก' })).body.items;

  const { body } = await testLogin.get(`/chickens/${chicken.id}/pedigree`);

  expect(body.sire.sire.node.name).toBe('ขุนดอย');
});
