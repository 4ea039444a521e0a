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

export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushPayload {
  title: string;
  body: string;
  /** The id of the Android notification channel. Each has a toggle in the user's settings. */
  channel: 'matches' | 'messages' | 'viewings' | 'records';
  /** The app route that a tap opens, for example `/chat/<matchId>`. */
  path: string;
}

export interface PushSender {
  send(token: PushToken, payload: PushPayload): Promise<void>;
}
