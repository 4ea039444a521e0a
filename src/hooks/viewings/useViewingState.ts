import type { Viewing } from '@/types/api';
import { useUserId } from '../account/useAccount';
import { useHasPassed } from '../useHasPassed';

export type ViewingState =
  Exclude<Viewing['status'], 'proposed'> | 'awaitingMe' | 'awaitingOtherUser' | 'expired' | 'past';

/** The stored status, refined by the current time and by who proposed the viewing. */
export function useViewingState({ status, startsAt, proposerId }: Viewing): ViewingState {
  const userId = useUserId();
  const hasStarted = useHasPassed(startsAt);
  if (status === 'accepted' && hasStarted) return 'past';
  if (status !== 'proposed') return status;
  if (hasStarted) return 'expired';
  return proposerId === userId ? 'awaitingOtherUser' : 'awaitingMe';
}
