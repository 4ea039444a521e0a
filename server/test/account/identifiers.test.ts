import { beforeEach, expect, it } from 'vitest';
import { changeIdentifier, generatePhone } from '../support/accounts.js';
import { createUser, generateEmail, signIn } from '../support/factories.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp(() => ({ generateCode: () => '246810' }));
let user;

beforeEach(async () => {
  user = await createUser(app);
});

it('adds a phone number as typed, and keeps the e-mail address', async () => {
  await user.post('/me/identifiers/request', { identifier: '081-234-5678' }).expect(204);

  const { body } = await user.post('/me/identifiers/verify', { identifier: '๐๘๑๒๓๔๕๖๗๘', code: '246810' });

  expect(body).toMatchObject({ id: user.id, phone: '+66812345678', email: user.identifier });
});

it('signs in to the same account with an added identifier', async () => {
  const phone = generatePhone();
  await changeIdentifier(app, user, phone);

  expect((await signIn(app, phone)).id).toBe(user.id);
});

it('releases a replaced identifier', async () => {
  await changeIdentifier(app, user, generateEmail());

  expect((await signIn(app, user.identifier)).id).not.toBe(user.id);
});

it("accepts the account's current identifier", async () => {
  expect((await changeIdentifier(app, user, user.identifier)).body.email).toBe(user.identifier);
});

it("writes the message in the profile's language", async () => {
  await user.patch('/me/settings', { language: 'en' }).expect(200);

  await user.post('/me/identifiers/request', { identifier: generateEmail() }).expect(204);

  expect(app.senders.texts.at(-1).text).toContain('Your KaiNgam code is');
});

it("answers code_invalid to a wrong code for another account's identifier", async () => {
  const { identifier } = await createUser(app);
  await user.post('/me/identifiers/request', { identifier }).expect(204);

  const { body } = await user.post('/me/identifiers/verify', { identifier, code: '000000' });

  expect(body.code).toBe('code_invalid');
});

it("answers identifier_taken to the correct code for another account's identifier", async () => {
  const { identifier } = await createUser(app);

  const { body } = await changeIdentifier(app, user, identifier);

  expect(body).toMatchObject({ statusCode: 409, code: 'identifier_taken' });
  expect((await user.get('/me')).body.email).toBe(user.identifier);
});
