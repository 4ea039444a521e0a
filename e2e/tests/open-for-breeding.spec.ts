import { createChicken, createUser } from '../support/api';
import { getTopCard, openDiscoverWithFilters } from '../support/discover';
import { getButton } from '../support/locators';
import { expect, test } from '../support/test';

test('the "Open for breeding" switch adds the badge and passes the Discover filter', async ({ openApp }) => {
  // No other test and no seed chicken has this combination.
  const filters = { breed: 'wyandotte', province: 'TH-91' };
  const [user, owner] = await Promise.all([createUser(), createUser({ province: filters.province })]);
  const chicken = await createChicken(owner, { breed: filters.breed });
  const newerChicken = await createChicken(owner, { breed: filters.breed });
  const ownerPage = await openApp(owner, `/chicken/${chicken.id}/edit`);
  await ownerPage.getByRole('switch', { name: 'Open for breeding' }).click();
  await getButton(ownerPage, 'Save').click();
  await expect(ownerPage).not.toHaveURL(/\/edit/);

  const page = await openDiscoverWithFilters(openApp, user, filters);
  await expect(getTopCard(page)).toContainText(newerChicken.name);
  await expect(getTopCard(page)).not.toContainText('Open for breeding');
  await getButton(page, /^Filters/).click();
  await page.getByRole('switch', { name: 'Open for breeding only' }).click();
  await getButton(page, 'Show chickens').click();

  await expect(getTopCard(page)).toContainText(chicken.name);
  await expect(getTopCard(page)).toContainText('Open for breeding');
});
