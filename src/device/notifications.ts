import type { NotificationChannel, RegisterDeviceTokenRequest, Reminder } from '@/types/api';

/** While `requestable`, the system shows its dialog on request. Only system settings can change `blocked`. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked' | 'unsupported';

/** Each `add…Listener` returns the function that removes the listener. */
export interface NotificationAdapter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Creates or renames the Android channels, and sets which notifications show in the foreground. */
  configurePresentation(channelNames: Record<NotificationChannel, string>): Promise<void>;
  /** Rejects if the phone or the build cannot receive pushes. */
  getDeviceToken(): Promise<RegisterDeviceTokenRequest>;
  addTokenListener(listener: (deviceToken: RegisterDeviceTokenRequest) => void): () => void;
  /** Reports the route of each tapped notification, including the one that launched the app. */
  addTapListener(listener: (path: string) => void): () => void;
  /** Makes `reminders` the only scheduled local notifications. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Removes the scheduled and the delivered notifications. */
  clearNotifications(): Promise<void>;
}
