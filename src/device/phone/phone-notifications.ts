import { isRunningInExpoGo } from 'expo';
import type * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { RegisterDeviceTokenRequest, Reminder } from '@/types/api';
import type { NotificationAdapter, NotificationPermission } from '../notifications';

type Library = typeof ExpoNotifications;

function toPermission(response?: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (!response) return 'unsupported';
  // On Android, `status` also reflects the app's switch in system settings, and is `denied` before any request.
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain && !response.granted ? 'requestable' : 'blocked';
}

function toDeviceToken({ type, data }: ExpoNotifications.DevicePushToken): RegisterDeviceTokenRequest {
  return { token: data, platform: type === 'ios' ? 'ios' : 'android' };
}

/** The socket announces the events of a chat in the app, so their pushes would be duplicates. */
async function getForegroundBehavior({
  request,
}: ExpoNotifications.Notification): Promise<ExpoNotifications.NotificationBehavior> {
  const { path, kind } = request.content.data ?? {};
  const isShown = kind === 'reminder' || !String(path).startsWith('/chat/');
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  };
}

function subscribeToTaps(
  library: Library,
  listener: (path: string) => void,
): ExpoNotifications.EventSubscription {
  function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    // Otherwise the next subscriber would open the same notification again.
    library.clearLastNotificationResponse();
    listener(path);
  }
  handleResponse(library.getLastNotificationResponse());
  return library.addNotificationResponseReceivedListener(handleResponse);
}

async function scheduleReminders(library: Library, reminders: Reminder[]): Promise<void> {
  await library.cancelAllScheduledNotificationsAsync();
  for (const { id, remindAt, channel, title, body, path } of reminders) {
    const date = new Date(remindAt);
    // iOS rejects a trigger in the past.
    if (date <= new Date()) continue;
    await library.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path, kind: 'reminder' } },
      trigger: { type: library.SchedulableTriggerInputTypes.DATE, date, channelId: channel },
    });
  }
}

/** `importLibrary` is never called in Expo Go on Android, where importing expo-notifications throws. */
export function createPhoneNotifications(importLibrary: () => Promise<Library>): NotificationAdapter {
  let lastReplacement: Promise<unknown> = Promise.resolve();

  async function callLibrary<Result>(
    call: (library: Library) => Result | Promise<Result>,
  ): Promise<Result | undefined> {
    if (Platform.OS === 'android' && isRunningInExpoGo()) return undefined;
    return call(await importLibrary());
  }

  function addListener(subscribe: (library: Library) => ExpoNotifications.EventSubscription): () => void {
    const pendingSubscription = callLibrary(subscribe);
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  }

  /** Replacements run one at a time, so that an earlier one schedules nothing after a later one has cancelled. */
  function replaceReminders(reminders: Reminder[]): Promise<void> {
    const replacement = lastReplacement.then(() =>
      callLibrary((library) => scheduleReminders(library, reminders)),
    );
    lastReplacement = Promise.allSettled([replacement]);
    return replacement;
  }

  return {
    getPermission: () => callLibrary((library) => library.getPermissionsAsync()).then(toPermission),
    requestPermission: () => callLibrary((library) => library.requestPermissionsAsync()).then(toPermission),

    configurePresentation: (channelNames) =>
      callLibrary(async (library) => {
        library.setNotificationHandler({ handleNotification: getForegroundBehavior });
        if (Platform.OS !== 'android') return;
        for (const [channelId, name] of Object.entries(channelNames)) {
          await library.setNotificationChannelAsync(channelId, {
            name,
            importance: library.AndroidImportance.HIGH,
          });
        }
      }),

    async getDeviceToken() {
      const pushToken = await callLibrary((library) => library.getDevicePushTokenAsync());
      if (!pushToken) throw new Error('Expo Go on Android has no device token');
      return toDeviceToken(pushToken);
    },

    addTokenListener: (listener) =>
      addListener((library) =>
        library.addPushTokenListener((pushToken) => listener(toDeviceToken(pushToken))),
      ),
    addTapListener: (listener) => addListener((library) => subscribeToTaps(library, listener)),
    replaceReminders,

    clearNotifications: () =>
      callLibrary(async (library) => {
        library.clearLastNotificationResponse();
        await replaceReminders([]);
        await library.dismissAllNotificationsAsync();
      }),
  };
}
