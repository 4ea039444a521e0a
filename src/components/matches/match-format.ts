import type { TFunction } from 'i18next';
import type { Match } from '@/types/api';
import { addDays, formatDate, formatTime, getBangkokDate, getBangkokTime } from '@/utils/dates';

export function getOtherUserName(t: TFunction, match: Match): string {
  return match.otherUser?.displayName ?? t('matches.deletedUser');
}

export function formatLastMessage(t: TFunction, { lastMessage, otherUser }: Match): string {
  if (!lastMessage) return t('matches.noMessagesTitle');
  const { kind, body, senderId } = lastMessage;
  const preview = kind === 'text' ? (body ?? '').replace(/\s+/g, ' ') : t(`matches.previews.${kind}`);
  return senderId === otherUser?.id ? preview : t('matches.ownPreview', { preview });
}

/** Returns "Today", "Yesterday", or `date` in the dayjs `pattern`, with its year if that is not the current one. */
export function formatRelativeDate(t: TFunction, date: string, today: string, pattern: string): string {
  if (date === today) return t('chat.today');
  if (date === addDays(today, -1)) return t('chat.yesterday');
  const isCurrentYear = formatDate(date, 'YYYY') === formatDate(today, 'YYYY');
  return formatDate(date, isCurrentYear ? pattern : `${pattern} YYYY`);
}

export function formatLastActivity(t: TFunction, match: Match, today: string): string {
  const instant = match.lastMessageAt ?? match.createdAt;
  const date = getBangkokDate(instant);
  return date === today ? formatTime(getBangkokTime(instant)) : formatRelativeDate(t, date, today, 'D MMM');
}
