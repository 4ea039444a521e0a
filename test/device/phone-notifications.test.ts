import { isRunningInExpoGo } from 'expo';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';
import { createPhoneNotifications } from '@/device/phone/phone-notifications';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));

const REMINDER = {
  id: 'viewing:1:24',
  remindAt: '2099-01-01T03:00:00.000Z',
  channel: 'viewings',
  title: 'Viewing in 24 hours',
  body: 'Wang Thong',
  path: '/chat/1',
};

const buildNotification = (data) => ({ request: { content: { data } } });

let library;
let importLibrary;
let notifications;

beforeEach(() => {
  isRunningInExpoGo.mockReturnValue(false);
  library = {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    addNotificationResponseReceivedListener: jest.fn(),
    addPushTokenListener: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getDevicePushTokenAsync: async () => ({ type: Platform.OS, data: 'native-token' }),
    getLastNotificationResponse: () => null,
    getPermissionsAsync: async () => ({ status: 'granted' }),
    scheduleNotificationAsync: jest.fn(() => flushPromises()),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
  importLibrary = jest.fn(async () => library);
  notifications = createPhoneNotifications(importLibrary);
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
])('maps the permission response %j to %s', async (response, expectedPermission) => {
  library.requestPermissionsAsync = async () => response;

  expect(await notifications.requestPermission()).toBe(expectedPermission);
});

it('imports the library in Expo Go only on iOS', async () => {
  isRunningInExpoGo.mockReturnValue(true);

  expect(await notifications.getPermission()).toBe(
    Platform.select({ ios: 'granted', android: 'unsupported' }),
  );
  expect(importLibrary).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});

it('creates named channels only on Android', async () => {
  await notifications.configurePresentation({ messages: 'ข้อความ' });

  expect(library.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ ios: [], android: [['messages', { name: 'ข้อความ', importance: 6 }]] }),
  );
});

it.each([
  [{ path: '/chat/1' }, false],
  [{ path: '/chat/1', kind: 'reminder' }, true],
  [{ path: '/clutches/1' }, true],
])('in the foreground, gives %j a system banner: %s', async (data, shouldShowBanner) => {
  await notifications.configurePresentation({});
  const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;

  expect(await handleNotification(buildNotification(data))).toMatchObject({ shouldShowBanner });
});

it('returns the native token with its platform', async () => {
  expect(await notifications.getDeviceToken()).toEqual({ token: 'native-token', platform: Platform.OS });
});

it('reports the notification that launched the app, then later taps', async () => {
  library.getLastNotificationResponse = () => ({ notification: buildNotification({ path: '/chat/1' }) });
  const listener = jest.fn();
  notifications.addTapListener(listener);
  await flushPromises();
  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ notification: buildNotification({ path: '/chat/2' }) });

  expect(listener.mock.calls).toEqual([['/chat/1'], ['/chat/2']]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});

it('removes a listener that was removed while the library loaded', async () => {
  const remove = jest.fn();
  library.addPushTokenListener.mockReturnValue({ remove });

  notifications.addTokenListener(jest.fn())();
  await flushPromises();

  expect(remove).toHaveBeenCalledTimes(1);
});

it('schedules only future reminders', async () => {
  await notifications.replaceReminders([{ ...REMINDER, remindAt: '2020-01-01T00:00:00.000Z' }, REMINDER]);

  expect(library.scheduleNotificationAsync.mock.calls.flat()).toEqual([
    {
      identifier: 'viewing:1:24',
      content: {
        title: 'Viewing in 24 hours',
        body: 'Wang Thong',
        sound: true,
        data: { path: '/chat/1', kind: 'reminder' },
      },
      trigger: { type: 'date', date: new Date(REMINDER.remindAt), channelId: 'viewings' },
    },
  ]);
});

it('leaves nothing scheduled when it is cleared during a replacement', async () => {
  const scheduledIds = new Set();
  library.cancelAllScheduledNotificationsAsync = async () => scheduledIds.clear();
  library.scheduleNotificationAsync = ({ identifier }) =>
    flushPromises().then(() => scheduledIds.add(identifier));

  await Promise.all([notifications.replaceReminders([REMINDER]), notifications.clearNotifications()]);

  expect([...scheduledIds]).toEqual([]);
});
