import { callApi, createMatchedUsers, sendMessages } from '../support/api';
import { confirmPickerValue, getButton, getField } from '../support/locators';
import { getScheduledReminders, setNotificationState } from '../support/notifications';
import { expect, test } from '../support/test';
import { getBangkokNow, getTomorrowAt, proposeViewing } from '../support/viewings';

const getCards = (page) => page.getByRole('group', { name: 'Viewing' });

async function selectTime(page, time) {
  await page.getByRole('button', { name: 'Time:' }).click();
  await confirmPickerValue(page, time);
}

test('acceptance check 8: an accepted viewing offers "Open in maps" to both', async ({ openApp }) => {
  const { match, userA, userB } = await createMatchedUsers();
  const pageA = await openApp(userA, `/chat/${match.id}`);
  const pageB = await openApp(userB, `/chat/${match.id}`);

  await getButton(pageA, 'Propose viewing').click();
  await getField(pageA, 'Place').fill('Wang Thong');
  await getField(pageA, 'Map pin').fill('Wang Thong https://maps.app.goo.gl/AbC123');
  await getButton(pageA, 'Send proposal').click();
  await getButton(pageB, 'Accept').click();

  for (const page of [pageA, pageB]) {
    await expect(getCards(page)).toContainText('Accepted');
    await expect(getButton(page, 'Open in maps')).toBeVisible();
  }
  expect((await userA.callApi('GET', `/matches/${match.id}`)).nextViewing).toMatchObject({
    startsAt: new Date(getTomorrowAt('10:00')).toISOString(),
    mapUrl: 'https://maps.app.goo.gl/AbC123',
  });
});

test('acceptance check 9: a viewing 30 minutes ahead is rejected', async ({ openApp }) => {
  const { match, userA } = await createMatchedUsers();
  const page = await openApp(userA, `/chat/${match.id}/viewing`);
  const start = getBangkokNow().add(30, 'minute');

  await page.getByRole('radio', { name: `, ${start.format('D MMM YYYY')}` }).click();
  await selectTime(page, start.format('HH:mm'));
  await getField(page, 'Place').fill('Wang Thong');
  await getButton(page, 'Send proposal').click();

  await expect(page.getByRole('alert').first()).toHaveText('A viewing must be at least 1 hour ahead.');
  expect((await userA.callApi('GET', `/matches/${match.id}`)).nextViewing).toBeNull();
});

test('an accepted change replaces the viewing and its local reminders', async ({ openApp }) => {
  const { match, userA, userB } = await createMatchedUsers();
  const viewing = await proposeViewing(userA, match);
  await userB.callApi('POST', `/viewings/${viewing.id}/accept`);
  const page = await openApp(userB, `/chat/${match.id}`);

  await getButton(page, 'Propose change').click();
  await getButton(page.getByRole('dialog'), 'Propose change').click();
  await selectTime(page, '15:30');
  await getButton(page, 'Send proposal').click();
  await expect(getCards(page).filter({ hasText: '10:00' })).toContainText('Changed');
  await expect(getCards(page).filter({ hasText: '15:30' })).toContainText('Waiting for a reply');
  const { nextViewing } = await userA.callApi('GET', `/matches/${match.id}`);
  await userA.callApi('POST', `/viewings/${nextViewing.id}/accept`);

  const getRemindedViewingIds = async () =>
    new Set((await getScheduledReminders(page)).map(({ id }) => id.split(':')[1]));
  await expect.poll(getRemindedViewingIds).toEqual(new Set([nextViewing.id]));
});

test('after turning notifications on, a message gives a push and a banner that opens its chat', async ({
  openApp,
}) => {
  const { match, userA, userB } = await createMatchedUsers();
  const page = await openApp(userA, '/matches');
  await setNotificationState(page, { 'notification-permission': 'requestable', 'device-token': userA.id });
  const registration = page.waitForResponse('**/device-tokens');
  await page.getByRole('button', { name: 'Turn on' }).click();
  await registration;

  await sendMessages(userB, match, [{ kind: 'text', body: 'Hello' }]);
  await expect
    .poll(() => callApi('GET', `/dev/pushes?token=${userA.id}`))
    .toContainEqual(expect.objectContaining({ body: 'Hello', path: `/chat/${match.id}` }));
  await sendMessages(userB, match, [{ kind: 'text', body: 'Are you there?' }]);
  await page.getByRole('alert').getByText('Are you there?').click();

  await expect(page).toHaveURL(`/chat/${match.id}`);
});
