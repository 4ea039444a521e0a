import { MutationCache, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { ApiError, hasErrorCode } from '@/services/api-error';
import { showErrorToast } from '@/utils/toast';
import { queryKeys } from './query-keys';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persistedPageCount` limits a persisted paged query to its first pages. */
    queryMeta: { isPersisted?: boolean; persistedPageCount?: number };
    /** A failed mutation shows a toast unless its caller shows the error. */
    mutationMeta: { isErrorShownByCaller?: boolean };
  }
}

const STALE_TIME_MS = 30_000;

/** Reloading the account replaces the current screen with the suspended screen. */
function detectSuspension(error: Error): void {
  if (hasErrorCode(error, 'account_suspended')) invalidateQueries(queryKeys.account);
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: detectSuspension }),
  mutationCache: new MutationCache({
    onError: (error, _variables, _context, mutation) => {
      detectSuspension(error);
      if (!mutation.meta?.isErrorShownByCaller) showErrorToast(error);
    },
  }),
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) => failureCount < 1 && error instanceof ApiError && error.isRetryable,
    },
    // Offline, a mutation fails at once. Writes that must wait for the network go through the outbox.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export function invalidateQueries(...keys: QueryKey[]): void {
  for (const queryKey of keys) void queryClient.invalidateQueries({ queryKey });
}
