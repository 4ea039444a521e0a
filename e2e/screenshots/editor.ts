import { createChicken, createUser, getSeedImagePath } from '../support/api';
import { chooseFromLibrary, VIDEO_PATH } from '../support/editor';
import { confirmPickerValue, getButton, getField, getOption } from '../support/locators';
import { captureLoadingAndError, defineScreenshots } from '../support/screenshots';

const PHOTO_PATHS = [1, 2, 3].map((number) => getSeedImagePath(`wyandotte-hen-${number}`));

defineScreenshots('editor: new chicken', async ({ t, language, openApp, captureScreen }) => {
  const page = await openApp(await createUser({ language }), '/chicken/new');
  await getField(page, t('editor.name')).waitFor();
  await captureScreen(page, 'editor-empty');
  await page
    .getByRole('button', { name: t('catalog.breed') })
    .first()
    .click();
  await captureScreen(page, 'breed-picker');
  await getButton(page.getByRole('dialog'), t('common.close')).click();

  // The second upload fails and the fourth never ends.
  const routeActions = ['continue', 'abort', 'continue'];
  await page.route('**/uploads/*', (route) => route[routeActions.shift()]?.());
  await getButton(page, t('editor.addMedia')).click();
  await captureScreen(page, 'editor-sources');
  await chooseFromLibrary(page, [...PHOTO_PATHS, VIDEO_PATH], t('mediaPicker.chooseFromLibrary'));
  await getButton(page, t('mediaPicker.zoomIn')).click();
  await captureScreen(page, 'editor-crop');

  await getButton(page, t('mediaPicker.usePhotos', { count: 3 })).click();
  await getOption(page, t('catalog.sexes.hen')).click();
  await getField(page, t('editor.name')).fill('ไข่มุก');
  await getButton(page, t('mediaPicker.itemLabels.video', { number: 1 })).waitFor();
  await captureScreen(page, 'editor');

  await getOption(page, t('editor.colors.white')).click();
  await getField(page, t('editor.weight')).fill('12');
  await page.getByRole('button', { name: t('editor.hatchDate') }).click();
  await confirmPickerValue(page, '2026-04-02');
  await getField(page, t('editor.description')).fill('เชื่องมาก ไข่ดก ขนลายขลิบคมชัด');
  await captureScreen(page, 'editor-validation');

  await page.getByRole('button', { name: t('mediaPicker.itemLabels.photo', { number: 3 }) }).click();
  await captureScreen(page, 'editor-photo-actions');
  await getButton(page, t('editor.setCover')).click();
  await page.context().setOffline(true);
  await captureScreen(page, 'editor-offline');
});

defineScreenshots('editor: camera', async ({ t, language, openApp, captureScreen }) => {
  const page = await openApp(await createUser({ language }), '/chicken/new');
  async function openCamera(mode) {
    await getButton(page, t('editor.addMedia')).click();
    await getButton(page, t(`mediaPicker.capture.${mode}`)).click();
  }
  await page.context().grantPermissions([]);
  await openCamera('photo');
  await getButton(page, t('common.openSettings')).waitFor();
  await captureScreen(page, 'camera-denied');
  await getButton(page, t('common.cancel')).click();

  await page.context().grantPermissions(['camera']);
  await openCamera('photo');
  await getButton(page, t('mediaPicker.shutter.photo')).waitFor();
  await captureScreen(page, 'camera');
  await getButton(page, t('mediaPicker.shutter.photo')).click();
  await getButton(page, t('mediaPicker.usePhotos', { count: 1 })).click();

  await openCamera('video');
  await getButton(page, t('mediaPicker.shutter.video')).click();
  await captureScreen(page, 'camera-recording');
});

defineScreenshots('editor: saved chicken', async (context) => {
  const { t, language, openApp, captureScreen } = context;
  const user = await createUser({ language });
  const chicken = await createChicken(user, {
    name: 'ตะวัน',
    imageNames: ['daeng-rooster-1', 'daeng-rooster-2', 'daeng-rooster-3'],
    sex: 'rooster',
    breed: 'other',
    breedOther: 'ไก่แดงสุราษฎร์',
    color: 'แดงเพลิง หางดำเหลือบเขียว',
    hatchDate: '2025-04-28',
    bandNumber: 'KN-68-014',
    bloodline: 'เหล่าเจ้าพระยา',
  });
  const page = await openApp(user, `/chicken/${chicken.id}/edit`);
  await getField(page, t('editor.name')).fill('เจ้าพระยาทองแท้แห่งลุ่มน้ำน่าน');
  await page.reload();
  await getButton(page, t('editor.startOver')).waitFor();
  await captureScreen(page, 'editor-restored');

  await page.setViewportSize({ width: 360, height: 640 });
  await getButton(page, t('editor.delete')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-breeder-details');
  await getButton(page, t('editor.delete')).click();
  await captureScreen(page, 'editor-delete');

  await captureLoadingAndError(context, page, `/chickens/${chicken.id}`, 'editor');
});
