import { API_URL } from '../support/addresses';
import { createChicken, createUser, likeChicken } from '../support/api';
import { dragTopCard, getTopCard, openDiscoverWithFilters } from '../support/discover';
import { getButton, getText } from '../support/locators';
import { captureLoadingAndError, defineScreenshots } from '../support/screenshots';
import { createLongTextRooster, createShowcaseRooster } from '../support/showcase';

// A province for each language, which no other script uses, keeps the card stacks apart.
const PROVINCES = { th: 'TH-53', en: 'TH-39' };

defineScreenshots('discover', async (context) => {
  const { t, language, openApp, captureScreen } = context;
  const province = PROVINCES[language];
  const [user, owner, longTextOwner] = await Promise.all([
    createUser({ language }),
    createUser({ displayName: 'สองแควฟาร์ม', province }),
    createUser({ displayName: 'ฟาร์มอนุรักษ์ไก่พื้นเมืองอีสาน', province }),
  ]);
  const hen = await createChicken(user, { name: 'ขมิ้น' });
  await Promise.all([likeChicken(owner, hen), likeChicken(longTextOwner, hen)]);
  await createLongTextRooster(longTextOwner);
  await createShowcaseRooster(owner);
  const page = await openDiscoverWithFilters(openApp, user, { province });
  await getTopCard(page).waitFor();
  await captureScreen(page, 'discover');

  await getButton(page, t('discover.filters.titleWithCount', { count: 1 })).click();
  await captureScreen(page, 'discover-filters');
  await getButton(page, t('discover.filters.apply')).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await dragTopCard(page, 130);
  await captureScreen(page, 'discover-drag');
  await page.mouse.up();
  await getText(page, t('discover.match.title')).waitFor();
  await captureScreen(page, 'match-modal');
  await getButton(page, t('discover.match.keepSwiping')).click();

  await page.context().setOffline(true);
  await captureScreen(page, 'discover-offline-long-text');
  await getButton(page, t('discover.like')).click();
  await page.context().setOffline(false);
  await getText(page, t('discover.match.title')).waitFor();
  await captureScreen(page, 'match-modal-long-text');
  await getButton(page, t('discover.match.keepSwiping')).click();
  await captureScreen(page, 'discover-empty');

  await captureLoadingAndError(context, page, '/discover', 'discover');
});

defineScreenshots('discover without filters', async ({ t, language, openApp, captureScreen }) => {
  const page = await openApp(await createUser({ language }), '/legal/rules');
  // Other scripts add chickens all the time, so the response is replaced.
  await page.route(
    (url) => url.origin === API_URL && url.pathname === '/discover',
    (route) => route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.goto('/');
  await getText(page, t('discover.emptyUnfilteredTitle')).waitFor();
  await captureScreen(page, 'discover-empty-unfiltered');
});
