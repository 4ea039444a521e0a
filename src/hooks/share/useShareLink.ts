import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { enableShareLink, getShareLink, revokeShareLink } from '@/services/share-links-service';
import type { ShareLink } from '@/types/api';
import { queryClient } from '../query/query-client';
import { queryKeys } from '../query/query-keys';

function cacheShareLink(chickenId: string, shareLink: ShareLink): void {
  queryClient.setQueryData([...queryKeys.shareLinks, chickenId], shareLink);
}

export function useShareLink(chickenId: string): UseQueryResult<ShareLink> {
  return useQuery({ queryKey: [...queryKeys.shareLinks, chickenId], queryFn: () => getShareLink(chickenId) });
}

export function useEnableShareLink(): UseMutationResult<ShareLink, Error, string> {
  return useMutation({
    mutationFn: enableShareLink,
    onSuccess: (shareLink, chickenId) => cacheShareLink(chickenId, shareLink),
  });
}

export function useRevokeShareLink(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: revokeShareLink,
    onSuccess: (_result, chickenId) => cacheShareLink(chickenId, { url: null }),
  });
}
