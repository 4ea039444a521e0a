import type { MessageDto } from '../messages/messages.schemas.js';
import type { Language } from '../users/user.entity.js';
import { formatDateTime } from './date-formats.js';
import type { PushContent } from './push.service.js';

const TEXTS = {
  th: {
    matchTitle: 'คุณมีแมตช์ใหม่',
    matchBody: (name: string) => `คุณกับ ${name} ถูกใจไก่ของกันและกัน`,
    imageBody: 'ส่งรูปถึงคุณ',
    proposalTitle: (name: string) => `${name} ขอนัดดูไก่`,
    changeTitle: (name: string) => `${name} ขอเปลี่ยนนัดดูไก่`,
  },
  en: {
    matchTitle: 'New match',
    matchBody: (name: string) => `You and ${name} like each other's chickens`,
    imageBody: 'Sent you a photo',
    proposalTitle: (name: string) => `${name} proposed a viewing`,
    changeTitle: (name: string) => `${name} proposed a change to the viewing`,
  },
};

export function getChatPath(matchId: string): string {
  return `/chat/${matchId}`;
}

export function describeViewing(
  viewing: { startsAt: Date | string; placeName: string },
  language: Language,
): string {
  return `${formatDateTime(new Date(viewing.startsAt), language)} · ${viewing.placeName}`;
}

export function buildMatchPush(matchId: string, otherUserName: string, language: Language): PushContent {
  const texts = TEXTS[language];
  return { title: texts.matchTitle, body: texts.matchBody(otherUserName), path: getChatPath(matchId) };
}

export function buildMessagePush(
  { matchId, body, viewing }: MessageDto,
  senderName: string,
  language: Language,
): PushContent {
  const texts = TEXTS[language];
  const path = getChatPath(matchId);
  if (!viewing) return { title: senderName, body: body ?? texts.imageBody, path };

  const title = viewing.supersedesId ? texts.changeTitle(senderName) : texts.proposalTitle(senderName);
  return { title, body: describeViewing(viewing, language), path };
}
