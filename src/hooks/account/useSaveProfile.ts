import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { saveProfile } from '@/services/account-service';
import { uploadMedia } from '@/services/media-service';
import { setUploadProgress } from '@/stores/upload-progress-store';
import type { Profile, SaveProfileRequest } from '@/types/api';
import { invalidateQueries } from '../query/query-client';
import { queryKeys } from '../query/query-keys';
import { cacheProfile } from './useAccount';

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
      invalidateQueries(queryKeys.myChickens, queryKeys.chicken, queryKeys.search, queryKeys.users);
    },
  });
}
