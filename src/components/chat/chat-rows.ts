import type { MessageEntry } from '@/outbox/outbox-entry';
import type { Match, Message } from '@/types/api';
import { getBangkokDate } from '@/utils/dates';

type ReceiptStatus = 'sent' | 'delivered' | 'read';

export interface MessageRowData {
  match: Match;
  message: Message;
  /** Set for the user's own messages. */
  status: ReceiptStatus | undefined;
  isGroupEnd: boolean;
}

export type ChatRow = { key: string } & (
  | { type: 'day'; date: string }
  | { type: 'message'; data: MessageRowData }
  | { type: 'unsent'; entry: MessageEntry }
);

const MINUTE_MS = 60_000;

function getStatus(
  match: Match,
  { senderId, sequence }: Message,
  userId?: string,
): ReceiptStatus | undefined {
  if (senderId !== userId) return undefined;
  if (sequence <= match.otherReadSequence) return 'read';
  return sequence <= match.otherDeliveredSequence ? 'delivered' : 'sent';
}

const getMinute = (message: Message): number => Math.floor(Date.parse(message.createdAt) / MINUTE_MS);

/**
 * Returns the rows oldest first: the server's messages in its order, then the unsent entries. Consecutive
 * messages with the same minute and status form a group, whose last row shows both.
 */
export function buildChatRows(
  match: Match,
  messages: Message[],
  entries: MessageEntry[],
  userId: string | undefined,
): ChatRow[] {
  const rows: ChatRow[] = [];
  let currentDate = '';

  function appendRow(row: ChatRow, instant: string | number): void {
    const date = getBangkokDate(instant);
    if (date > currentDate) {
      rows.push({ type: 'day', key: date, date });
      currentDate = date;
    }
    rows.push(row);
  }

  messages.forEach((message, index) => {
    const status = getStatus(match, message, userId);
    const next = messages[index + 1];
    const isGroupEnd =
      !next || getStatus(match, next, userId) !== status || getMinute(next) !== getMinute(message);
    // An own message keeps the key of its entry, so the list keeps its scroll anchor when the entry is sent.
    const key = status ? message.clientId : message.id;
    appendRow({ type: 'message', key, data: { match, message, status, isGroupEnd } }, message.createdAt);
  });

  // After a lost acknowledgement, a message is both stored and still in the outbox.
  const keys = new Set(rows.map((row) => row.key));
  for (const entry of entries.filter(({ clientId }) => !keys.has(clientId))) {
    appendRow({ type: 'unsent', key: entry.clientId, entry }, entry.queuedAt);
  }
  return rows;
}
