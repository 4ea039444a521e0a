import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // Each test file has its own app and database, so files can share the imported modules.
    isolate: false,
    // A file opens up to 40 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    // Neither UTC nor Bangkok, so that code which depends on the process time zone fails.
    env: { TZ: 'America/Chicago' },
  },
});
