import type { NotificationAdapter, NotificationPermission } from '@/device/notifications';

// These localStorage keys stand for the phone's state. Set them in the console or from Playwright:
//   notification-permission  the current permission (default: granted)
//   notification-answer      the permission after a request (default: granted)
//   device-token             the push token (default: none, so the app schedules local reminders)
// The scheduled reminders are written to scheduled-reminders.

const readPermission = (key: string): NotificationPermission =>
  (localStorage.getItem(key) ?? 'granted') as NotificationPermission;

export const browserNotifications: NotificationAdapter = {
  getPermission: async () => readPermission('notification-permission'),
  async requestPermission() {
    const permission = readPermission('notification-answer');
    localStorage.setItem('notification-permission', permission);
    return permission;
  },
  configurePresentation: async () => {},
  async getDeviceToken() {
    const token = localStorage.getItem('device-token');
    if (!token) throw new Error('localStorage has no device-token');
    return { token, platform: 'android' };
  },
  addTokenListener: () => () => {},
  addTapListener: () => () => {},
  replaceReminders: async (reminders) =>
    localStorage.setItem('scheduled-reminders', JSON.stringify(reminders)),
  clearNotifications: async () => localStorage.removeItem('scheduled-reminders'),
};
