import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getAccount, saveProfile } from '@/services/account-service';
import { uploadMedia } from '@/services/media-service';
import { useSessionStore } from '@/stores/session-store';
import { setUploadProgress } from '@/stores/upload-progress-store';
import type { Account, Profile, SaveProfileRequest } from '@/types/api';
import { invalidateQueries, queryClient } from '../query/query-client';
import { queryKeys } from '../query/query-keys';
import { PERSIST_ALL } from '../query/query-persistence';

/** The signed-in user's id; `undefined` when signed out. */
export function useUserId(): string | undefined {
  return useSessionStore((state) => state.session?.userId);
}

export function useAccount(): UseQueryResult<Account> {
  const isSignedIn = useUserId() !== undefined;
  return useQuery({
    queryKey: queryKeys.account,
    queryFn: getAccount,
    enabled: isSignedIn,
    // No event reports a suspension or its end.
    refetchOnWindowFocus: 'always',
    ...PERSIST_ALL,
  });
}

export function cacheProfile(profile: Profile): void {
  queryClient.setQueryData<Account>(queryKeys.account, (account) => account && { ...account, profile });
}

async function uploadAvatar(fileUri: string): Promise<string> {
  const onProgress = (fraction: number): void => setUploadProgress(fileUri, fraction);
  onProgress(0);
  return (await uploadMedia(fileUri, { kind: 'photo', purpose: 'avatar' }, { onProgress })).id;
}

type ProfileChanges = Omit<SaveProfileRequest, 'avatarMediaId'> & { avatarFileUri?: string | null };

/** Uploads `avatarFileUri` first. `null` removes the saved avatar, and `undefined` keeps it. */
export function useSaveProfile(): UseMutationResult<Profile, Error, ProfileChanges> {
  return useMutation({
    mutationFn: async ({ avatarFileUri, ...fields }) =>
      saveProfile({ ...fields, avatarMediaId: avatarFileUri && (await uploadAvatar(avatarFileUri)) }),
    meta: { isErrorShownByCaller: true },
    onSuccess: (profile) => {
      cacheProfile(profile);
      invalidateQueries(queryKeys.myChickens, queryKeys.chicken, queryKeys.users);
    },
  });
}
