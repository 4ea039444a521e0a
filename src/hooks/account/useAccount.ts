import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getAccount } from '@/services/account-service';
import { useSessionStore } from '@/stores/session-store';
import type { Account, Profile } from '@/types/api';
import { queryClient } from '../query/query-client';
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
