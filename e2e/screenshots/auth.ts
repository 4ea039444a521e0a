import type { Route } from '@playwright/test';
import { getLatestCode } from '../support/api';
import { getButton, getField, getOption } from '../support/locators';
import { defineScreenshots, rateLimitNextRequest } from '../support/screenshots';

defineScreenshots('sign-in and onboarding', async ({ t, language, openApp, captureScreen }) => {
  const phoneNumber = language === 'th' ? '089 765 4321' : '089 765 4322';
  const page = await openApp(null);
  await getField(page, t('auth.methods.phone')).waitFor();
  await captureScreen(page, 'sign-in');

  await getField(page, t('auth.methods.phone')).fill('02 123 4567');
  await getButton(page, t('auth.sendCode')).click();
  await captureScreen(page, 'sign-in-error');

  await rateLimitNextRequest(page, '/auth/request');
  await getField(page, t('auth.methods.phone')).fill('081 234 5678');
  await getButton(page, t('auth.sendCode')).click();
  await captureScreen(page, 'sign-in-rate-limited');

  await getField(page, t('auth.methods.phone')).fill(phoneNumber);
  const codeRequest = new Promise<Route>((resolve) => page.route('**/auth/request', resolve, { times: 1 }));
  await getButton(page, t('auth.sendCode')).click();
  await captureScreen(page, 'sign-in-submitting');

  await (await codeRequest).continue();
  await getField(page, t('auth.codeLabel')).fill('482');
  await captureScreen(page, 'verify');

  await getField(page, t('auth.codeLabel')).fill('000000');
  await captureScreen(page, 'verify-error');

  await getField(page, t('auth.codeLabel')).fill(await getLatestCode(phoneNumber));
  await getButton(page, t('profile.start')).click();
  await captureScreen(page, 'onboarding-errors');

  await page.getByRole('button', { name: t('catalog.province') }).click();
  await captureScreen(page, 'province-picker');

  await page.getByRole('searchbox').fill(language === 'th' ? 'จ.เชียงใหม่' : 'Chiang Mai');
  await getOption(page, /เชียงใหม่|Chiang Mai/).click();
  await getField(page, t('profile.displayName')).fill('ปี่ ญู น้ำ ล้านนาไก่แจ้ฟาร์ม');
  await captureScreen(page, 'onboarding');
});
