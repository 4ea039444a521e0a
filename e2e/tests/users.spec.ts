import { createMatchedUsers } from '../support/api';
import { getButton, getOption, getText } from '../support/locators';
import { expect, test } from '../support/test';

test('a user page shows the profile and chickens, opens the chat and blocks the user', async ({
  openApp,
}) => {
  const bio = 'Twelve years of Thai native breeds.';
  const { match, userA, userB, chickenB } = await createMatchedUsers({}, { bio, province: 'TH-65' });
  const page = await openApp(userA, '/search');
  await getOption(page, 'Farms').click();
  await page.getByRole('searchbox').fill(userB.displayName);
  await expect(getButton(page, /^Farm /)).toHaveCount(1);

  await getText(page, userB.displayName).click();
  for (const text of [chickenB.name, bio, 'Phitsanulok', /^Member since \w{3} \d{4}$/]) {
    await expect(getText(page, text).first()).toBeVisible();
  }

  await getButton(page, 'Open chat').click();
  await expect(page).toHaveURL(`/chat/${match.id}`);
  await getButton(page, 'Back').click();

  await getButton(page, 'More options').click();
  await getButton(page, 'Block').click();
  await getButton(
    page.getByRole('dialog').filter({ hasText: `Block ${userB.displayName}?` }),
    'Block',
  ).click();
  await expect(getText(page, 'No farms found')).toBeVisible();

  const blockedUserPage = await openApp(userB, `/user/${userA.id}`);
  await expect(getText(blockedUserPage, 'This farm page is no longer available')).toBeVisible();
});
