import type { InfiniteData } from '@tanstack/react-query';
import type { Match, MatchPage, Message } from '@/types/api';

// Events may be duplicated or reordered, so each function here is idempotent and lowers no sequence.

export const MATCH_KINDS = ['new', 'conversation'] as const;
export type MatchKind = (typeof MATCH_KINDS)[number];
export type MatchList = InfiniteData<MatchPage>;
export type Receipts = Partial<Pick<Match, 'otherDeliveredSequence' | 'otherReadSequence'>>;

export function applyReceipts(match: Match, receipts: Receipts): Match {
  return {
    ...match,
    otherDeliveredSequence: Math.max(match.otherDeliveredSequence, receipts.otherDeliveredSequence ?? 0),
    otherReadSequence: Math.max(match.otherReadSequence, receipts.otherReadSequence ?? 0),
  };
}

export function applyMessage(match: Match, message: Message): Match {
  if (message.sequence <= match.lastSequence) return match;
  return {
    ...match,
    lastMessage: message,
    lastSequence: message.sequence,
    lastMessageAt: message.createdAt,
    unreadCount: match.unreadCount + (message.senderId === match.otherUser?.id ? 1 : 0),
  };
}

/** Returns `received`, with the messages and receipts that only `cached` has seen. */
export function mergeMatch(cached: Match, received: Match): Match {
  // An account deletion is final.
  if (!cached.otherUser && received.otherUser) return cached;
  const match = applyReceipts(received, cached);
  const laterMessageCount = cached.lastSequence - received.lastSequence;
  if (laterMessageCount <= 0) return match;
  const { lastMessage, lastSequence, lastMessageAt } = cached;
  const unreadCount = Math.min(cached.unreadCount, received.unreadCount + laterMessageCount);
  return { ...match, lastMessage, lastSequence, lastMessageAt, unreadCount };
}

const getKind = (match: Match): MatchKind =>
  match.lastSequence === 0 && !match.isReadOnly ? 'new' : 'conversation';

const getActivityTime = (match: Match): number => Date.parse(match.lastMessageAt ?? match.createdAt);

/** Moves `match` to its position in the list of `kind`, or removes it if no loaded page has that position. */
export function upsertMatch(list: MatchList, kind: MatchKind, match: Match): MatchList {
  const pageIndex = list.pages.findIndex(({ items, nextCursor }) => {
    const oldestMatch = items.at(-1);
    return !nextCursor || !oldestMatch || getActivityTime(oldestMatch) <= getActivityTime(match);
  });
  const pages = list.pages.map((page, index) => {
    const items = page.items.map((item) => (item.id === match.id ? match : item));
    if (index !== pageIndex || kind !== getKind(match)) {
      return { ...page, items: items.filter((item) => item !== match) };
    }
    if (!items.includes(match)) items.unshift(match);
    return {
      ...page,
      items: items.sort((first, second) => getActivityTime(second) - getActivityTime(first)),
    };
  });
  return { ...list, pages };
}
