import type { NotificationChannel } from '../senders/senders.js';
import type { User } from '../users/user.entity.js';

const TOGGLE_BY_CHANNEL = {
  matches: 'notifyMatches',
  messages: 'notifyMessages',
  viewings: 'notifyViewings',
  records: 'notifyRecords',
} as const;

export type ChannelToggles = Pick<User, (typeof TOGGLE_BY_CHANNEL)[NotificationChannel]>;

export function isChannelEnabled(user: ChannelToggles, channel: NotificationChannel): boolean {
  return user[TOGGLE_BY_CHANNEL[channel]];
}
