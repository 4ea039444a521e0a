import { randomUUID } from 'node:crypto';
import { createChicken, createRooster, createUser } from '../support/api';
import { createAncestor, createClutch, getDateFromToday } from '../support/breeding';
import { getButton, getField, getOption, getText } from '../support/locators';
import { captureLoadingAndError, captureOffline, defineScreenshots } from '../support/screenshots';

async function createClutches(user) {
  const [sire, otherSire, dam, offspring, ancestor] = await Promise.all([
    createRooster(user, { name: 'ทองแท้' }),
    createRooster(user, { name: 'เจ้าพระยาทองแท้แห่งลุ่มน้ำน่าน', imageNames: ['daeng-rooster-1'] }),
    createChicken(user, { name: 'ขมิ้น' }),
    createChicken(user, { name: 'มะลิ', hatchDate: getDateFromToday(-129), imageNames: ['sebright-hen-1'] }),
    createAncestor(user, 'แม่สายบัว', 'hen'),
  ]);
  await createClutch(user, sire, dam, { setDate: getDateFromToday(-13), eggCount: 14, fertileCount: 12 });
  await createClutch(user, otherSire, ancestor, { setDate: getDateFromToday(-21), eggCount: 8 });
  await createClutch(user, otherSire, dam, {
    setDate: getDateFromToday(-180),
    eggCount: 10,
    hatchedCount: 4,
  });
  const counts = { eggCount: 12, fertileCount: 10, hatchedCount: 9 };
  const { id } = await createClutch(user, sire, dam, {
    ...counts,
    setDate: getDateFromToday(-150),
    note: 'แม่ไก่ฟักเอง',
  });
  const { chicks } = await user.callApi('POST', `/clutches/${id}/chicks`, {
    clientId: randomUUID(),
    bandNumbers: ['A-01', 'A-02', 'CM-2569-LANNA-000003'],
  });
  await user.callApi('PUT', `/chicks/${chicks[0].id}/chicken`, { chickenId: offspring.id });
}

defineScreenshots('clutches', async (context) => {
  const { t, language, openApp, captureScreen } = context;
  const user = await createUser({ language });
  const page = await openApp(user, '/clutches');
  await getText(page, t('clutches.emptyTitle')).waitFor();
  await captureScreen(page, 'clutches-empty');
  await getOption(page, t('clutches.tabs.pairings')).click();
  await captureScreen(page, 'clutches-pairings-empty');
  await getOption(page, t('clutches.tabs.clutches')).click();
  await getButton(page, t('clutches.add')).click();
  await getButton(page, t('common.save')).click();
  await captureScreen(page, 'clutch-new-errors');

  await createClutches(user);
  await page.goto('/clutches');
  await getOption(page, t('clutches.tabs.pairings')).click();
  await captureScreen(page, 'clutches-pairings');
  await getOption(page, t('clutches.tabs.clutches')).click();
  await captureScreen(page, 'clutches');

  await getText(page, t('clutches.daysLeft', { count: 8 })).click();
  await captureScreen(page, 'clutch-incubating');
  await getButton(page, t('clutches.recordResults')).click();
  await captureScreen(page, 'clutch-results');

  await page.goto('/clutches');
  await getText(page, t('clutches.hatchRate', { percent: 75 })).click();
  await captureScreen(page, 'clutch-hatched');
  await getButton(page, t('clutches.edit')).click();
  await captureScreen(page, 'clutch-edit');
  await captureOffline(context, page, 'clutch-edit');
  await getButton(page, t('clutches.delete')).click();
  await captureScreen(page, 'clutch-delete');
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('common.close')).click();
  await getText(page, 'A-02').click();
  await captureScreen(page, 'chick-edit');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('chicks.add')).click();
  await getField(page, t('chicks.modes.sequence.label')).fill('A-08');
  await captureScreen(page, 'chicks-add');

  await page.goto('/clutches');
  await captureLoadingAndError(context, page, '/clutches', 'clutches');

  const clutchPath = `/clutches/${randomUUID()}`;
  await page.goto(clutchPath);
  await captureLoadingAndError(context, page, clutchPath, 'clutch');
});
