import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createOutboxStorage } from '@/outbox/outbox-storage';
import { setChatDraft, useChatDraftStore } from '@/stores/chat-draft-store';
import { device, server } from '../support/environment';
import { failWith } from '../support/fake-server';
import { buildAccount, buildMedia, buildProfile, MY_USER_ID } from '../support/fixtures';
import { pressButton, renderApp, setInForeground, typeText } from '../support/render-app';

const findToggle = (name, checked) => screen.findByRole('switch', { name, checked });

const serveSuspendedAccount = () =>
  server.handleRequest('getAccount', () => buildAccount({ profile: buildProfile({ status: 'hidden' }) }));

/** Keeps each settings request pending until the returned function makes it fail. */
function deferSettingsFailure() {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  server.handleRequest('updateSettings', () => failure.then(failWith(503, 'service_unavailable')));
  return failRequests;
}

it('changes a toggle at once, and reverts it when the request fails', async () => {
  const failRequests = deferSettingsFailure();
  renderApp('/profile');

  fireEvent.press(await findToggle('Messages', true));
  await findToggle('Messages', false);
  failRequests();

  expect(await findToggle('Messages', true)).toBeOnTheScreen();
  expect(server.getRequests('updateSettings')[0].body).toEqual({ notifyMessages: false });
});

it('changes the language at once, and reverts it when the request fails', async () => {
  const failRequests = deferSettingsFailure();
  renderApp('/profile');
  await pressButton('Language: English');

  fireEvent.press(await screen.findByRole('radio', { name: 'ไทย' }));
  await screen.findByText('การแจ้งเตือน');
  failRequests();

  expect(await screen.findByText('Notifications')).toBeOnTheScreen();
});

it('shows the saved profile', async () => {
  server.handleRequest('saveProfile', ({ body }) => buildProfile(body));
  renderApp('/profile');
  await pressButton('Edit profile');
  await typeText('Display name', 'Ping River Farm');

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Ping River Farm' })).toBeOnTheScreen();
});

describe('avatar', () => {
  const media = buildMedia();
  const getSavedAvatarIds = () => server.getRequests('saveProfile').map(({ body }) => body.avatarMediaId);

  async function selectPhoto() {
    await pressButton('Choose from library');
    await pressButton('Use 1 photo');
  }

  beforeEach(async () => {
    const profile = buildProfile({ avatarUrl: buildMedia().thumbnailUrl });
    server.handleRequest('getAccount', () => buildAccount({ profile }));
    server.handleRequest('saveProfile', () => profile);
    device.files.uploadFile.mockResolvedValue({ status: 200, body: JSON.stringify(media) });
    renderApp('/settings/profile');
    await pressButton('Change profile photo');
  });

  it('is replaced by the uploaded photo', async () => {
    await selectPhoto();

    await pressButton('Save');

    await screen.findByText('Saved');
    expect(getSavedAvatarIds()).toEqual([media.id]);
  });

  it('stays selected after a failed upload', async () => {
    device.files.uploadFile.mockRejectedValueOnce(new Error('Connection reset'));
    await selectPhoto();
    await pressButton('Save');
    await screen.findByText(/Can’t connect/);

    await pressButton('Save');

    await screen.findByText('Saved');
    expect(getSavedAvatarIds()).toEqual([media.id]);
  });

  it('is removed', async () => {
    await pressButton('Remove photo');

    await pressButton('Save');

    await screen.findByText('Saved');
    expect(getSavedAvatarIds()).toEqual([null]);
  });
});

it('explains that another account has the new phone number', async () => {
  server.handleRequest('verifyIdentifierCode', failWith(409, 'identifier_taken'));
  renderApp('/profile');
  await pressButton('Phone number: 081 234 5678');
  await typeText('Phone number', '0899999999');
  await pressButton('Send code');

  await typeText('Verification code', '123456');

  expect(await screen.findByText('Another account already uses this number or address.')).toBeOnTheScreen();
});

describe('export', () => {
  const buildRefusal = (status, body) => ({
    status,
    fileUri: 'file:///refusal',
    errorBody: JSON.stringify(body),
  });

  it('shares the archive after refreshing a rejected token', async () => {
    server.handleRequest('refreshSession', () => ({ accessToken: 'new-token' }));
    device.downloads.downloadArchive
      .mockResolvedValueOnce(buildRefusal(401, { code: 'unauthorized' }))
      .mockResolvedValueOnce({ status: 200, fileUri: 'file:///archive.zip' });
    renderApp('/profile');

    await pressButton('Download my data');

    await waitFor(() => expect(device.downloads.shareArchive.mock.calls).toEqual([['file:///archive.zip']]));
    expect(device.downloads.downloadArchive.mock.lastCall[0].headers).toEqual({
      Authorization: 'Bearer new-token',
    });
  });

  it('shows a refusal instead of sharing it', async () => {
    device.downloads.downloadArchive.mockResolvedValue(
      buildRefusal(429, { code: 'rate_limited', retryAfterSec: 7200 }),
    );
    renderApp('/profile');

    await pressButton('Download my data');

    expect(await screen.findByText(/Try again in 2 h/)).toBeOnTheScreen();
    expect(device.downloads.shareArchive).not.toHaveBeenCalled();
  });
});

it('asks before a sign-out deletes an unsent message, then clears the phone', async () => {
  const outboxStorage = createOutboxStorage(MY_USER_ID);
  await outboxStorage.saveEntries([
    {
      kind: 'text',
      matchId: randomUUID(),
      body: 'Hello',
      clientId: randomUUID(),
      queuedAt: 0,
      rejectionCode: 'chat_read_only',
    },
  ]);
  renderApp('/profile');
  await waitFor(() => expect(server.getRequests('getBlockedUserPage')).toHaveLength(1));
  await pressButton('Sign out');
  await screen.findByText('1 message has not been sent. Signing out deletes it.');

  await pressButton('Sign out anyway');

  await screen.findByText('Send code');
  expect(await outboxStorage.loadEntries()).toEqual([]);
  expect(device.notifications.clearNotifications).toHaveBeenCalledTimes(1);
  expect(device.downloads.deleteArchives).toHaveBeenCalledTimes(1);
});

it('clears the phone when the server ends the session', async () => {
  const readCache = () => device.cacheStorage.getItem('query-cache');
  renderApp('/profile');
  await waitFor(async () => expect(await readCache()).toContain('Lanna Farm'));
  setChatDraft(randomUUID(), 'Hello');
  server.handleRequest('updateSettings', failWith(401, 'unauthorized'));
  server.handleRequest('refreshSession', failWith(401, 'refresh_token_invalid'));

  fireEvent.press(await findToggle('Messages', true));

  await screen.findByText('Send code');
  await waitFor(async () => expect(await readCache()).not.toContain('Lanna Farm'));
  expect(useChatDraftStore.getState()).toEqual({});
  expect(device.files.deleteAllStoredFiles).toHaveBeenCalledTimes(1);
});

describe('suspension', () => {
  it('replaces the current screen when a request is refused', async () => {
    renderApp('/profile');
    const toggle = await findToggle('Messages', true);
    serveSuspendedAccount();
    server.handleRequest('updateSettings', failWith(403, 'account_suspended'));

    fireEvent.press(toggle);

    expect(await screen.findByText('Your account is suspended')).toBeOnTheScreen();
    expect(screen.getByText('support@example.com')).toBeOnTheScreen();
  });

  it('leaves the export available', async () => {
    serveSuspendedAccount();
    renderApp('/');

    await pressButton('Download my data');

    await waitFor(() => expect(device.downloads.shareArchive).toHaveBeenCalledTimes(1));
  });

  it('leaves sign-out available', async () => {
    serveSuspendedAccount();
    renderApp('/');

    await pressButton('Sign out');

    expect(await screen.findByText('Send code')).toBeOnTheScreen();
  });

  it('asks before a sign-out deletes an unsent message', async () => {
    const entry = { kind: 'text', matchId: randomUUID(), body: 'Hello', clientId: randomUUID(), queuedAt: 0 };
    await createOutboxStorage(MY_USER_ID).saveEntries([entry]);
    serveSuspendedAccount();
    renderApp('/');

    await pressButton('Sign out');

    expect(await screen.findByText('1 message has not been sent. Signing out deletes it.')).toBeOnTheScreen();
  });

  it('opens Discover on a return to the foreground after it was lifted', async () => {
    serveSuspendedAccount();
    renderApp('/');
    await screen.findByText('Your account is suspended');
    server.handleRequest('getAccount', () => buildAccount());

    setInForeground(false);
    setInForeground(true);

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
  });

  it('leaves account deletion available', async () => {
    serveSuspendedAccount();
    renderApp('/');

    await pressButton('Delete my account and data');
    await pressButton('Delete account');
    await pressButton('Delete permanently');

    await screen.findByText('Send code');
    expect(server.getRequests('deleteAccount')).toHaveLength(1);
  });
});

it.each([
  ['Community rules', 'No fighting, betting or cruelty'],
  ['Privacy notice', 'When you delete your account'],
])('opens the %s while signed out', async (name, expectedHeading) => {
  renderApp('/', { isSignedIn: false });

  fireEvent.press(await screen.findByRole('link', { name }));

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
