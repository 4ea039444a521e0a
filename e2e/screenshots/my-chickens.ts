import { createChicken, createRooster, createUser, likeChicken } from '../support/api';
import { getField, getOption, getText } from '../support/locators';
import { captureLoadingAndError, defineScreenshots } from '../support/screenshots';

defineScreenshots('my chickens', async (context) => {
  const { t, language, openApp, captureScreen } = context;
  const user = await createUser({ language });
  const page = await openApp(user, '/my-chickens');
  await getText(page, t('myChickens.emptyTitle')).waitFor();
  await captureScreen(page, 'my-chickens-empty');

  await createChicken(user, {
    name: 'ปุยฝ้าย',
    breed: 'silkie',
    imageNames: ['silkie-hen-1'],
    isPublished: false,
  });
  const reportedChicken = await createChicken(user, {
    name: 'ลูกไม้',
    breed: 'sebright',
    imageNames: ['sebright-hen-1'],
  });
  await createRooster(user, { name: 'เจ้าพระยาทองแท้แห่งลุ่มน้ำน่าน', flockStatus: 'sold', bandNumber: 'KN-014' });
  const likedChicken = await createChicken(user, { name: 'ขมิ้น' });
  for (const otherUser of await Promise.all([createUser(), createUser(), createUser()])) {
    await likeChicken(otherUser, likedChicken);
    await otherUser.callApi('POST', '/reports', { chickenId: reportedChicken.id, reason: 'spam' });
  }
  await page.reload();
  await getText(page, 'ขมิ้น').waitFor();
  await captureScreen(page, 'my-chickens');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: `${t('catalog.sex')}:` }).click();
  await getOption(page, t('catalog.sexes.hen')).click();
  await captureScreen(page, 'my-chickens-offline-filter');
  await page.context().setOffline(false);
  await page.getByRole('searchbox').fill('ทองดี');
  await captureScreen(page, 'my-chickens-no-matches');

  await page.goto('/chicken/new');
  await getField(page, t('editor.name')).fill('ไข่มุก');
  await page.goto('/my-chickens');
  await getText(page, 'ขมิ้น').waitFor();
  await captureScreen(page, 'my-chickens-unfinished');

  await captureLoadingAndError(context, page, '/me/chickens', 'my-chickens');
});
