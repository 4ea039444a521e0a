import { createChicken, createRooster, createUser, likeChicken } from '../support/api';
import { getButton, getOption, getText } from '../support/locators';
import { expect, test } from '../support/test';

test('liking back from the received likes creates the match', async ({ openApp }) => {
  const [user, otherUser, userWithoutChickens] = await Promise.all([
    createUser(),
    createUser(),
    createUser(),
  ]);
  const [hen, rooster] = await Promise.all([createChicken(user), createRooster(otherUser)]);
  await Promise.all([likeChicken(otherUser, hen), likeChicken(userWithoutChickens, hen)]);
  const page = await openApp(user, '/matches');
  await getText(page, '2 likes waiting').click();
  await expect(getText(page, /This keeper has no chicken yet/)).toBeVisible();

  await getButton(page, `Like ${rooster.name} back`).click();
  await expect(getText(page, 'It’s a match!')).toBeVisible();
  await getButton(page, 'Keep swiping').click();
  await expect(getText(page, `Liked your ${hen.name}`)).toHaveCount(1);

  await getOption(page, 'You liked').click();
  await expect(getText(page, rooster.name)).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getText(page, '1 like waiting')).toBeVisible();
  await expect(getText(page, otherUser.displayName)).toBeVisible();
});
