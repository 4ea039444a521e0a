import { createChicken, createUser, likeChicken, uploadPhoto } from '../support/api';
import { getButton, getOption, getText } from '../support/locators';
import { captureLoadingAndError, captureOffline, defineScreenshots } from '../support/screenshots';

const LONGEST_NAME = 'เจ้าพระยาทองแท้แห่งลุ่มน้ำน่าน';

const CHICKENS = [
  { name: 'นิล', breed: 'ayam_cemani', sex: 'rooster', imageNames: ['ayam-cemani-rooster-1'] },
  { name: 'ปุยฝ้าย', breed: 'silkie', imageNames: ['silkie-hen-1'] },
  { name: 'พายุ', breed: 'pradu_hang_dam', sex: 'rooster', imageNames: ['pradu-hang-dam-rooster-1'] },
  {
    name: LONGEST_NAME,
    breed: 'lueang_hang_khao',
    sex: 'rooster',
    imageNames: ['lueang-hang-khao-rooster-1'],
  },
  { name: 'ปอมปอม', breed: 'polish', imageNames: ['polish-hen-1'] },
];

async function createUserWithChickens() {
  const user = await createUser();
  const avatar = await uploadPhoto(user, 'daeng-rooster-2', 'avatar');
  await user.callApi('PUT', '/me/profile', {
    displayName: 'สองแควฟาร์ม',
    province: 'TH-65',
    language: 'th',
    bio: 'เพาะไก่พื้นเมืองและไก่สวยงามมา 12 ปี ยินดีแลกเปลี่ยนสายพันธุ์ แวะมาชมที่ฟาร์มได้',
    avatarMediaId: avatar.id,
  });
  const chickens = [];
  for (const fields of CHICKENS) chickens.push(await createChicken(user, fields));
  return { ...user, chickens };
}

defineScreenshots('search', async (context) => {
  const { t, language, openApp, captureScreen } = context;
  await createUserWithChickens();
  await createUser({ displayName: 'ล้านนาไก่แจ้ฟาร์มและเพื่อนบ้าน' });
  const page = await openApp(await createUser({ language, displayName: 'ฟาร์มริมปิง' }), '/search');
  await getButton(page, /\d+ (ตัว|chickens)$/)
    .first()
    .waitFor();
  await captureScreen(page, 'search');

  await page.getByRole('searchbox').fill('ฟาร์ม');
  await getOption(page, t('search.scopes.users')).click();
  await captureScreen(page, 'search-users');

  await getOption(page, t('search.scopes.chickens')).click();
  await page.getByRole('searchbox').fill('หาง');
  await getButton(page, t('discover.filters.title')).click();
  await getOption(page, t('catalog.sexes.rooster')).click();
  await page.getByRole('button', { name: t('search.minAge') }).click();
  await getOption(page, t('catalog.ageMonths', { count: 6 })).click();
  await captureScreen(page, 'search-filters');

  await getButton(page, t('discover.filters.apply')).click();
  await captureScreen(page, 'search-results');

  await page.route('**/search/chickens?*', () => {});
  await page.getByRole('searchbox').fill('หางขาว');
  await captureScreen(page, 'search-next-query');
  await page.unrouteAll();

  await page.getByRole('searchbox').fill('นกยูง');
  await getText(page, t('search.noChickensTitle')).waitFor();
  await captureScreen(page, 'search-empty');

  // A phone has its mascots in the bundle, while the preview downloads them.
  await page.route('**/mascot-*', async (route) => route.fulfill({ response: await route.fetch() }));
  await page.context().setOffline(true);
  await getOption(page, t('search.scopes.users')).click();
  await captureScreen(page, 'search-offline');
  await page.context().setOffline(false);
  await getText(page, t('search.noUsersTitle')).waitFor();
  await captureScreen(page, 'search-users-empty');

  await captureLoadingAndError(context, page, '/search/breeds', 'search');
});

defineScreenshots('user page', async (context) => {
  const { t, language, openApp, captureScreen } = context;
  const user = await createUser({ language, displayName: LONGEST_NAME, province: 'TH-14' });
  const page = await openApp(user, `/user/${user.id}`);
  await getText(page, t('users.noChickens')).waitFor();
  await captureScreen(page, 'user-own');

  const otherUser = await createUserWithChickens();
  await likeChicken(otherUser, await createChicken(user));
  await likeChicken(user, otherUser.chickens[0]);
  await page.goto(`/user/${otherUser.id}`);
  await getText(page, 'ปอมปอม').waitFor();
  await captureScreen(page, 'user');
  await captureOffline(context, page, 'user');

  await getButton(page, t('users.menu')).click();
  await captureScreen(page, 'user-menu');
  await getButton(page, t('blocks.block')).click();
  await captureScreen(page, 'user-block');

  await captureLoadingAndError(context, page, `/users/${otherUser.id}`, 'user');

  await otherUser.callApi('PUT', `/blocks/${user.id}`);
  await page.reload();
  await getText(page, t('users.unavailable')).waitFor();
  await captureScreen(page, 'user-unavailable');
});

defineScreenshots('likes', async (context) => {
  const { t, language, openApp, captureScreen } = context;
  const user = await createUser({ language });
  const page = await openApp(user, '/likes');
  await getText(page, t('likes.emptyReceivedTitle')).waitFor();
  await captureScreen(page, 'likes-empty');

  await getOption(page, t('likes.tabs.sent')).click();
  await captureScreen(page, 'likes-sent-empty');

  const hen = await createChicken(user, { name: 'ขมิ้น' });
  const userWithOneChicken = await createUser({ displayName: 'บ้านไก่ดำ', province: 'TH-90' });
  const otherUser = await createUserWithChickens();
  await createChicken(userWithOneChicken, CHICKENS[0]);
  await likeChicken(userWithOneChicken, hen);
  await likeChicken(await createUser({ displayName: LONGEST_NAME }), hen);
  await page.reload();
  await getText(page, t('likes.noChickens')).waitFor();
  await captureScreen(page, 'likes-no-chicken');

  await likeChicken(otherUser, hen);
  await page.goto('/matches');
  await getText(page, t('likes.receivedCount', { count: 3 })).waitFor();
  await captureScreen(page, 'likes-card');

  await getText(page, t('likes.cardHint')).click();
  await captureScreen(page, 'likes');

  await page.context().setOffline(true);
  await getButton(page, t('likes.likeBack', { name: 'ปอมปอม' })).click();
  await captureScreen(page, 'likes-offline');

  await page.context().setOffline(false);
  await getButton(page, t('discover.match.keepSwiping')).click();
  for (const chicken of otherUser.chickens) await likeChicken(user, chicken);
  await getOption(page, t('likes.tabs.sent')).click();
  await captureScreen(page, 'likes-sent');

  await captureLoadingAndError(context, page, '/likes/received', 'likes');
});

defineScreenshots('share', async (context) => {
  const { t, language, openApp, captureScreen } = context;
  const owner = await createUser({ language });
  const chicken = await createChicken(owner, CHICKENS[3]);
  const page = await openApp(owner, `/chicken/${chicken.id}`);
  await getButton(page, t('share.share')).click();
  await captureScreen(page, 'share-off');

  await getButton(page, t('share.enable')).click();
  await captureScreen(page, 'share-on');

  await getButton(page, t('share.revoke')).click();
  await captureScreen(page, 'share-revoke');

  await captureLoadingAndError(context, page, `/chickens/${chicken.id}/share-link`, 'share', () =>
    getButton(page, t('share.share')).click(),
  );
});
