import { randomUUID } from 'node:crypto';
import { createMatchedUsers } from '../support/api';
import { confirmPickerValue, getButton, getField, getOption, getText } from '../support/locators';
import { setNotificationState } from '../support/notifications';
import { captureLoadingAndError, captureOffline, defineScreenshots } from '../support/screenshots';
import { getBangkokNow, getTomorrowAt, proposeViewing } from '../support/viewings';

const PLACE_NAME = 'สองแควฟาร์ม อ.วังทอง';
const LONG_PLACE_NAME =
  'ศูนย์เรียนรู้ไก่พื้นเมืองเหลืองหางขาว หลังวัดราชคีรีหิรัญยาราม บ้านสมอแคลง ตำบลวังทอง อำเภอวังทอง จังหวัดพิษณุโลก';

defineScreenshots('viewing proposal', async (context) => {
  const { t, language, openApp, captureScreen } = context;
  const { match, userA } = await createMatchedUsers(
    { language },
    { displayName: 'สองแควฟาร์ม', province: 'TH-65' },
  );
  const page = await openApp(userA, `/chat/${match.id}/viewing`);
  await getField(page, t('viewings.form.place')).waitFor();
  await captureScreen(page, 'viewing-proposal');
  await captureOffline(context, page, 'viewing-proposal');

  await getOption(page, t('viewings.form.otherDate')).click();
  await confirmPickerValue(page, getBangkokNow().add(40, 'day').format('YYYY-MM-DD'));
  await getField(page, t('viewings.form.pin')).fill(`18°47'17.9"N 98°59'07.1"E`);
  await getButton(page, t('viewings.form.send')).click();
  await captureScreen(page, 'viewing-proposal-errors');

  // The list of matches supplies a known match, even when its own request fails.
  const unknownId = randomUUID();
  await page.goto(`/chat/${unknownId}/viewing`);
  await captureLoadingAndError(context, page, `/matches/${unknownId}`, 'viewing-proposal');
});

defineScreenshots('viewing card', async ({ t, language, openApp, captureScreen }) => {
  const { match, userA, userB } = await createMatchedUsers({ language }, { displayName: 'สองแควฟาร์ม' });
  const firstViewing = await proposeViewing(userA, match, {
    placeName: LONG_PLACE_NAME,
    lat: 16.8245,
    lng: 100.4286,
    note: 'ประตูสีฟ้า เลยวัดไป 200 เมตร ถึงแล้วโทรมาได้เลยครับ',
  });
  const page = await openApp(userA, `/chat/${match.id}`);
  async function captureState(state, name) {
    await getText(page, t(`viewings.statuses.${state}`)).waitFor();
    await captureScreen(page, `viewing-card-${name}`);
  }
  await captureState('awaitingOtherUser', 'sent');

  const secondViewing = await proposeViewing(userB, match, {
    placeName: PLACE_NAME,
    lat: 16.8245,
    lng: 100.4286,
    supersedesId: firstViewing.id,
  });
  await captureState('awaitingMe', 'received');

  await getButton(page, t('viewings.accept')).click();
  await captureState('accepted', 'accepted');
  await page.evaluate(() => localStorage.setItem('calendar-permission', 'denied'));
  await getButton(page, t('viewings.addToCalendar')).click();
  await captureScreen(page, 'viewing-calendar-denied');
  await getButton(page.getByRole('dialog'), t('common.cancel')).click();
  await getText(page, t('viewings.calendarDeniedTitle')).waitFor({ state: 'detached' });

  await getButton(page, t('viewings.cancel')).click();
  await captureScreen(page, 'viewing-cancel');
  await getButton(page, t('viewings.keep')).click();

  await userB.callApi('POST', `/viewings/${secondViewing.id}/cancel`);
  await proposeViewing(userB, match, { placeName: PLACE_NAME });
  await getButton(page, t('viewings.accept')).waitFor();
  await page.clock.setSystemTime(getTomorrowAt('10:01'));
  await captureState('expired', 'expired');
});

defineScreenshots('notifications banner', async ({ t, language, openApp, captureScreen }) => {
  const { match, userA, userB } = await createMatchedUsers({ language }, { displayName: 'สองแควฟาร์ม' });
  await proposeViewing(userB, match, { placeName: PLACE_NAME });
  const page = await openApp(userA, '/matches');
  await setNotificationState(page, { 'notification-permission': 'blocked' });
  await getText(page, t('notifications.disabled')).waitFor();
  await captureScreen(page, 'notifications-banner');
});
