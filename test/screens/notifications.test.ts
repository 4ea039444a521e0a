import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { invalidateQueries } from '@/hooks/query/query-client';
import { queryKeys } from '@/hooks/query/query-keys';
import { useNotificationPromptStore } from '@/stores/notification-prompt-store';
import { endSession } from '@/stores/session-store';
import * as toast from '@/utils/toast';
import { device, server, startTestSession } from '../support/environment';
import {
  buildAccount,
  buildAppConfig,
  buildMatch,
  buildMessage,
  buildPage,
  buildProfile,
  MY_USER_ID,
} from '../support/fixtures';
import { pressButton, renderApp, setInForeground, waitForSocket } from '../support/render-app';
import { buildViewing } from '../support/viewings';

const match = buildMatch();
const otherMatch = buildMatch();
const chatPath = `/chat/${match.id}`;

const serveProfile = (overrides) =>
  server.handleRequest('getAccount', () => buildAccount({ profile: buildProfile(overrides) }));

const waitForTokens = (expectedTokens) =>
  waitFor(() =>
    expect(server.getRequests('registerDeviceToken').map(({ body }) => body.token)).toEqual(expectedTokens),
  );

const waitForReminders = (expectedReminders) =>
  waitFor(() => expect(device.notifications.replaceReminders).toHaveBeenLastCalledWith(expectedReminders));

beforeEach(() => {
  useNotificationPromptStore.setState({ wasShown: false });
  server.handleRequest('getMatch', ({ params }) => (params.id === match.id ? match : otherMatch));
});

describe('permission', () => {
  it('is requested outside a chat only from the banner', async () => {
    device.notifications.getPermission.mockResolvedValue('requestable');
    renderApp('/matches');
    await screen.findByText('Notifications are off');
    expect(device.notifications.requestPermission).not.toHaveBeenCalled();

    await pressButton(/Turn on/);

    await waitForTokens(['device-token']);
  });

  it('is requested in the first chat', async () => {
    device.notifications.getPermission.mockResolvedValue('requestable');

    renderApp(chatPath);

    await waitFor(() => expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1));
  });

  it('is read again after the user returns from system settings', async () => {
    device.notifications.getPermission.mockResolvedValue('blocked');
    device.openSystemSettings.mockImplementation(() =>
      device.notifications.getPermission.mockResolvedValue('granted'),
    );
    renderApp('/matches');

    await pressButton(/Open settings/);
    setInForeground(false);
    setInForeground(true);

    await waitForTokens(['device-token']);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('push', () => {
  it('registers a changed token', async () => {
    renderApp('/favorites');
    await waitForTokens(['device-token']);
    const [emitToken] = device.notifications.addTokenListener.mock.lastCall;

    emitToken({ token: 'new-token', platform: 'ios' });

    await waitForTokens(['device-token', 'new-token']);
  });

  it('registers the token again at the next sign-in', async () => {
    renderApp('/favorites');
    await waitForReminders([]);
    act(endSession);
    await screen.findByText('Send code');

    act(startTestSession);

    await waitForTokens(['device-token', 'device-token']);
  });

  it("names the channels in the user's language", async () => {
    serveProfile({ language: 'th' });

    renderApp('/favorites');

    await waitFor(() =>
      expect(device.notifications.configurePresentation).toHaveBeenLastCalledWith({
        matches: 'แมตช์ใหม่',
        messages: 'ข้อความ',
        viewings: 'นัดดูไก่',
        records: 'สุขภาพและการเพาะพันธุ์',
      }),
    );
  });

  it('opens the path of the notification that launched the app', async () => {
    device.notifications.addTapListener.mockImplementationOnce((listener) => {
      void Promise.resolve(chatPath).then(listener);
      return () => {};
    });

    const app = renderApp('/');

    await waitFor(() => expect(app.getPathname()).toBe(chatPath));
  });
});

describe('local reminders', () => {
  const reminder = {
    id: '1',
    remindAt: '2099-01-01T00:00:00.000Z',
    channel: 'viewings',
    title: 'Viewing',
    body: '',
    path: chatPath,
  };
  const disablePush = () =>
    server.handleRequest('getAppConfig', () => buildAppConfig({ isPushEnabled: false }));

  beforeEach(() => server.handleRequest('listReminders', () => buildPage([reminder])));

  it('are cancelled once the token is registered', async () => {
    renderApp('/favorites');

    await waitForReminders([]);
    expect(server.getRequests('listReminders')).toEqual([]);
  });

  it('are scheduled when the phone has no token', async () => {
    device.notifications.getDeviceToken.mockRejectedValue(new Error('No Firebase configuration'));

    renderApp('/favorites');

    await waitForReminders([reminder]);
  });

  it.each([
    [
      'a viewing event',
      () => server.emitEvent('viewing:update', buildViewing(match, { status: 'superseded' })),
    ],
    ['an invalidation', () => invalidateQueries(queryKeys.reminders)],
  ])('are replaced after %s', async (_description, announceChange) => {
    disablePush();
    renderApp('/favorites');
    await waitForSocket();
    await waitForReminders([reminder]);
    server.handleRequest('listReminders', () => buildPage([]));

    announceChange();

    await waitForReminders([]);
  });
});

describe('in-app banner', () => {
  it('opens the chat of its message', async () => {
    const app = renderApp('/favorites');
    await waitForSocket();
    server.emitEvent('message:new', buildMessage(match, 1, { body: 'Hello' }));

    fireEvent.press(await screen.findByText('Hello'));

    await waitFor(() => expect(app.getPathname()).toBe(chatPath));
  });

  it('announces the answer to my proposal', async () => {
    renderApp('/favorites');
    await waitForSocket();

    server.emitEvent('viewing:update', buildViewing(match, { proposerId: MY_USER_ID, status: 'accepted' }));

    expect(await screen.findByText('Song Khwae Farm accepted the viewing')).toBeOnTheScreen();
  });

  it('skips the open chat, my own message and a channel that is off', async () => {
    const showBanner = jest.spyOn(toast, 'showBanner');
    serveProfile({ notifyViewings: false });
    renderApp(chatPath);
    await screen.findByText(match.otherUser.displayName);
    await waitForSocket();

    server.emitEvent('message:new', buildMessage(match, 1));
    server.emitEvent('message:new', buildMessage(otherMatch, 1, { senderId: MY_USER_ID }));
    server.emitEvent(
      'message:new',
      buildMessage(otherMatch, 2, { kind: 'viewing', viewing: buildViewing(otherMatch) }),
    );
    server.emitEvent('message:new', buildMessage(otherMatch, 3));

    await screen.findByText('Message 3');
    expect(showBanner.mock.calls.map(([banner]) => banner.body)).toEqual(['Message 3']);
  });
});
