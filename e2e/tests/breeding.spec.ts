import { createChicken, createMatchedUsers, createUser } from '../support/api';
import { getDateFromToday, openField, selectParent } from '../support/breeding';
import { addMedia } from '../support/editor';
import { confirmPickerValue, getButton, getField, getOption, getText, openTab } from '../support/locators';
import { expect, test } from '../support/test';

async function recordHatchedClutch(page, sire, dam) {
  await getButton(page, 'Add a clutch').click();
  await selectParent(page, 'Sire', sire.name);
  await selectParent(page, 'Dam', dam.name);
  await openField(page, 'Date set');
  await confirmPickerValue(page, getDateFromToday(-200));
  await getField(page, 'Eggs set').fill('๑๒');
  await getButton(page, 'Save').click();

  await getButton(page, 'Record results').click();
  await getField(page, 'Fertile').fill('10');
  await getField(page, 'Hatched').fill('๙');
  await getButton(page, 'Save').click();

  await getButton(page, 'Add chicks').click();
  await getField(page, 'First band number').fill('A-08');
  await getButton(page, 'Save').click();
}

async function createFirstChickProfile(page, name) {
  await getButton(page, 'Create profile').first().click();
  await addMedia(page);
  await getField(page, 'Name').fill(name);
  await getOption(page, 'Hen').click();
  await getField(page, 'Color').fill('Gold');
  await getField(page, 'Weight (kg)').fill('1.8');
  await getButton(page, 'Save').click();
}

test('two matched users confirm the sire of a chick, whose pairing with that sire is 25%', async ({
  openApp,
}) => {
  const { userA, userB, chickenA: dam, chickenB: sire } = await createMatchedUsers();
  const pageA = await openApp(userA, '/my-chickens');
  await getButton(pageA, 'Clutches').click();
  await recordHatchedClutch(pageA, sire, dam);
  await expect(getText(pageA, 'Chicks (9)')).toBeVisible();
  await expect(getText(pageA, 'Hatch rate 75%')).toBeVisible();

  await createFirstChickProfile(pageA, 'Mali');
  await getButton(pageA, 'View profile').click();
  await expect(getText(pageA, 'A-08')).toBeVisible();
  await openTab(pageA, 'Pedigree');
  await expect(getButton(pageA, `Sire: ${sire.name}, Pending`)).toBeVisible();

  const pageB = await openApp(userB, '/my-chickens');
  await getButton(pageB, 'Requests, 1 waiting').click();
  await getButton(pageB, 'Confirm').click();
  await expect(getText(pageB, 'No requests waiting')).toBeVisible();

  await pageA.reload();
  await openTab(pageA, 'Pedigree');
  await getButton(pageA, `Sire: ${sire.name}`).click();
  await getButton(pageA, 'Pairing check').click();
  await pageA.getByRole('button', { name: 'Mali' }).click();
  await expect(pageA.getByRole('heading', { name: '25%', exact: true })).toBeVisible();
  await expect(getText(pageA, '1 common ancestor')).toBeVisible();
});

test('a health record for several chickens shows to another user as a summary', async ({ openApp }) => {
  const [owner, otherUser] = await Promise.all([createUser(), createUser()]);
  const chickens = await Promise.all([createChicken(owner), createChicken(owner)]);
  const ownerPage = await openApp(owner, `/chicken/${chickens[0].id}`);
  await openTab(ownerPage, 'Health');
  await getButton(ownerPage, 'Add health record').click();
  await getField(ownerPage, 'Note').fill('Lot 4471');
  await openField(ownerPage, 'Chickens');
  await getButton(ownerPage, 'Select all').click();
  await getButton(ownerPage, 'Done (2)').click();
  await openField(ownerPage, 'Type');
  await getOption(ownerPage, 'Fowl pox vaccine').click();
  await openField(ownerPage, 'Next due date');
  await confirmPickerValue(ownerPage, '2040-03-01');
  await getButton(ownerPage, 'Save').click();
  await expect(getText(ownerPage, 'Next 1 Mar 2040')).toBeVisible();

  const otherPage = await openApp(otherUser, `/chicken/${chickens[1].id}`);
  await openTab(otherPage, 'Health');

  await expect(getText(otherPage, 'Fowl pox vaccine')).toBeVisible();
  await expect(getText(otherPage, 'The owner’s own record. Nobody has verified it.')).toBeVisible();
  await expect(getText(otherPage, 'Lot 4471')).toHaveCount(0);
});

test('a name-only sire gets a name-only parent of its own', async ({ openApp }) => {
  const owner = await createUser();
  const chicken = await createChicken(owner);
  const page = await openApp(owner, `/chicken/${chicken.id}`);

  async function saveNameOnlyParent(label, name) {
    await openField(page, label);
    await page.getByRole('searchbox').fill(name);
    await getText(page, 'Nothing found. Try another word.').waitFor();
    await getButton(page, 'Add by name only').click();
    await getButton(page, 'Add and choose').click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await getButton(page, 'Save').click();
  }

  await openTab(page, 'Pedigree');
  await getButton(page, 'Add parents').click();
  await saveNameOnlyParent('Sire', 'Khun Daeng');
  await getButton(page, 'Sire’s dam: Add').click();
  await saveNameOnlyParent('Dam', 'Mae Sai');

  await expect(getButton(page, 'Sire’s dam: Mae Sai, Unverified')).toBeVisible();
});

test('a partly typed ancestor is kept when its sheet closes', async ({ openApp }) => {
  const owner = await createUser();
  const chicken = await createChicken(owner);
  const page = await openApp(owner, `/chicken/${chicken.id}/parents`);
  const sheet = page.getByRole('dialog');
  await openField(page, 'Sire');
  await getButton(page, 'Add by name only').click();
  await getField(page, 'Name').fill('Khun Daeng');

  await sheet.getByRole('button', { name: 'Close' }).click();
  await sheet.waitFor({ state: 'detached' });
  await openField(page, 'Sire');

  await expect(getField(page, 'Name')).toHaveValue('Khun Daeng');
});
