import { randomUUID } from 'node:crypto';
import { getButton, openTab } from './locators';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the date in Bangkok `dayCount` days from today. */
export const getDateFromToday = (dayCount) =>
  new Date(Date.now() + dayCount * DAY_MS).toLocaleDateString('sv', { timeZone: 'Asia/Bangkok' });

export function createAncestor(owner, name, sex) {
  return owner.callApi('POST', '/ancestors', { clientId: randomUUID(), name, sex });
}

export function setParents(owner, child, { sire, dam }) {
  const resource = child.kind === 'ancestor' ? 'ancestors' : 'chickens';
  return owner.callApi('PUT', `/${resource}/${child.id}/parents`, { sireId: sire?.id, damId: dam?.id });
}

export function createClutch(owner, sire, dam, fields) {
  return owner.callApi('POST', '/clutches', {
    clientId: randomUUID(),
    sireId: sire.id,
    damId: dam.id,
    ...fields,
  });
}

/** Opens the select field with `label`, whatever its value. */
export const openField = (page, label) => getButton(page, new RegExp(`^${label}: `)).click();

export async function selectParent(page, label, name) {
  await openField(page, label);
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Selects a tab of Chicken Detail and scrolls the tab list to just below the header. */
export async function openDetailTab(page, name) {
  await openTab(page, name);
  await page.getByRole('tablist').evaluate((element) => {
    element.style.scrollMarginTop = '96px';
    new ResizeObserver(() => element.scrollIntoView()).observe(element.parentElement);
  });
}
