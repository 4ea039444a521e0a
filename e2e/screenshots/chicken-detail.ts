import { randomUUID } from 'node:crypto';
import { createUser, likeChicken } from '../support/api';
import { getButton, getText } from '../support/locators';
import { captureLoadingAndError, captureOffline, defineScreenshots } from '../support/screenshots';
import { createLongTextRooster, createShowcaseRooster } from '../support/showcase';

defineScreenshots('chicken detail', async (context) => {
  const { t, language, openApp, captureScreen } = context;
  const owner = await createUser({ displayName: 'สองแควฟาร์ม', province: 'TH-65', language });
  const users = await Promise.all([createUser({ language }), createUser(), createUser()]);
  const [chicken, longTextChicken] = await Promise.all([
    createShowcaseRooster(owner),
    createLongTextRooster(owner),
  ]);
  await Promise.all(users.slice(1).map((user) => likeChicken(user, chicken)));

  const page = await openApp(users[0], `/chicken/${longTextChicken.id}`);
  await getButton(page, t('chickenDetail.favorite')).click();
  await getButton(page, t('discover.like')).click();
  await captureScreen(page, 'chicken-detail-long-text');

  await page.goto(`/chicken/${chicken.id}`);
  await getText(page, chicken.name).waitFor();
  await captureScreen(page, 'chicken-detail');
  await captureOffline(context, page, 'chicken-detail');
  await getButton(page, t('mediaViewer.openPhoto')).click();
  await captureScreen(page, 'media-viewer');
  await getButton(page, t('common.close')).click();
  await getText(page, chicken.bloodline).scrollIntoViewIfNeeded();
  await captureScreen(page, 'chicken-detail-scrolled');

  const unknownId = randomUUID();
  await page.goto(`/chicken/${unknownId}`);
  await getText(page, t('favorites.unavailable')).waitFor();
  await captureScreen(page, 'chicken-detail-unavailable');
  await captureLoadingAndError(context, page, `/chickens/${unknownId}`, 'chicken-detail');

  for (const user of users) await user.callApi('POST', '/reports', { chickenId: chicken.id, reason: 'spam' });
  const ownerPage = await openApp(owner, `/chicken/${chicken.id}`);
  await getText(ownerPage, t('chickenDetail.notices.hidden.title')).waitFor();
  await captureScreen(ownerPage, 'chicken-detail-under-review');
});
