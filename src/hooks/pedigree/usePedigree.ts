import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getChickenPedigree,
  getOffspring,
  getParentCandidates,
  setChickenParents,
} from '@/services/pedigrees-service';
import type { ChickenPage, ParentCandidatePage, ParentSex, Pedigree, SetParentsRequest } from '@/types/api';
import { mapPagedItems } from '../query/paged-cache';
import { invalidateQueries } from '../query/query-client';
import { queryKeys } from '../query/query-keys';
import { type PagedQuery, usePagedQuery } from '../query/usePagedQuery';

export function usePedigree(chickenId: string): UseQueryResult<Pedigree> {
  return useQuery({
    queryKey: [...queryKeys.pedigrees, 'chicken', chickenId],
    queryFn: () => getChickenPedigree(chickenId),
  });
}

export function useOffspring(chickenId: string): PagedQuery<ChickenPage> {
  return usePagedQuery({
    queryKey: [...queryKeys.pedigrees, 'offspring', chickenId],
    getPage: (cursor) => getOffspring(chickenId, cursor),
  });
}

/** Leaves out `childId`, which cannot be its own parent. */
export function useParentCandidates(
  sex: ParentSex,
  query: string,
  childId?: string,
): PagedQuery<ParentCandidatePage> {
  return usePagedQuery({
    queryKey: [...queryKeys.pedigrees, 'candidates', sex, query],
    getPage: (cursor) => getParentCandidates({ sex, query, cursor }),
    select: (data) => mapPagedItems(data, (candidates) => candidates.filter(({ id }) => id !== childId)),
    placeholderData: keepPreviousData,
    // A new match or a matched user's new chicken adds candidates without invalidating this query.
    staleTime: 0,
  });
}

export function useSetParents(chickenId: string): UseMutationResult<Pedigree, Error, SetParentsRequest> {
  return useMutation({
    mutationFn: (request) => setChickenParents(chickenId, request),
    meta: { isErrorShownByCaller: true },
    onSuccess: () => invalidateQueries(queryKeys.pedigrees),
  });
}
