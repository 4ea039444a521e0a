import { readFile } from 'node:fs/promises';
import {
  createChicken,
  createMatchedUsers,
  createUser,
  generateEmail,
  getLatestCode,
  sendMessages,
  signIn,
} from '../support/api';
import { getTopCard, openDiscoverWithFilters } from '../support/discover';
import { getButton, getField, getOption, getText, openTab } from '../support/locators';
import { expect, test } from '../support/test';

test('acceptance check 12: deletion signs out and removes the chickens from Discover', async ({
  openApp,
}) => {
  const filters = { province: 'TH-58', breed: 'dong_tao' };
  const [owner, viewer] = await Promise.all([createUser({ province: filters.province }), createUser()]);
  const chicken = await createChicken(owner, { breed: filters.breed });
  const viewerPage = await openDiscoverWithFilters(openApp, viewer, filters);
  await expect(getTopCard(viewerPage)).toContainText(chicken.name);
  const page = await openApp(owner, '/profile');

  await getButton(page, 'Delete my account and data').click();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete permanently').click();

  await expect(getButton(page, 'Send code')).toBeVisible();
  await viewerPage.reload();
  await expect(getButton(viewerPage, 'Reset filters')).toBeVisible();
});

test('the language changes at once and is stored in the account', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/profile');

  await getButton(page, 'Language: English').click();
  await getOption(page, 'ไทย').click();

  await expect(page.getByRole('tab', { name: 'โปรไฟล์' })).toBeVisible();
  await expect.poll(() => user.callApi('GET', '/me')).toMatchObject({ profile: { language: 'th' } });
});

test('a changed e-mail address signs in to the same account', async ({ openApp }) => {
  const user = await createUser();
  const newEmail = generateEmail();
  const page = await openApp(user, '/profile');

  await getButton(page, `E-mail: ${user.identifier}`).click();
  await getField(page, 'E-mail').fill(` ${newEmail.toUpperCase()}`);
  await getButton(page, 'Send code').click();
  await getField(page, 'Verification code').waitFor();
  await getField(page, 'Verification code').fill(await getLatestCode(newEmail));

  await expect(getButton(page, `E-mail: ${newEmail}`)).toBeVisible();
  expect((await signIn(newEmail)).id).toBe(user.id);
});

test('unblocking reopens the chat', async ({ openApp }) => {
  const { userA, userB } = await createMatchedUsers();
  await userA.callApi('PUT', `/blocks/${userB.id}`);
  const page = await openApp(userA, '/profile');

  await getButton(page, 'Blocked users: 1').click();
  await getButton(page, 'Unblock').click();

  await expect(getText(page, 'You haven’t blocked anyone')).toBeVisible();
  await page.goBack();
  await openTab(page, 'Matches');
  await page.getByRole('button', { name: userB.displayName }).click();
  await expect(getField(page, 'Message')).toBeEditable();
});

test('"Download my data" hands over a ZIP archive of the records', async ({ openApp }) => {
  const user = await createUser();
  const chicken = await createChicken(user);
  const page = await openApp(user, '/profile');
  const pendingDownload = page.waitForEvent('download');

  await getButton(page, 'Download my data').click();

  const download = await pendingDownload;
  const archive = await readFile(await download.path(), 'latin1');
  expect(download.suggestedFilename()).toMatch(/^kaingam-[\d-]+\.zip$/);
  expect(archive).toContain('chickens.json');
  expect(archive).toContain(`media/${chicken.media[0].id}.webp`);
});

test('sign-out revokes the session and clears the phone', async ({ openApp }) => {
  const { match, userA, userB } = await createMatchedUsers();
  await sendMessages(userB, match, [{ kind: 'text', body: 'Received text' }]);
  const page = await openApp(userA, `/chat/${match.id}`);
  const privateValues = [
    'Received text',
    'Draft text',
    userA.id,
    userA.tokens.refreshToken,
    userB.displayName,
  ];
  async function findStoredValues() {
    const storage = await page.evaluate(() => JSON.stringify(Object.values(localStorage)));
    return privateValues.filter((value) => storage.includes(value));
  }
  await getField(page, 'Message').fill('Draft text');
  await getButton(page, 'Back').click();
  await openTab(page, 'Profile');
  await expect.poll(findStoredValues).toEqual(privateValues);

  await getButton(page, 'Sign out').click();

  await expect(getButton(page, 'Send code')).toBeVisible();
  await expect.poll(findStoredValues).toEqual([]);
  await expect(userA.callApi('GET', '/me')).rejects.toThrow('401');
});

test('the third report hides a chicken for review', async ({ openApp }) => {
  const [owner, user, ...earlierReporters] = await Promise.all(Array.from({ length: 4 }, () => createUser()));
  const chicken = await createChicken(owner);
  for (const reporter of earlierReporters) {
    await reporter.callApi('POST', '/reports', { chickenId: chicken.id, reason: 'spam' });
  }
  const page = await openApp(user, `/chicken/${chicken.id}`);

  await getButton(page, 'Report').click();
  await getOption(page, 'Animal welfare').click();
  await getField(page, 'Details').fill('The video shows a fight');
  await getButton(page, 'Send report').click();

  await expect(getText(page, 'Thanks, we will review your report')).toBeVisible();
  expect((await owner.callApi('GET', `/chickens/${chicken.id}`)).status).toBe('hidden');
});
