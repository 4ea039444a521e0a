import { test as baseTest, expect } from '@playwright/test';
import { PREVIEW_URL } from './addresses';

const SAFE_AREA_INSETS = { top: 32, bottom: 20 };

export function buildStorageState(user) {
  const session = { ...user.tokens, accessTokenReceivedAt: Date.now() };
  const localStorage = [{ name: 'session', value: JSON.stringify({ state: { session }, version: 1 }) }];
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

export const test = baseTest.extend({
  /** Opens `path` on a new phone, signed in as `user` unless that is null. An uncaught error fails the test. */
  openApp: async ({ browser }, provideFixture) => {
    const contexts = [];
    const pageErrors = [];
    await provideFixture(async (user, path = '/', contextOptions = {}) => {
      const context = await browser.newContext({
        storageState: user ? buildStorageState(user) : undefined,
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
