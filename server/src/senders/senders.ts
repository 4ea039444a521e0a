/** Shorter than the app's 15 s request timeout, so that the app receives the delivery error. */
export const SEND_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  send(mail: Mail): Promise<void>;
}

export interface SmsSender {
  /** `to` is a phone number in E.164 format. */
  send(to: string, text: string): Promise<void>;
}

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

export const NOTIFICATION_CHANNELS = ['matches', 'messages', 'viewings', 'records'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

export interface PushToken {
  token: string;
  platform: PushPlatform;
}

export interface PushPayload {
  title: string;
  body: string;
  /** The id of the Android notification channel. Each has a toggle in the user's settings. */
  channel: NotificationChannel;
  /** The app route that a tap opens, for example `/chat/<matchId>`. */
  path: string;
  /** The app hides a chat's push in the foreground, where a socket event announces it, unless it is a reminder. */
  kind?: 'reminder';
}

export interface PushSender {
  send(token: PushToken, payload: PushPayload): Promise<void>;
}
