import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getChickPrefill } from '@/services/chicks-service';
import type { ChickPrefill } from '@/types/api';
import { queryKeys } from '../query/query-keys';

/** The editor's initial values for a chick's profile. Idle without a `chickId`. */
export function useChickPrefill(chickId: string | undefined): UseQueryResult<ChickPrefill> {
  return useQuery({
    queryKey: [...queryKeys.clutches, 'prefill', chickId],
    queryFn: chickId ? () => getChickPrefill(chickId) : skipToken,
    // A form reads its initial values once, so it must not receive a cached result.
    gcTime: 0,
  });
}
