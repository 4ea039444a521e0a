import { createInstance } from 'i18next';
import * as en from '../../src/i18n/en';
import * as th from '../../src/i18n/th';
import { API_URL } from './addresses';
import { test } from './test';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
const ANIMATION_DURATION_MS = 600;

/**
 * Runs `script` once for each language. `captureScreen(page, name)` saves the page at both sizes, light and
 * dark, as `screenshots/<name>/<width>-<language>-<scheme>.png`.
 */
export function defineScreenshots(title, script) {
  for (const [language, translation] of Object.entries({ th, en })) {
    test(`${title} (${language})`, async ({ openApp }) => {
      const t = await createInstance().init({
        lng: language,
        resources: { [language]: { translation } },
        interpolation: { escapeValue: false },
      });

      async function captureScreen(page, name) {
        for (const viewport of VIEWPORTS) {
          await page.setViewportSize(viewport);
          // A color scheme change during the re-render for the new size does not reach every component.
          await page.waitForTimeout(ANIMATION_DURATION_MS);
          for (const colorScheme of ['dark', 'light']) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(ANIMATION_DURATION_MS);
            await page.screenshot({
              path: `screenshots/${name}/${viewport.width}-${language}-${colorScheme}.png`,
            });
          }
        }
      }

      await script({
        t,
        language,
        captureScreen,
        openApp: (user, path, contextOptions) => openApp(user, path, { locale: language, ...contextOptions }),
      });
    });
  }
}

export async function captureOffline({ captureScreen }, page, name) {
  await page.context().setOffline(true);
  await captureScreen(page, `${name}-offline`);
  await page.context().setOffline(false);
}

/**
 * Reloads the page without its offline cache, and captures it while `apiPath` loads and after it fails.
 * `startRequest` runs after the reload, for a request that needs an interaction.
 */
export async function captureLoadingAndError({ t, captureScreen }, page, apiPath, name, startRequest?) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(
    (url) => url.origin === API_URL && url.pathname === apiPath,
    (route) => failure.then(() => route.abort()),
  );
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) if (key.includes('-cache')) localStorage.removeItem(key);
  });
  await page.reload();
  await startRequest?.();

  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, `${name}-loading`);
  failRequests();
  await page
    .getByRole('button', { name: t('common.retry') })
    .first()
    .waitFor();
  await captureScreen(page, `${name}-error`);
  await page.unrouteAll();
}

/** The development server has no resend delay, so this replaces the response. */
export function rateLimitNextRequest(page, apiPath) {
  const response = { status: 429, json: { code: 'rate_limited', retryAfterSec: 40 } };
  return page.route(API_URL + apiPath, (route) => route.fulfill(response), { times: 1 });
}
