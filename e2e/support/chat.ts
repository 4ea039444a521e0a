import { API_URL } from './addresses';
import { getSeedImagePath, sendMessages } from './api';
import { getButton, getField } from './locators';

export function sendTexts(user, match, bodies) {
  return sendMessages(
    user,
    match,
    bodies.map((body) => ({ kind: 'text', body })),
  );
}

export async function typeAndSend(page, body, fieldLabel = 'Message', buttonLabel = 'Send') {
  await getField(page, fieldLabel).fill(body);
  await getButton(page, buttonLabel).click();
}

export async function attachPhoto(page, buttonLabel = 'Attach photo', sourceLabel = 'Choose from library') {
  await getButton(page, buttonLabel).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, sourceLabel).click();
  await (await fileChooser).setFiles(getSeedImagePath('betong-hen-1'));
}

/**
 * Reloads the page without a network, and returns the function that restores it. `setOffline` does not fit a
 * cold start: it blocks the preview's own files, and Chromium reports `onLine` again after a reload.
 */
export async function restartOffline(page) {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true }),
  );
  await page.reload();
  return async () => {
    await page.unrouteAll();
    await page.evaluate(() => {
      delete navigator.onLine;
      navigator.connection.dispatchEvent(new Event('change'));
    });
  };
}
