import { homedir } from 'node:os';
import path from 'node:path';
import { parseSettings, type Settings } from '../src/config/settings.js';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/kaingam_dev';

/** The settings of `environment`, with a development default for each required one. */
export function getDevSettings(environment: Record<string, string | undefined>): Settings {
  return parseSettings({
    DATABASE_URL: DEFAULT_DATABASE_URL,
    JWT_SECRET: 'development-only-secret-of-32-characters',
    PUBLIC_URL: `http://localhost:${environment.PORT ?? 3000}`,
    SUPPORT_EMAIL: 'support@kaingam.example',
    // Outside the checkout, because every checkout on this computer shares the default database.
    MEDIA_DIRECTORY: path.join(homedir(), '.kaingam', 'dev-media'),
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'KaiNgam <no-reply@kaingam.example>',
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
