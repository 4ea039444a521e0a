import type { ReactNode } from 'react';
import { useChatEvents } from '@/hooks/chat/useChatEvents';
import { useChatSync } from '@/hooks/chat/useChatSync';

/** A component of its own, because it re-renders with each change to the list of matches. */
export function ChatEffects(): ReactNode {
  useChatEvents();
  useChatSync();
  return null;
}
