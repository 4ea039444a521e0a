import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  createAncestor,
  deleteAncestor,
  getAncestorPedigree,
  getAncestors,
  setAncestorParents,
  updateAncestor,
} from '@/services/ancestors-service';
import type {
  Ancestor,
  AncestorPage,
  CreateAncestorRequest,
  Pedigree,
  SetParentsRequest,
  UpdateAncestorRequest,
} from '@/types/api';
import { invalidateQueries } from '../query/query-client';
import { queryKeys } from '../query/query-keys';
import { type PagedQuery, usePagedQuery } from '../query/usePagedQuery';

const MUTATION_OPTIONS = {
  meta: { isErrorShownByCaller: true },
  // An update is two requests, and the first can succeed when the second fails.
  onSettled: (): void => invalidateQueries(queryKeys.pedigrees, queryKeys.clutches, queryKeys.reminders),
};

export function useAncestors(query: string): PagedQuery<AncestorPage> {
  return usePagedQuery({
    queryKey: [...queryKeys.pedigrees, 'ancestors', query],
    getPage: (cursor) => getAncestors({ query, cursor }),
    placeholderData: keepPreviousData,
  });
}

export function useAncestorPedigree(ancestorId: string): UseQueryResult<Pedigree> {
  return useQuery({
    queryKey: [...queryKeys.pedigrees, 'ancestor', ancestorId],
    queryFn: () => getAncestorPedigree(ancestorId),
    // A form reads its initial values once, so it must not receive a cached result.
    gcTime: 0,
  });
}

export function useCreateAncestor(): UseMutationResult<Ancestor, Error, CreateAncestorRequest> {
  return useMutation({ mutationFn: createAncestor, ...MUTATION_OPTIONS });
}

export function useUpdateAncestor(
  ancestorId: string,
): UseMutationResult<Ancestor, Error, UpdateAncestorRequest & SetParentsRequest> {
  return useMutation({
    // The parents go first: if the server refuses them, nothing has changed.
    mutationFn: async ({ sireId, damId, ...fields }) => {
      await setAncestorParents(ancestorId, { sireId, damId });
      return updateAncestor(ancestorId, fields);
    },
    ...MUTATION_OPTIONS,
  });
}

export function useDeleteAncestor(ancestorId: string): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => deleteAncestor(ancestorId), ...MUTATION_OPTIONS });
}
