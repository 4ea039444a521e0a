import { createChicken, createRooster, createUser } from '../support/api';
import { getButton, getOption, getText } from '../support/locators';
import { expect, test } from '../support/test';

const DAY_MS = 24 * 60 * 60 * 1000;

const getPastDate = (dayCount) => new Date(Date.now() - dayCount * DAY_MS).toISOString().slice(0, 10);

test('search finds chickens by part of a Thai breed name and the owner, within an age range', async ({
  openApp,
}) => {
  const [user, owner] = await Promise.all([createUser(), createUser()]);
  const [youngRooster, oldRooster, otherBreedHen] = await Promise.all([
    createRooster(owner, { hatchDate: getPastDate(100) }),
    createRooster(owner, { hatchDate: getPastDate(500) }),
    createChicken(owner),
  ]);
  const page = await openApp(user);
  await getButton(page, 'Search').click();
  await expect(getButton(page, /^Betong.*, \d+ chickens?$/)).toBeVisible();

  await page.getByRole('searchbox').fill(`หางขาว ${owner.displayName}`);
  await expect(getText(page, oldRooster.name)).toBeVisible();
  await expect(getText(page, otherBreedHen.name)).toBeHidden();

  await getButton(page, 'Filters').click();
  await getButton(page, 'Oldest: Any age').click();
  await getOption(page, '6 months').click();
  await getButton(page, 'Show chickens').click();
  await expect(getText(page, oldRooster.name)).toBeHidden();
  await expect(getText(page, youngRooster.name)).toBeVisible();

  await getButton(page, 'Remove filter Up to 6 months').click();
  await expect(getText(page, oldRooster.name)).toBeVisible();
});
