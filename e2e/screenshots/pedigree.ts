import { createChicken, createRooster, createUser, likeChicken } from '../support/api';
import { createAncestor, openDetailTab, openField, selectParent, setParents } from '../support/breeding';
import { getButton, getOption, getText } from '../support/locators';
import { captureLoadingAndError, defineScreenshots } from '../support/screenshots';

const LONGEST_NAME = 'เจ้าพระยาทองแท้แห่งลุ่มน้ำน่าน';

/** `chicken` has three generations with every kind of node. Its sire belongs to `otherUser` and is pending. */
async function createLineage(language) {
  const user = await createUser({ language, displayName: 'ล้านนาไก่แจ้ฟาร์ม' });
  const otherUser = await createUser({ language, displayName: 'สองแควฟาร์ม' });
  const [chicken, dam, granddam, grandsire, greatGrandsire, youngRooster, sire, hiddenHen, otherGrandsire] =
    await Promise.all([
      createChicken(user, { name: 'ขมิ้น', bandNumber: 'A-08', hatchDate: '2026-05-01' }),
      createChicken(user, { name: 'แม่ศรีนวล', imageNames: ['rhode-island-red-hen-1'] }),
      createChicken(user, { name: 'ดอกแก้ว', flockStatus: 'deceased', imageNames: ['wyandotte-hen-1'] }),
      createRooster(user, { name: 'ตะวัน', bandNumber: 'CM-114', imageNames: ['daeng-rooster-1'] }),
      createRooster(user, { name: LONGEST_NAME, imageNames: ['chee-rooster-1'] }),
      createRooster(user, { name: 'ข้าวปุ้น', hatchDate: '2026-08-01', imageNames: ['kai-jae-rooster-1'] }),
      createRooster(otherUser, { name: 'ทองแท้' }),
      createChicken(otherUser, { isPublished: false }),
      createRooster(otherUser, { name: 'พายุ', imageNames: ['pradu-hang-dam-rooster-1'] }),
    ]);
  await likeChicken(user, sire);
  await likeChicken(otherUser, dam);
  const ancestor = await createAncestor(user, 'แม่สายบัว', 'hen');
  await setParents(otherUser, otherGrandsire, { sire: await createAncestor(otherUser, 'ขุนแดง', 'rooster') });
  await setParents(otherUser, sire, { sire: otherGrandsire, dam: hiddenHen });
  await setParents(user, grandsire, { sire: greatGrandsire, dam: ancestor });
  await setParents(user, dam, { sire: grandsire, dam: granddam });
  await setParents(user, chicken, { sire, dam });
  return { user, otherUser, chicken, sire, youngRooster };
}

defineScreenshots('pedigree', async (context) => {
  const { t, language, openApp, captureScreen } = context;
  const { user, otherUser, chicken, sire, youngRooster } = await createLineage(language);
  const page = await openApp(user);
  for (const [name, { id }] of Object.entries({
    'pedigree-empty': youngRooster,
    'pedigree-short': sire,
    pedigree: chicken,
  })) {
    await page.goto(`/chicken/${id}`);
    await openDetailTab(page, t('chickenDetail.tabs.pedigree'));
    await getText(page, t('pedigree.offspring')).waitFor();
    await captureScreen(page, name);
  }

  await getButton(page, t('pedigree.editParents')).click();
  await captureScreen(page, 'parents');
  await selectParent(page, t('pedigree.roles.sire'), youngRooster.name);
  await getButton(page, t('common.save')).click();
  await captureScreen(page, 'parents-refused');
  await openField(page, t('pedigree.roles.sire'));
  await captureScreen(page, 'parent-picker');
  await getButton(page, t('pedigree.addAncestor')).click();
  await captureScreen(page, 'ancestor-new');

  await page.goto('/ancestors');
  await getText(page, 'แม่สายบัว').waitFor();
  await captureScreen(page, 'ancestors');
  await getText(page, 'แม่สายบัว').click();
  await captureScreen(page, 'ancestor-edit');

  const otherPage = await openApp(otherUser, '/parent-requests');
  await getButton(otherPage, t('parentRequests.confirm')).waitFor();
  await captureScreen(otherPage, 'parent-requests');
  await getButton(otherPage, t('parentRequests.confirm')).click();
  await captureScreen(otherPage, 'parent-requests-empty');
  await getOption(otherPage, t('parentRequests.confirmed.tab')).click();
  await captureScreen(otherPage, 'parent-requests-confirmed');
  await captureLoadingAndError(context, otherPage, '/parent-requests', 'parent-requests');

  await page.goto(`/chicken/${chicken.id}`);
  await captureLoadingAndError(context, page, `/chickens/${chicken.id}/pedigree`, 'pedigree', () =>
    openDetailTab(page, t('chickenDetail.tabs.pedigree')),
  );

  const emptyPage = await openApp(await createUser({ language }), '/ancestors');
  await getText(emptyPage, t('pedigree.ancestorsEmptyTitle')).waitFor();
  await captureScreen(emptyPage, 'ancestors-empty');
});

defineScreenshots('pairing check', async (context) => {
  const { t, language, openApp, captureScreen } = context;
  const { user, chicken, sire, youngRooster } = await createLineage(language);
  const page = await openApp(user, `/pairing-check?chickenId=${chicken.id}`);
  await getText(page, LONGEST_NAME).waitFor();
  await captureScreen(page, 'pairing-picker');
  await getText(page, LONGEST_NAME).click();
  await captureScreen(page, 'pairing-related');
  await getText(page, t('pairing.recordsNotice')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'pairing-ancestors');
  await getButton(page, t('pairing.changePartner')).click();
  await getText(page, youngRooster.name).click();
  await captureScreen(page, 'pairing-not-enough-records');

  await page.goto(`/pairing-check?chickenId=${sire.id}`);
  await getText(page, 'แม่ศรีนวล').click();
  await captureScreen(page, 'pairing-no-common-ancestor');

  const emptyPage = await openApp(await createUser({ language }), `/pairing-check?chickenId=${sire.id}`);
  await getText(emptyPage, t('pairing.noPartners.hen')).waitFor();
  await captureScreen(emptyPage, 'pairing-empty');
  await captureLoadingAndError(context, emptyPage, `/chickens/${sire.id}`, 'pairing');
});
