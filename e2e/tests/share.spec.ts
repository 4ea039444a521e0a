import { createChicken, createUser, generateEmail, getLatestCode } from '../support/api';
import { getButton, getField, getOption, getText } from '../support/locators';
import { expect, test } from '../support/test';

/** Returns the URL that the preview's stand-in for the share sheet received. */
async function sendLink(page) {
  let message;
  page.once('dialog', (dialog) => {
    message = dialog.defaultValue();
    return dialog.dismiss();
  });
  await getButton(page, 'Send link').click();
  await expect.poll(() => message).toContain('/share/');
  return message.split(' ').at(-1);
}

test('a share link serves the public page until the owner revokes it', async ({ openApp }) => {
  const owner = await createUser();
  const chicken = await createChicken(owner);
  const page = await openApp(owner, `/chicken/${chicken.id}`);
  await getButton(page, 'Share').click();
  await getButton(page, 'Turn on public link').click();

  const publicPage = await openApp(null, await sendLink(page));
  await expect(publicPage.getByRole('heading', { name: chicken.name })).toBeVisible();
  await expect(publicPage.getByRole('link')).toHaveAttribute('href', `kaingam://chicken/${chicken.id}`);

  await getButton(page, 'Turn off public link').click();
  await getButton(page, 'Turn off').click();
  await expect(getText(page, 'Public link is off')).toBeVisible();
  expect((await publicPage.reload()).status()).toBe(404);
});

test('a chicken link opens after sign-in and onboarding, and the new user can pass it on', async ({
  openApp,
}) => {
  const owner = await createUser();
  const chicken = await createChicken(owner);
  const { url } = await owner.callApi('PUT', `/chickens/${chicken.id}/share-link`);
  const email = generateEmail();
  const page = await openApp(null, `/chicken/${chicken.id}`);

  await getOption(page, 'E-mail').click();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send code').click();
  await getField(page, 'Verification code').waitFor();
  await getField(page, 'Verification code').fill(await getLatestCode(email));
  await getField(page, 'Display name').fill('Lanna Farm');
  await getButton(page, /^Province/).click();
  await page.getByRole('searchbox').fill('Chiang Mai');
  await getOption(page, 'Chiang Mai').click();
  await getButton(page, 'Start browsing').click();

  await expect(page).toHaveURL(`/chicken/${chicken.id}`);
  await getButton(page, 'Share').click();
  expect(await sendLink(page)).toBe(url);
});
