import { useMutation, type UseMutationResult, useMutationState } from '@tanstack/react-query';
import { updateSettings } from '@/services/account-service';
import type { Profile, UpdateSettingsRequest } from '@/types/api';
import { invalidateQueries, queryClient } from '../query/query-client';
import { queryKeys } from '../query/query-keys';
import { cacheProfile, useAccount } from './useAccount';

const MUTATION_KEY = ['updateSettings'];

/** The profile with its pending changes applied, so a change shows at once and disappears if it fails. */
export function useOptimisticProfile(): Profile | undefined {
  const profile = useAccount().data?.profile;
  const pendingChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  return profile ? Object.assign({}, profile, ...pendingChanges) : undefined;
}

export function useUpdateSettings(): UseMutationResult<Profile, Error, UpdateSettingsRequest> {
  return useMutation({
    mutationKey: MUTATION_KEY,
    // Requests in one scope run in order, so the last of several quick taps wins.
    scope: { id: 'settings' },
    mutationFn: updateSettings,
    onSuccess: async (profile) => {
      // A running refetch may have read the account before the change.
      await queryClient.cancelQueries({ queryKey: queryKeys.account });
      cacheProfile(profile);
      invalidateQueries(queryKeys.reminders);
    },
  });
}
