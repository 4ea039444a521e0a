import { describe, expect, it } from 'vitest';
import { useTestApp } from '../support/test-app.js';

describe('GET /config', () => {
  const app = useTestApp();

  it('lists 77 provinces in six regions without a token', async () => {
    const { provinces } = (await app.anonymous.get('/config').expect(200)).body;

    expect(new Set(provinces.map(({ code }) => code)).size).toBe(77);
    expect(new Set(provinces.map(({ region }) => region)).size).toBe(6);
  });

  it('lists distinct breeds, including other', async () => {
    const codes = (await app.anonymous.get('/config')).body.breeds.map(({ code }) => code);

    expect(codes).toEqual([...new Set(codes)]);
    expect(codes).toContain('other');
  });

  it('offers phone sign-in, push and the support address', async () => {
    expect((await app.anonymous.get('/config')).body).toMatchObject({
      signInMethods: ['phone', 'email'],
      isPushEnabled: true,
      supportEmail: app.settings.SUPPORT_EMAIL,
    });
  });
});

describe('GET /config without gateways', () => {
  const app = useTestApp(() => ({ smsSender: null, pushSender: null }));

  it('offers e-mail sign-in only, and no push', async () => {
    expect((await app.anonymous.get('/config')).body).toMatchObject({
      signInMethods: ['email'],
      isPushEnabled: false,
    });
  });
});
