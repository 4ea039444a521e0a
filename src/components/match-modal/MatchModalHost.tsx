import type { ReactNode } from 'react';
import { useMatchAnnouncements } from '@/hooks/swipes/useMatchAnnouncements';
import { MatchModal } from './MatchModal';

export function MatchModalHost(): ReactNode {
  const { match, dismissMatch } = useMatchAnnouncements();
  return match && <MatchModal key={match.id} match={match} onHidden={dismissMatch} />;
}
