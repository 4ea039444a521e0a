import { describe, expect, it } from 'vitest';
import { parseSettings } from '../../src/config/settings.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://kaingam:password@database.example/kaingam',
  JWT_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://kaingam.example',
  SUPPORT_EMAIL: 'support@kaingam.example',
  MEDIA_DIRECTORY: '/var/lib/kaingam',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'no-reply@kaingam.example',
};

describe('parseSettings', () => {
  it('uses the defaults for unset and empty optional variables', () => {
    const settings = parseSettings({ ...REQUIRED_VARIABLES, PORT: '', SMS_GATEWAY_URL: '' });

    expect(settings).toMatchObject({ ...REQUIRED_VARIABLES, PORT: 3000, TRUST_PROXY_HOPS: 0 });
    expect(settings.SMS_GATEWAY_URL).toBeUndefined();
  });

  it('converts a numeric variable', () => {
    expect(parseSettings({ ...REQUIRED_VARIABLES, PORT: '8080' }).PORT).toBe(8080);
  });

  it.each(Object.keys(REQUIRED_VARIABLES))('names the missing variable %s', (name) => {
    expect(() => parseSettings({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(name);
  });

  it.each([
    ['JWT_SECRET', 'short-secret'],
    ['DATABASE_URL', 'mysql://kaingam:password@database.example/kaingam'],
    ['PORT', '70000'],
    ['PUSH_GATEWAY_URL', 'push.example'],
  ])('names the invalid variable %s without its value', (name, value) => {
    const parseVariables = () => parseSettings({ ...REQUIRED_VARIABLES, [name]: value });

    expect(parseVariables).toThrow(name);
    expect(parseVariables).not.toThrow(value);
  });
});
