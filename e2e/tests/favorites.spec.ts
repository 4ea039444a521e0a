import { createChicken, createUser } from '../support/api';
import { getButton, getText } from '../support/locators';
import { expect, test } from '../support/test';

test('a long press removes a favorite', async ({ openApp }) => {
  const [user, owner] = await Promise.all([createUser(), createUser()]);
  const chicken = await createChicken(owner);
  await user.callApi('PUT', `/favorites/${chicken.id}`);
  const page = await openApp(user, '/favorites');

  await getText(page, chicken.name).click({ delay: 1000 });
  await getButton(page, 'Remove').click();

  await expect(getText(page, 'No favorites yet')).toBeVisible();
});
