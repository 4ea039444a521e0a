import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { setSystemTime } from '../support/clock.js';
import { generateEmail, signIn } from '../support/factories.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

async function requestCode(identifier) {
  await app.anonymous.post('/auth/request', { identifier }).expect(204);
  return app.senders.findLatestCode(app.senders.texts.at(-1).to);
}

const verifyCode = (identifier, code) => app.anonymous.post('/auth/verify', { identifier, code });
const getWrongCode = (code) => (code === '000000' ? '111111' : '000000');

describe('POST /auth/request', () => {
  it.each(['081-234-5678', '+66 81 234 5678', '+660812345678', '๐๘๑๒๓๔๕๖๗๘', '\u202a081 234 5678\u202c'])(
    'sends the code for %s to +66812345678',
    async (identifier) => {
      await requestCode(identifier);

      expect(app.senders.texts.at(-1).to).toBe('+66812345678');
    },
  );

  it.each([
    ['02-123-4567', 'phone_not_thai_mobile'],
    ['+14155552671', 'phone_not_thai_mobile'],
    ['081234', 'identifier_invalid'],
    ['user@', 'identifier_invalid'],
  ])('rejects %s with %s', async (identifier, expectedCode) => {
    const response = await app.anonymous.post('/auth/request', { identifier });

    expect(response.body).toMatchObject({
      statusCode: 400,
      code: expectedCode,
      fields: { identifier: expect.any(String) },
    });
  });

  it('writes the message in the requested language', async () => {
    await app.anonymous.post('/auth/request', { identifier: generateEmail(), language: 'en' });

    expect(app.senders.texts.at(-1).text).toContain('Your KaiNgam code');
  });

  it('stores neither the code nor the identifier', async () => {
    const identifier = generateEmail();
    const code = await requestCode(identifier);

    const storedText = JSON.stringify(await app.manager.query('SELECT * FROM verification_codes'));

    expect(storedText).not.toContain(code);
    expect(storedText).not.toContain(identifier);
  });
});

describe('POST /auth/verify', () => {
  it('treats spellings of an e-mail address as one account', async () => {
    const account = await signIn(app, 'keeper@example.com');
    const code = await requestCode('Keeper@Example.com');

    const response = await verifyCode(' keeper@example.com ', code);

    expect(response.body.userId).toBe(account.id);
  });

  it('accepts a code in Thai digits with spaces', async () => {
    const identifier = generateEmail();
    const code = await requestCode(identifier);

    const response = await verifyCode(identifier, [...code].map((digit) => '๐๑๒๓๔๕๖๗๘๙'[digit]).join(' '));

    expect(response.status).toBe(200);
  });

  it('accepts a code once', async () => {
    const identifier = generateEmail();
    const code = await requestCode(identifier);

    const responses = await Promise.all([verifyCode(identifier, code), verifyCode(identifier, code)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  it('rejects a code that a newer one replaced', async () => {
    const identifier = generateEmail();
    const firstCode = await requestCode(identifier);
    await requestCode(identifier);

    const response = await verifyCode(identifier, firstCode);

    expect(response.body.code).toBe('code_invalid');
  });

  it('rejects a code after 10 minutes', async () => {
    const identifier = generateEmail();
    const code = await requestCode(identifier);
    setSystemTime(dayjs().add(601, 'second'));

    const response = await verifyCode(identifier, code);

    expect(response.body.code).toBe('code_expired');
  });

  it('checks five of twenty concurrent attempts, across spellings of the identifier', async () => {
    const identifier = generateEmail();
    const wrongCode = getWrongCode(await requestCode(identifier));

    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        verifyCode(index % 2 ? identifier : identifier.toUpperCase(), wrongCode),
      ),
    );

    expect(responses.filter((response) => response.body.code === 'code_invalid')).toHaveLength(5);
  });

  it('rejects the correct code after five wrong attempts', async () => {
    const identifier = generateEmail();
    const code = await requestCode(identifier);
    await Promise.all(Array.from({ length: 5 }, () => verifyCode(identifier, getWrongCode(code))));

    const response = await verifyCode(identifier, code);

    expect(response.body.code).toBe('code_attempts_exceeded');
  });
});
