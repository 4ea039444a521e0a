import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/find-chromium';
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    // Not Bangkok, so that a screen which depends on the phone's time zone fails.
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    { name: 'tests', testDir: 'e2e/tests' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.ts', timeout: 600_000 },
  ],
  webServer: [
    {
      command: 'node dist-dev/dev/temporary-main.js',
      cwd: 'server',
      env: { PORT: String(API_PORT) },
      url: `${API_URL}/health`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    },
    { command: `node dev/serve-preview.mjs ${PREVIEW_PORT} ${API_PORT}`, url: PREVIEW_URL },
  ],
});
