import { randomUUID } from 'node:crypto';
import { createChicken, createRooster, createUser } from '../support/api';
import { getDateFromToday, openDetailTab, openField } from '../support/breeding';
import { getButton, getText, openTab } from '../support/locators';
import { captureLoadingAndError, defineScreenshots } from '../support/screenshots';

const RECORDS = [
  {
    type: 'newcastle_and_bronchitis',
    date: getDateFromToday(-6),
    nextDueDate: getDateFromToday(84),
    note: 'หยอดตา ล็อต 4471',
  },
  { type: 'deworming', date: getDateFromToday(-64), nextDueDate: getDateFromToday(-4) },
  { type: 'fowl_pox', date: getDateFromToday(-200) },
];

defineScreenshots('health records', async (context) => {
  const { t, language, openApp, captureScreen } = context;
  const [owner, otherUser] = await Promise.all([createUser({ language }), createUser({ language })]);
  const [chicken, rooster] = await Promise.all([
    createChicken(owner, { name: 'ขมิ้น', bandNumber: 'A-08' }),
    createRooster(owner, { name: 'เจ้าพระยาทองแท้แห่งลุ่มน้ำน่าน' }),
    createChicken(owner, {
      name: 'ปุยฝ้าย',
      breed: 'silkie',
      flockStatus: 'sold',
      imageNames: ['silkie-hen-1'],
    }),
  ]);
  for (const record of RECORDS) {
    await owner.callApi('POST', '/health-records', {
      ...record,
      clientId: randomUUID(),
      chickenIds: [chicken.id],
    });
  }

  async function captureHealthTab(user, { id }, lastText, name) {
    const page = await openApp(user, `/chicken/${id}`);
    await openTab(page, t('chickenDetail.tabs.health'));
    await getText(page, lastText).evaluate((element) => element.scrollIntoView());
    await captureScreen(page, name);
    return page;
  }

  await captureHealthTab(otherUser, chicken, t('health.types.fowl_pox'), 'health-summary');
  await captureHealthTab(owner, rooster, t('health.emptyTitle'), 'health-empty');
  const page = await captureHealthTab(owner, chicken, t('health.types.fowl_pox'), 'health');
  await getText(page, t('health.types.newcastle_and_bronchitis')).click();
  await captureScreen(page, 'health-edit');

  await page.goto('/health-records/new');
  await getButton(page, t('common.save')).click();
  await captureScreen(page, 'health-new-errors');
  await openField(page, t('health.chickens'));
  await getButton(page, t('health.selectAll')).click();
  await captureScreen(page, 'health-chickens');

  await page.goto(`/chicken/${chicken.id}`);
  await captureLoadingAndError(context, page, `/chickens/${chicken.id}/health-records`, 'health', () =>
    openDetailTab(page, t('chickenDetail.tabs.health')),
  );
});
