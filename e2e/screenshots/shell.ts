import { API_URL } from '../support/addresses';
import { createUser } from '../support/api';
import { getButton, getText } from '../support/locators';
import { captureLoadingAndError, defineScreenshots } from '../support/screenshots';

defineScreenshots('not found', async ({ t, openApp, captureScreen }) => {
  const page = await openApp(null, '/no/such/page');
  await getButton(page, t('common.goHome')).waitFor();
  await captureScreen(page, 'not-found');
});

defineScreenshots('error boundary and startup', async (context) => {
  const { t, language, openApp, captureScreen } = context;
  const page = await openApp(await createUser({ language }), '/profile');
  // A chicken without fields makes its tile throw during render.
  await page.route(
    (url) => url.origin === API_URL && url.pathname === '/favorites',
    (route) => route.fulfill({ json: { items: [{ chickenId: 'invalid', chicken: {} }], nextCursor: null } }),
  );
  await page.goto('/favorites');
  await getText(page, t('common.crashMessage')).waitFor();
  await captureScreen(page, 'crash');

  await captureLoadingAndError(context, page, '/me', 'startup');
});
