import type { AppOptions } from '../config/app-options.js';
import type { Settings } from '../config/settings.js';
import { GorushPushSender } from './gorush-push-sender.js';
import { HttpSmsSender } from './http-sms-sender.js';
import { SmtpMailSender } from './smtp-mail-sender.js';

export function createSenders(
  settings: Settings,
): Pick<AppOptions, 'mailSender' | 'smsSender' | 'pushSender'> {
  const { SMS_GATEWAY_URL: smsUrl, PUSH_GATEWAY_URL: pushUrl } = settings;
  return {
    mailSender: new SmtpMailSender(settings.SMTP_URL, settings.MAIL_FROM),
    smsSender: smsUrl ? new HttpSmsSender({ url: smsUrl, token: settings.SMS_GATEWAY_TOKEN }) : null,
    pushSender: pushUrl
      ? new GorushPushSender({ url: pushUrl, token: settings.PUSH_GATEWAY_TOKEN }, settings.IOS_BUNDLE_ID)
      : null,
  };
}
