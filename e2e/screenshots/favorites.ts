import { createChicken, createRooster, createUser } from '../support/api';
import { getText } from '../support/locators';
import { captureLoadingAndError, captureOffline, defineScreenshots } from '../support/screenshots';

defineScreenshots('favorites', async (context) => {
  const { t, language, openApp, captureScreen } = context;
  const [user, owner] = await Promise.all([createUser({ language }), createUser()]);
  const page = await openApp(user, '/favorites');
  await getText(page, t('favorites.emptyTitle')).waitFor();
  await captureScreen(page, 'favorites-empty');

  const chickens = await Promise.all([
    createChicken(owner, { name: 'ขมิ้น' }),
    createChicken(owner),
    createChicken(owner, { name: 'ปอมปอม', breed: 'polish', imageNames: ['polish-hen-1'] }),
    createRooster(owner, { name: 'เจ้าพระยาทองแท้แห่งลุ่มน้ำน่าน' }),
  ]);
  for (const chicken of chickens) await user.callApi('PUT', `/favorites/${chicken.id}`);
  await owner.callApi('DELETE', `/chickens/${chickens[1].id}`);
  await page.reload();
  await getText(page, 'ปอมปอม').waitFor();
  await captureScreen(page, 'favorites');
  await captureOffline(context, page, 'favorites');

  await getText(page, 'ปอมปอม').click({ delay: 800 });
  await captureScreen(page, 'favorites-remove');

  await captureLoadingAndError(context, page, '/favorites', 'favorites');
});
