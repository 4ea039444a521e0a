/** Sets the keys that `dev/browser-notifications.ts` lists, and restarts the app. */
export async function setNotificationState(page, state) {
  await page.evaluate((values) => void Object.assign(localStorage, values), state);
  await page.reload();
}

export function getScheduledReminders(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('scheduled-reminders') ?? '[]'));
}
