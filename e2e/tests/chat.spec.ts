import { createChicken, createMatchedUsers } from '../support/api';
import { attachPhoto, restartOffline, sendTexts, typeAndSend } from '../support/chat';
import { getTopCard, openDiscoverWithFilters } from '../support/discover';
import { getButton, getField, getText } from '../support/locators';
import { expect, test } from '../support/test';

async function getStoredMessages(user, match) {
  const { items } = await user.callApi('GET', `/matches/${match.id}/messages?afterSequence=0`);
  return items.map((message) => message.body ?? message.kind);
}

const getLargestImageWidth = (scope) =>
  scope.locator('img').evaluateAll((images) => Math.max(...images.map((image) => image.naturalWidth)));

async function openBothChats(openApp) {
  const users = await createMatchedUsers();
  const path = `/chat/${users.match.id}`;
  const [pageA, pageB] = await Promise.all([openApp(users.userA, path), openApp(users.userB, path)]);
  await Promise.all([getField(pageA, 'Message').waitFor(), getField(pageB, 'Message').waitFor()]);
  return { ...users, pageA, pageB };
}

test('acceptance check 6: a message shows in the open chat within 2 s, then as read', async ({ openApp }) => {
  const { pageA, pageB } = await openBothChats(openApp);
  // The typing indicator shows that both sockets are connected.
  await expect(async () => {
    await getField(pageA, 'Message').press('H');
    await expect(getText(pageB, 'Typing…')).toBeVisible({ timeout: 3000 });
  }).toPass();

  await typeAndSend(pageA, 'Hello');

  await expect(getText(pageB, 'Hello')).toBeVisible({ timeout: 2000 });
  await expect(getText(pageA, /^Read \d/)).toBeVisible();
});

test('acceptance check 7: an offline message is pending, then sent once', async ({ openApp }) => {
  const { pageA, pageB, userB, match } = await openBothChats(openApp);
  await pageA.context().setOffline(true);
  await getText(pageA, /You’re offline/).waitFor();

  await typeAndSend(pageA, 'From the yard');
  await expect(getText(pageA, 'Pending')).toBeVisible();
  await pageA.context().setOffline(false);

  await expect(getText(pageA, /^Read \d/)).toBeVisible();
  await expect(getText(pageA, 'From the yard')).toHaveCount(1);
  await expect(getText(pageB, 'From the yard')).toHaveCount(1);
  expect(await getStoredMessages(userB, match)).toEqual(['From the yard']);
});

test('acceptance check 11: a block hides the chickens and disables both inputs', async ({ openApp }) => {
  const { userA, userB, match } = await createMatchedUsers();
  const filters = { breed: 'khiao_lao' };
  const [chickenA, chickenB] = await Promise.all([userA, userB].map((user) => createChicken(user, filters)));
  const pages = await Promise.all(
    [userA, userB].map((user) => openDiscoverWithFilters(openApp, user, filters)),
  );
  const [pageA, pageB] = pages;
  await expect(getTopCard(pageA)).toContainText(chickenB.name);
  await expect(getTopCard(pageB)).toContainText(chickenA.name);
  await Promise.all(pages.map((page) => page.goto(`/chat/${match.id}`)));
  await expect(getField(pageB, 'Message')).toBeEditable();

  await getButton(pageA, 'Chat options').click();
  await getButton(pageA, 'Block').click();
  await getButton(pageA.getByRole('dialog').filter({ hasText: 'Cancel' }), 'Block').click();

  for (const page of pages) {
    await expect(getField(page, 'Message')).not.toBeEditable();
    await page.goto('/');
    await expect(getText(page, 'No more chickens nearby — widen filters')).toBeVisible();
  }
});

test('a photo reaches the other user and opens in the viewer', async ({ openApp }) => {
  const { pageA, pageB } = await openBothChats(openApp);

  await attachPhoto(pageA);

  await expect.poll(() => getLargestImageWidth(getButton(pageB, 'Photo'))).toBeGreaterThan(400);
  await getButton(pageB, 'Photo').click();
  await expect.poll(() => getLargestImageWidth(pageB.getByRole('dialog'))).toBeGreaterThan(400);
});

test('the sender shows its photo without downloading it', async ({ openApp }) => {
  const { userA, match } = await createMatchedUsers();
  const page = await openApp(userA, `/chat/${match.id}`);
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await attachPhoto(page);

  await expect(page.getByText(/^Sent \d/)).toBeVisible();
  await expect.poll(() => getLargestImageWidth(getButton(page, 'Photo'))).toBeGreaterThan(400);
  expect(requestedUrls.filter((url) => url.includes('/chat-media/'))).toEqual([]);
});

test('a chat that was never opened works offline, and its queue survives a cold start', async ({
  openApp,
}) => {
  const { userA, userB, match } = await createMatchedUsers();
  await sendTexts(userB, match, ['Is she laying?', 'Send a photo']);
  const page = await openApp(userA, '/matches');
  const readStorage = (key) => () => page.evaluate((name) => localStorage.getItem(name) ?? '', key);
  await expect.poll(readStorage('query-cache')).toContain(userA.identifier);
  await expect.poll(readStorage('match-cache')).toContain(match.id);
  await expect.poll(readStorage(`message-cache-${match.id[0]}`)).toContain('Is she laying?');
  const restoreNetwork = await restartOffline(page);

  await getText(page, userB.displayName).click();
  await expect(getText(page, 'Is she laying?')).toBeVisible();
  await typeAndSend(page, 'Every day');
  await attachPhoto(page);
  await expect(getButton(page, 'Photo')).toBeVisible();
  await page.reload();
  await expect(getText(page, 'Every day')).toBeVisible();
  await restoreNetwork();

  await expect
    .poll(() => getStoredMessages(userB, match))
    .toEqual(['Is she laying?', 'Send a photo', 'Every day', 'image']);
});

test('the header opens a chicken of the match', async ({ openApp }) => {
  const { userA, userB, chickenB, match } = await createMatchedUsers();
  const page = await openApp(userA, `/chat/${match.id}`);

  await getText(page, userB.displayName).click();
  await getText(page, 'Their chicken').click();

  await expect(page).toHaveURL(`/chicken/${chickenB.id}`);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
