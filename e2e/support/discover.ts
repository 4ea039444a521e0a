import { randomUUID } from 'node:crypto';
import { expect } from './test';

export const getTopCard = (page) => page.getByTestId('top-card');

/** Drags the top card by `distanceX` pixels and holds it there; `page.mouse.up()` releases it. */
export async function dragTopCard(page, distanceX) {
  const { x, y, width, height } = await getTopCard(page).boundingBox();
  const [startX, startY] = [x + width / 2, y + height / 3];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(startX + distanceX, startY, { steps: 12 });
}

async function passNewerChickens(user, chicken) {
  const { items } = await user.callApi('GET', '/discover');
  if (items.length === 0) throw new Error(`Chicken ${chicken.id} is not in the card stack of ${user.id}`);
  const index = items.findIndex(({ id }) => id === chicken.id);
  for (const { id } of index === -1 ? items : items.slice(0, index)) {
    await user.callApi('POST', '/swipes', { clientId: randomUUID(), chickenId: id, action: 'pass' });
  }
  if (index === -1) await passNewerChickens(user, chicken);
}

/** Opens the unfiltered Discover as `user` with `chicken` on top, by passing every newer chicken. */
export async function openDiscoverWithChicken(openApp, user, chicken) {
  await passNewerChickens(user, chicken);
  const page = await openApp(user, '/');
  // Tests that run in parallel may have added chickens in the meantime.
  for (;;) {
    const cardText = await getTopCard(page).textContent();
    if (cardText.includes(chicken.name)) return page;
    await dragTopCard(page, -160);
    await page.mouse.up();
    await expect(getTopCard(page)).not.toHaveText(cardText);
  }
}

/** Opens Discover with stored `filters`. A breed that no other test uses gives a test its own card stack. */
export async function openDiscoverWithFilters(openApp, user, filters) {
  // The stylesheet has the app's origin, and opening it does not start the app.
  const page = await openApp(user, '/index.css');
  const storedValue = JSON.stringify({ state: { filters }, version: 1 });
  await page.evaluate((value) => localStorage.setItem('discover-filters', value), storedValue);
  await page.goto('/');
  return page;
}
