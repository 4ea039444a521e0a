import type { Message, Viewing } from '@/types/api';

const OFFLINE_MESSAGE_COUNT = 50;

/** The loaded part of a chat. The functions here keep each unchanged message, so its row does not re-render. */
export interface ChatHistory {
  /** In ascending order of `sequence`. */
  messages: Message[];
  /** No message is missing up to this sequence. A loaded message above it follows a gap. */
  syncedSequence: number;
  hasOlderMessages: boolean;
}

export const EMPTY_HISTORY: ChatHistory = { messages: [], syncedSequence: 0, hasOlderMessages: false };

export function isNewerViewing(viewing: Viewing | null, other: Viewing | null): boolean {
  return viewing !== null && viewing.id === other?.id && viewing.updatedAt > other.updatedAt;
}

/** Accepts messages in any order, and more than once. */
export function addMessages(history: ChatHistory, receivedMessages: Message[]): ChatHistory {
  const messagesBySequence = new Map(history.messages.map((message) => [message.sequence, message]));
  for (const message of receivedMessages) {
    const loadedMessage = messagesBySequence.get(message.sequence);
    if (!loadedMessage || isNewerViewing(message.viewing, loadedMessage.viewing)) {
      messagesBySequence.set(message.sequence, message);
    }
  }
  let { syncedSequence } = history;
  while (messagesBySequence.has(syncedSequence + 1)) syncedSequence += 1;
  const messages = [...messagesBySequence.values()].sort((first, second) => first.sequence - second.sequence);
  return { ...history, messages, syncedSequence };
}

export function applyViewing(history: ChatHistory, viewing: Viewing): ChatHistory {
  const message = history.messages.find((candidate) => isNewerViewing(viewing, candidate.viewing));
  return message ? addMessages(history, [{ ...message, viewing }]) : history;
}

export function filterBySender(history: ChatHistory, senderId: string | undefined): ChatHistory {
  const messages = history.messages.filter((message) => message.senderId === senderId);
  return messages.length === history.messages.length ? history : { ...history, messages };
}

/** Keeps the messages that stay available offline. */
export function trimHistory(history: ChatHistory): ChatHistory {
  if (history.messages.length <= OFFLINE_MESSAGE_COUNT) return history;
  return { ...history, messages: history.messages.slice(-OFFLINE_MESSAGE_COUNT), hasOlderMessages: true };
}

/** Returns the oldest message whose viewing can still change its status. */
export function findOpenViewingMessage({ messages }: ChatHistory): Message | undefined {
  return messages.find(({ viewing }) => viewing?.status === 'proposed' || viewing?.status === 'accepted');
}
