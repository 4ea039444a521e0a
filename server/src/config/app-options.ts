import type { Logger } from 'pino';
import type { RateLimits } from '../rate-limits/rate-limits.js';
import type { MailSender, PushSender, SmsSender } from '../senders/senders.js';
import type { Settings } from './settings.js';

/** What an entry point hands to `AppModule.register`. */
export interface AppOptions {
  settings: Settings;
  logger: Logger;
  mailSender: MailSender;
  /** `null` disables sign-in by phone number. */
  smsSender: SmsSender | null;
  /** `null` disables push notifications. */
  pushSender: PushSender | null;
  generateCode: (identifier: string) => string;
  rateLimits: RateLimits;
}

/** Injection token of the `AppOptions`. */
export const APP_OPTIONS = Symbol('APP_OPTIONS');
