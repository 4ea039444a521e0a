import { API_URL } from '../support/addresses';
import { createChicken, createMatchedUsers, createUser, uploadPhoto } from '../support/api';
import { typeAndSend } from '../support/chat';
import { getButton, getField, getOption, getText, openTab } from '../support/locators';
import {
  captureLoadingAndError,
  captureOffline,
  defineScreenshots,
  rateLimitNextRequest,
} from '../support/screenshots';

const LONGEST_NAME = 'ฟาร์มไก่เหลืองหางขาวลุ่มน้ำปิง';

defineScreenshots('settings', async (context) => {
  const { t, language, openApp, captureScreen } = context;
  const user = await createUser({ language });
  const avatar = await uploadPhoto(user, 'kai-jae-rooster-2', 'avatar');
  await user.callApi('PUT', '/me/profile', {
    displayName: language === 'th' ? 'ล้านนาไก่แจ้ฟาร์ม' : LONGEST_NAME,
    province: 'TH-50',
    bio: 'เลี้ยงไก่แจ้สวยงามมา 12 ปี',
    avatarMediaId: avatar.id,
  });
  const page = await openApp(user, '/profile');
  await getText(page, t('settings.account')).waitFor();
  await captureScreen(page, 'settings');
  await captureOffline(context, page, 'settings');

  for (const [labelKey, name] of [
    ['settings.editProfile', 'edit-profile'],
    ['auth.methods.email', 'change-email'],
    ['auth.communityRules', 'community-rules'],
    ['auth.privacyNotice', 'privacy-notice'],
    ['settings.deletion.open', 'delete-account'],
  ]) {
    await page.getByRole('button', { name: t(labelKey) }).click();
    await captureScreen(page, name);
    await page.goBack();
  }

  await getButton(page, t('settings.deletion.open')).hover();
  await page.mouse.wheel(0, 1000);
  await captureScreen(page, 'settings-end');

  await page.getByRole('button', { name: t('settings.language') }).click();
  await captureScreen(page, 'settings-language');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('settings.editProfile')).click();
  await getField(page, t('profile.bio')).fill('เลี้ยงไก่แจ้และไก่เบตงมา 13 ปี');
  await getButton(page, t('common.close')).click();
  await captureScreen(page, 'edit-profile-unsaved-changes');
  await getButton(page, t('common.keepEditing')).click();
  await page.route(`${API_URL}/me/profile`, () => {});
  await getButton(page, t('common.save')).click();
  await captureScreen(page, 'edit-profile-submitting');

  await page.goto('/delete-account');
  await getButton(page, t('settings.deletion.title')).click();
  await captureScreen(page, 'delete-account-confirmation');
});

defineScreenshots('sign-out with an unsent message', async ({ t, language, openApp, captureScreen }) => {
  const { match, userA } = await createMatchedUsers({ language });
  const page = await openApp(userA, `/chat/${match.id}`);
  await getField(page, t('chat.messageLabel')).waitFor();
  await page.context().setOffline(true);
  await typeAndSend(page, 'สวัสดีครับ', t('chat.messageLabel'), t('chat.send'));
  await getButton(page, t('common.back')).click();
  await openTab(page, t('common.tabs.profile'));
  await getButton(page, t('settings.signOut')).click();
  await captureScreen(page, 'sign-out-unsent-messages');
});

defineScreenshots('rate-limited e-mail change', async ({ t, language, openApp, captureScreen }) => {
  const page = await openApp(await createUser({ language }), '/settings/identifier?method=email');
  await rateLimitNextRequest(page, '/me/identifiers/request');
  await getField(page, t('auth.methods.email')).fill('farm@example.com');
  await getButton(page, t('auth.sendCode')).click();
  await captureScreen(page, 'change-email-rate-limited');
});

defineScreenshots('blocked users', async (context) => {
  const { t, language, openApp, captureScreen } = context;
  const [user, blockedUser] = await Promise.all([
    createUser({ language }),
    createUser({ displayName: LONGEST_NAME }),
  ]);
  await user.callApi('PUT', `/blocks/${blockedUser.id}`);
  const page = await openApp(user, '/settings/blocked-users');
  await getText(page, LONGEST_NAME).waitFor();
  await captureScreen(page, 'blocked-users');

  await getButton(page, t('blocks.unblock')).click();
  await getText(page, t('blocks.emptyTitle')).waitFor();
  await captureScreen(page, 'blocked-users-empty');

  await captureLoadingAndError(context, page, '/blocks', 'blocked-users');
});

defineScreenshots('report sheet', async ({ t, language, openApp, captureScreen }) => {
  const [user, owner] = await Promise.all([createUser({ language }), createUser()]);
  const chicken = await createChicken(owner, { name: 'ขมิ้น' });
  const page = await openApp(user, `/chicken/${chicken.id}`);
  await getButton(page, t('chickenDetail.report')).click();
  await getOption(page, t('reports.reasons.fraud')).click();
  await captureScreen(page, 'report-sheet');
});

defineScreenshots('suspended', async ({ t, language, openApp, captureScreen }) => {
  const user = await createUser({ language });
  const account = await user.callApi('GET', '/me');
  const page = await openApp(user, '/profile');
  // Only a moderator's SQL statement suspends a user, so the response is replaced.
  await page.route(`${API_URL}/me`, (route) =>
    route.fulfill({ json: { ...account, profile: { ...account.profile, status: 'hidden' } } }),
  );
  await page.reload();
  await getText(page, t('settings.suspendedTitle')).waitFor();
  await captureScreen(page, 'suspended');
});
