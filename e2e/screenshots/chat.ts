import {
  createChicken,
  createRooster,
  createUser,
  likeChicken,
  sendMessages,
  uploadPhoto,
} from '../support/api';
import { attachPhoto, sendTexts, typeAndSend } from '../support/chat';
import { getButton, getField, getText } from '../support/locators';
import { setNotificationState } from '../support/notifications';
import { captureLoadingAndError, captureOffline, defineScreenshots } from '../support/screenshots';
import { proposeViewing } from '../support/viewings';

const LONGEST_NAME = 'ฟาร์มไก่พื้นเมืองลุ่มน้ำป่าสัก';

async function createOwner(language) {
  const user = await createUser({ language, displayName: 'ล้านนาไก่แจ้ฟาร์ม' });
  return { user, chicken: await createChicken(user, { name: 'ขมิ้น' }) };
}

async function createMatch({ user, chicken }, displayName, imageName, name = 'ทองแท้') {
  const otherUser = await createUser({ displayName });
  const otherChicken = await createRooster(otherUser, { name, imageNames: [imageName] });
  await likeChicken(otherUser, chicken);
  return { otherUser, otherChicken, match: (await likeChicken(user, otherChicken)).match };
}

defineScreenshots('matches', async (context) => {
  const { t, language, openApp, captureScreen } = context;
  const owner = await createOwner(language);
  const page = await openApp(owner.user, '/matches');
  await getText(page, t('matches.emptyTitle')).waitFor();
  await captureScreen(page, 'matches-empty');

  await page.goto('about:blank');
  await createMatch(owner, 'บ้านไก่ดำ', 'ayam-cemani-rooster-1');
  await createMatch(owner, 'สวนริมปิง', 'polish-hen-1');
  await createMatch(owner, LONGEST_NAME, 'chee-rooster-1');
  await page.goto('/matches');
  await getText(page, 'บ้านไก่ดำ').waitFor();
  await captureScreen(page, 'matches-new');

  await page.goto('about:blank');
  const deleted = await createMatch(owner, 'ไร่สุขใจ', 'betong-hen-2');
  await sendTexts(owner.user, deleted.match, ['ขอบคุณค่ะ']);
  await deleted.otherUser.callApi('DELETE', '/me');
  const removed = await createMatch(owner, LONGEST_NAME, 'betong-hen-2');
  await sendTexts(owner.user, removed.match, ['ฟักออกแล้ว 9 ตัวค่ะ แข็งแรงทุกตัว เดี๋ยวส่งรูปให้ดู']);
  await removed.otherUser.callApi('DELETE', `/chickens/${removed.otherChicken.id}`);
  const active = await createMatch(owner, 'สองแควฟาร์ม', 'lueang-hang-khao-rooster-1');
  await proposeViewing(active.otherUser, active.match);
  await sendTexts(active.otherUser, active.match, ['เจอกันวันเสาร์ครับ']);
  await page.goto('/matches');
  await setNotificationState(page, { 'notification-permission': 'blocked' });
  await getText(page, 'สองแควฟาร์ม').waitFor();
  await captureScreen(page, 'matches');
  await captureOffline(context, page, 'matches');

  await captureLoadingAndError(context, page, '/matches', 'matches');
});

defineScreenshots('chat', async (context) => {
  const { t, language, openApp, captureScreen } = context;
  const owner = await createOwner(language);
  const { user } = owner;
  const { match, otherUser } = await createMatch(owner, 'สองแควฟาร์ม', 'lueang-hang-khao-rooster-1');
  await sendTexts(otherUser, match, ['สวัสดีครับ ขมิ้นสีสวยมาก ไข่ดกไหมครับ']);
  await sendTexts(user, match, ['ชุดละ 12 ฟองค่ะ กกไข่เก่งด้วย']);
  const photo = await uploadPhoto(user, 'betong-hen-2', 'message');
  await sendMessages(user, match, [{ kind: 'image', mediaId: photo.id }]);
  await sendTexts(otherUser, match, ['สวยมากครับ', 'โทร 081-234-5678 ได้เลยครับ']);
  const page = await openApp(user, `/chat/${match.id}`);
  await getButton(page, t('chat.photo')).waitFor();
  await captureScreen(page, 'chat');

  await getText(page, 'สองแควฟาร์ม').click();
  await captureScreen(page, 'chat-details');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('chat.menu')).click();
  await captureScreen(page, 'chat-menu');
  await getButton(page, t('chat.unmatch')).click();
  await captureScreen(page, 'chat-unmatch');
  await getButton(page, t('common.cancel')).click();

  await proposeViewing(otherUser, match, { placeName: 'สองแควฟาร์ม อ.วังทอง' });
  await getButton(page, t('viewings.accept')).waitFor();
  await page.context().setOffline(true);
  await typeAndSend(page, 'พาแม่ไก่ไปด้วยได้ไหมคะ', t('chat.messageLabel'), t('chat.send'));
  await page.clock.setSystemTime(Date.now() + 30_000);
  await getText(page, t('chat.statuses.failed')).waitFor();
  await typeAndSend(page, 'น้องนั่งรถเก่งค่ะ', t('chat.messageLabel'), t('chat.send'));
  await captureScreen(page, 'chat-offline');
  await attachPhoto(page, t('chat.attachPhoto'), t('mediaPicker.chooseFromLibrary'));
  await page.getByRole('progressbar', { name: t('mediaPicker.uploadsWhenOnline') }).waitFor();
  await captureScreen(page, 'chat-offline-photo');
});

defineScreenshots('chat with the longest texts', async (context) => {
  const { t, language, openApp, captureScreen } = context;
  const owner = await createOwner(language);
  const { match, otherUser } = await createMatch(
    owner,
    LONGEST_NAME,
    'chee-rooster-1',
    'เจ้าพระยาทองแท้แห่งลุ่มน้ำน่าน',
  );
  const page = await openApp(owner.user, `/chat/${match.id}`);
  await getText(page, t('chat.emptyMessage')).waitFor();
  await captureScreen(page, 'chat-empty');

  await sendTexts(otherUser, match, [`ดูรูปเพิ่มที่ https://example.com/albums/${'0123456789'.repeat(6)} ครับ`]);
  await getField(page, t('chat.messageLabel')).fill('ปี่ ญู น้ำ ไก่เหลืองหางขาว '.repeat(80));
  await captureScreen(page, 'chat-too-long');

  await page.context().setOffline(true);
  await typeAndSend(page, 'ยังเปิดให้ดูไก่อยู่ไหมคะ', t('chat.messageLabel'), t('chat.send'));
  await otherUser.callApi('POST', `/matches/${match.id}/unmatch`);
  await page.context().setOffline(false);
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen(page, 'chat-read-only');

  await getButton(page, t('common.delete')).click();
  await getButton(page.getByRole('dialog'), t('common.delete')).click();
  await getButton(page, t('common.retry')).waitFor({ state: 'detached' });
  await captureLoadingAndError(context, page, `/matches/${match.id}/messages`, 'chat');
});
