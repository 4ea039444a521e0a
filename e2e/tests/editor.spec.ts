import { createChicken, createUser, generateEmail, getLatestCode, getSeedImagePath } from '../support/api';
import {
  addChickenThroughEditor,
  addMedia,
  chooseFromLibrary,
  fillChickenForm,
  selectHatchDate,
  VIDEO_PATH,
} from '../support/editor';
import { getButton, getField, getOption, getText, openTab } from '../support/locators';
import { expect, test } from '../support/test';

const DAY_MS = 24 * 60 * 60_000;

const getOwnChickens = async (user) => (await user.callApi('GET', '/me/chickens')).items;

test('acceptance check 1: a new account reaches Discover and an empty My Chickens', async ({ openApp }) => {
  const email = generateEmail();
  const page = await openApp(null);
  await getOption(page, 'E-mail').click();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send code').click();
  await getField(page, 'Verification code').waitFor();
  await getField(page, 'Verification code').fill(await getLatestCode(email));

  await getField(page, 'Display name').fill('Lanna Farm');
  await getButton(page, 'Add a profile photo').click();
  await chooseFromLibrary(page, [getSeedImagePath('kai-jae-rooster-2')]);
  await getButton(page, 'Use 1 photo').click();
  await getButton(page, 'Change profile photo').waitFor();
  await page.getByRole('button', { name: 'Province' }).click();
  await page.getByRole('searchbox').fill('Chiang Mai');
  await getOption(page, 'Chiang Mai').click();
  const profileResponse = page.waitForResponse('**/me/profile');
  await getButton(page, 'Start browsing').click();

  expect((await (await profileResponse).json()).avatarUrl).toMatch(/^\/media\//);
  await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
  await openTab(page, 'My Chickens');
  await expect(getText(page, 'Add your first chicken to start matching')).toBeVisible();
});

test('acceptance check 2: Save stays disabled without a photo', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/my-chickens');
  await getButton(page, 'Add a chicken').click();

  await fillChickenForm(page, { name: 'Khamin' });

  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('acceptance check 3: 12 kg and a hatch date tomorrow are rejected inline', async ({ openApp }) => {
  const user = await createUser();
  const tomorrow = new Date(Date.now() + DAY_MS).toLocaleDateString('sv', { timeZone: 'Asia/Bangkok' });
  const page = await openApp(user, '/chicken/new');
  await addMedia(page);
  await fillChickenForm(page, { name: 'Khamin' });

  await getField(page, 'Weight (kg)').fill('12');
  await selectHatchDate(page, tomorrow);
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Please check what you entered.')).toBeVisible();
  await expect(getText(page, 'Enter 0.1 to 10 kg')).toBeVisible();
  await expect(getText(page, 'Hatch date can’t be in the future')).toBeVisible();
  expect(await getOwnChickens(user)).toEqual([]);
});

test('adds a chicken with a photo and a video', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/my-chickens');

  await addChickenThroughEditor(page, {
    name: 'Khamin',
    filePaths: [getSeedImagePath('betong-hen-1'), VIDEO_PATH],
  });

  await expect(getText(page, '1 chicken · 0 likes in all')).toBeVisible();
  expect(await getOwnChickens(user)).toMatchObject([
    {
      name: 'Khamin',
      breed: 'betong',
      sex: 'hen',
      color: 'Yellow',
      hatchDate: '2026-03-01',
      weightKg: 2.1,
      media: [{ kind: 'photo' }, { kind: 'video', durationSec: 5 }],
    },
  ]);
});

test('a retry completes a failed upload', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/chicken/new');
  await page.route('**/uploads/*', (route) => route.abort(), { times: 1 });
  await addMedia(page);
  await expect(getText(page, 'Photo 1: Can’t connect. Check your internet connection.')).toBeVisible();

  await getButton(page, 'Photo 1, Retry').click();

  await expect(getButton(page, 'Save')).toBeEnabled();
});

test('an edit changes the name and the cover and keeps the hatch date', async ({ openApp }) => {
  const user = await createUser();
  const chicken = await createChicken(user, {
    hatchDate: '2026-03-01',
    imageNames: ['betong-hen-1', 'betong-hen-2'],
  });
  const page = await openApp(user, `/chicken/${chicken.id}/edit`);
  await expect(getButton(page, 'Hatch date: 1 Mar 2026')).toBeVisible();

  await getField(page, 'Name').fill('Mook');
  await getButton(page, 'Photo 2').click();
  await getButton(page, 'Set as cover').click();
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Saved Mook')).toBeVisible();
  expect(await getOwnChickens(user)).toMatchObject([
    { name: 'Mook', hatchDate: '2026-03-01', media: chicken.media.toReversed() },
  ]);
});

test('an unfinished chicken and its unsent photo survive a restart', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/chicken/new');
  await page.route('**/uploads/*', (route) => route.abort());
  await addMedia(page);
  await fillChickenForm(page, { name: 'Khamin' });
  await getButton(page, 'Photo 1, Retry').waitFor();

  await page.goto('/my-chickens');
  await page.unrouteAll();
  await getButton(page, 'Finish adding Khamin').click();
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Khamin')).toBeVisible();
  expect(await getOwnChickens(user)).toMatchObject([
    { name: 'Khamin', weightKg: 2.1, media: [{ kind: 'photo' }] },
  ]);
});
