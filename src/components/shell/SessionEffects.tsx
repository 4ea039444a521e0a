import type { ReactNode } from 'react';
import { ChatEffects } from '@/components/chat/ChatEffects';
import { MatchModalHost } from '@/components/match-modal/MatchModalHost';

/** Runs the subscriptions that last for the whole session, whichever screen is open. */
export function SessionEffects(): ReactNode {
  return (
    <>
      <ChatEffects />
      <MatchModalHost />
    </>
  );
}
