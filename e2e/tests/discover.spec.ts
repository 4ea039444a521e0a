import { createChicken, createRooster, createUser } from '../support/api';
import {
  dragTopCard,
  getTopCard,
  openDiscoverWithChicken,
  openDiscoverWithFilters,
} from '../support/discover';
import { getButton, getOption, getText, openTab } from '../support/locators';
import { expect, test } from '../support/test';

const EMPTY_TITLE = 'No more chickens nearby — widen filters';

test('dragging likes and passes, and only the passed chicken can be shown again', async ({ openApp }) => {
  const breed = 'fah_luang';
  const [user, owner] = await Promise.all([createUser(), createUser()]);
  const passed = await createChicken(owner, { breed });
  const liked = await createChicken(owner, { breed });
  const page = await openDiscoverWithFilters(openApp, user, { breed });

  await dragTopCard(page, 160);
  await page.mouse.up();
  await expect(getTopCard(page)).toContainText(passed.name);
  await dragTopCard(page, -160);
  await page.mouse.up();
  await expect(getText(page, EMPTY_TITLE)).toBeVisible();
  await getButton(page, 'Show passed chickens again').click();

  await expect(getTopCard(page)).toContainText(passed.name);
  expect(await user.callApi('GET', `/chickens/${liked.id}`)).toMatchObject({ isLiked: true, likeCount: 1 });
});

test('undo restores a passed card on the phone and on the server', async ({ openApp }) => {
  const breed = 'nok_kot';
  const [user, owner] = await Promise.all([createUser(), createUser()]);
  const chicken = await createChicken(owner, { breed });
  const page = await openDiscoverWithFilters(openApp, user, { breed });
  await getButton(page, 'Pass').click();

  const undoResponse = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await getButton(page, 'Undo pass').click();
  await undoResponse;

  await expect(getTopCard(page)).toContainText(chicken.name);
  expect((await user.callApi('GET', `/discover?breed=${breed}`)).items).toMatchObject([{ id: chicken.id }]);
});

test('filters narrow the stack and survive a restart', async ({ openApp }) => {
  const [user, southernOwner, northernOwner] = await Promise.all([
    createUser(),
    createUser({ province: 'TH-90' }),
    createUser(),
  ]);
  const fields = { breed: 'trat_game', isOpenForBreeding: true };
  const expectedChicken = await createRooster(southernOwner, fields);
  await Promise.all([
    createRooster(northernOwner, fields),
    createChicken(southernOwner, fields),
    createRooster(southernOwner, { ...fields, isOpenForBreeding: false }),
    createRooster(southernOwner, { ...fields, breed: 'betong' }),
  ]);
  const page = await openApp(user);

  await getButton(page, 'Filters').click();
  await getButton(page, 'Province or region: All provinces').click();
  await getOption(page, 'South').click();
  await getButton(page, 'More breeds').click();
  await page.getByRole('dialog', { name: 'Breed' }).getByRole('searchbox').fill('trat game');
  await getOption(page, 'Trat Game').click();
  await getOption(page, 'Rooster').click();
  await page.getByRole('switch', { name: 'Open for breeding only' }).click();
  await getButton(page, 'Show chickens').click();
  await expect(getTopCard(page)).toContainText(expectedChicken.name);
  await page.reload();

  await expect(getButton(page, 'Filters, 4 on')).toBeVisible();
  await expect(getTopCard(page)).toContainText(expectedChicken.name);
  await expect(getTopCard(page)).toContainText('Open for breeding');
});

test('a card pages its photos, and opens a gallery that pages and zooms', async ({ openApp }) => {
  const [user, owner] = await Promise.all([createUser(), createUser()]);
  const chicken = await createChicken(owner, { imageNames: ['betong-hen-1', 'betong-hen-2'] });
  const page = await openDiscoverWithChicken(openApp, user, chicken);

  await getTopCard(page).click({ position: { x: 340, y: 200 } });
  await expect(getTopCard(page).locator(`img[src$="${chicken.media[1].cardUrl}"]`)).toBeVisible();
  await getTopCard(page).click();
  await getButton(page, 'View full screen').click();
  await getButton(page, 'Next photo').click();
  const fullPhoto = page.locator(`img[src$="${chicken.media[1].url}"]`);
  await expect(fullPhoto).toBeInViewport({ ratio: 0.9 });
  await getButton(page, 'Zoom in').click();

  await expect.poll(async () => (await fullPhoto.boundingBox()).width).toBe(390 * 2.5);
});

test('acceptance check 10: a deleted favorite shows as no longer available', async ({ openApp }) => {
  const [user, owner] = await Promise.all([createUser(), createUser()]);
  const chicken = await createChicken(owner);
  const page = await openDiscoverWithChicken(openApp, user, chicken);
  await getButton(page, 'Add to favorites').click();
  await expect.poll(async () => (await user.callApi('GET', '/favorites')).items).toHaveLength(1);
  await expect(getTopCard(page)).toContainText(chicken.name);

  await owner.callApi('DELETE', `/chickens/${chicken.id}`);
  await openTab(page, 'Favorites');

  await expect(getText(page, 'No longer available')).toBeVisible();
});
