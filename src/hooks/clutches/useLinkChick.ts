import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { linkChick } from '@/services/chicks-service';
import type { ClutchDetail } from '@/types/api';
import { invalidateQueries } from '../query/query-client';
import { queryKeys } from '../query/query-keys';

/** Makes a chicken the profile of a chick, which gives it the parents of the chick's clutch. */
export function useLinkChick(): UseMutationResult<
  ClutchDetail,
  Error,
  { chickId: string; chickenId: string }
> {
  return useMutation({
    mutationFn: ({ chickId, chickenId }) => linkChick(chickId, chickenId),
    onSuccess: () => invalidateQueries(queryKeys.clutches, queryKeys.pedigrees),
  });
}
