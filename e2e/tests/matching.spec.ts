import { randomUUID } from 'node:crypto';
import { API_URL } from '../support/addresses';
import {
  callApi,
  createChicken,
  createMatchedUsers,
  createRooster,
  createUser,
  likeChicken,
} from '../support/api';
import { getTopCard, openDiscoverWithChicken, openDiscoverWithFilters } from '../support/discover';
import { getButton, getText, openTab } from '../support/locators';
import { expect, test } from '../support/test';

const getMatchModal = (page) => page.getByRole('dialog', { name: 'It’s a match!' });

async function pressLike(page) {
  const response = page.waitForResponse(
    (item) => item.url().endsWith('/swipes') && item.request().method() === 'POST',
  );
  await getButton(page, 'Like').click();
  await response;
}

test('acceptance check 4: mutual likes show the modal, notify the other user and list the match', async ({
  openApp,
}) => {
  const [userA, userB] = await Promise.all([createUser(), createUser()]);
  const [hen, rooster] = await Promise.all([createChicken(userA), createRooster(userB)]);
  const token = randomUUID();
  const pageA = await openDiscoverWithChicken(openApp, userA, rooster);
  const pageB = await openDiscoverWithChicken(openApp, userB, hen);
  await userB.callApi('PUT', '/device-tokens', { token, platform: 'android' });

  await pressLike(pageB);
  await getButton(pageA, 'Like').click();

  await expect(pageB.getByRole('alert')).toContainText(`You and ${userA.displayName}`);
  await expect(getMatchModal(pageA)).toContainText(hen.name + rooster.name);
  await expect(getMatchModal(pageB)).toBeHidden();
  await expect
    .poll(() => callApi('GET', `/dev/pushes?token=${token}`))
    .toMatchObject([{ title: 'New match' }]);
  await getButton(pageA, 'Keep swiping').click();
  await Promise.all([openTab(pageA, 'Matches'), openTab(pageB, 'Matches')]);
  await expect(getText(pageA, userB.displayName)).toBeVisible();
  await expect(getText(pageB, userA.displayName)).toBeVisible();
});

test('acceptance check 5: further mutual likes create no second match', async ({ openApp }) => {
  const { match, userA, userB } = await createMatchedUsers();
  const [secondHen, secondRooster] = await Promise.all([createChicken(userA), createRooster(userB)]);
  await likeChicken(userB, secondHen);
  const page = await openApp(userA, `/chicken/${secondRooster.id}`);

  await pressLike(page);
  await getButton(page, 'Back').click();
  await openTab(page, 'Matches');

  await expect(getText(page, userB.displayName)).toHaveCount(1);
  await expect(getMatchModal(page)).toBeHidden();
  expect((await userB.callApi('GET', '/matches')).items).toMatchObject([{ id: match.id }]);
});

test('offline swipes survive a restart, and their replay announces the match', async ({ openApp }) => {
  const breed = 'kai_tang';
  const [user, owner] = await Promise.all([createUser(), createUser()]);
  await likeChicken(owner, await createChicken(user));
  const remaining = await createChicken(owner, { breed });
  const liked = await createRooster(owner, { breed });
  const passed = await createChicken(owner, { breed });
  const page = await openDiscoverWithFilters(openApp, user, { breed });
  const photoUrl = API_URL + remaining.media[0].cardUrl;
  await page.waitForFunction((url) => performance.getEntriesByName(url).length > 0, photoUrl);
  await page.waitForFunction((id) => localStorage.getItem('query-cache')?.includes(id), passed.id);
  // Unlike page.route(), this leaves the HTTP cache on, which stands in for the phone's image cache.
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  const setApiOffline = (offline) =>
    devTools.send('Network.emulateNetworkConditionsByRule', {
      offline,
      matchedNetworkConditions: [
        { urlPattern: `${API_URL}/*`, latency: 0, downloadThroughput: -1, uploadThroughput: -1 },
      ],
    });
  await setApiOffline(true);

  await getButton(page, 'Pass').click();
  await expect(getTopCard(page)).toContainText(liked.name);
  await getButton(page, 'Like').click();
  await expect(getTopCard(page)).toContainText(remaining.name);
  await page.reload();

  await expect(getTopCard(page)).toContainText(remaining.name);
  await expect(getTopCard(page).locator(`img[src="${photoUrl}"]`)).not.toHaveJSProperty('naturalWidth', 0);
  expect((await user.callApi('GET', '/matches')).items).toEqual([]);

  await setApiOffline(false);

  await expect(getMatchModal(page)).toContainText(liked.name);
  expect((await user.callApi('GET', `/discover?breed=${breed}`)).items).toMatchObject([{ id: remaining.id }]);
});
