import { describeViewing, getChatPath } from '../notifications/push-texts.js';
import type { PushContent } from '../notifications/push.service.js';
import type { Language } from '../users/user.entity.js';
import type { ViewingAnswer } from './viewing-rules.js';
import type { Viewing } from './viewing.entity.js';

const TITLES = {
  th: {
    accepted: (name: string) => `${name} รับนัดดูไก่แล้ว`,
    declined: (name: string) => `${name} ปฏิเสธนัดดูไก่`,
    cancelled: (name: string) => `${name} ยกเลิกนัดดูไก่`,
    reminder: (hours: number) => `อีก ${hours} ชั่วโมงจะถึงเวลานัดดูไก่`,
  },
  en: {
    accepted: (name: string) => `${name} accepted the viewing`,
    declined: (name: string) => `${name} declined the viewing`,
    cancelled: (name: string) => `${name} cancelled the viewing`,
    reminder: (hours: number) => `Viewing in ${hours} ${hours === 1 ? 'hour' : 'hours'}`,
  },
};

type ViewingSummary = Pick<Viewing, 'matchId' | 'startsAt' | 'placeName'>;

export interface ViewingReminder extends ViewingSummary {
  leadHours: number;
  otherUserName: string;
}

export function buildAnswerPush(
  viewing: ViewingSummary,
  answer: ViewingAnswer,
  otherUserName: string,
  language: Language,
): PushContent {
  return {
    title: TITLES[language][answer](otherUserName),
    body: describeViewing(viewing, language),
    path: getChatPath(viewing.matchId),
  };
}

export function buildReminderPush(reminder: ViewingReminder, language: Language): PushContent {
  return {
    title: TITLES[language].reminder(reminder.leadHours),
    body: `${reminder.otherUserName} · ${describeViewing(reminder, language)}`,
    path: getChatPath(reminder.matchId),
  };
}
