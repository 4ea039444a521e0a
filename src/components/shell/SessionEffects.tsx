import type { ReactNode } from 'react';
import { ChatEffects } from '@/components/chat/ChatEffects';
import { LikesEffects } from '@/components/likes/LikesEffects';
import { MatchModalHost } from '@/components/match-modal/MatchModalHost';
import { useNotifications } from '@/hooks/notifications/useNotifications';
import { useRevertRejectedSwipes } from '@/hooks/swipes/useRevertRejectedSwipes';

/** Runs the subscriptions that last for the whole session, whichever screen is open. */
export function SessionEffects(): ReactNode {
  useNotifications();
  useRevertRejectedSwipes();
  return (
    <>
      <ChatEffects />
      <LikesEffects />
      <MatchModalHost />
    </>
  );
}
