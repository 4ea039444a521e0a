import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { revokeSession } from '@/services/auth-service';
import { endSession } from '@/stores/session-store';

/** Needs the network: a session that the server still holds would keep sending pushes to this phone. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: revokeSession, onSuccess: endSession });
}
