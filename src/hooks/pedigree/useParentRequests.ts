import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  confirmParentRequest,
  deleteParentRequest,
  getParentRequests,
} from '@/services/parent-requests-service';
import type { ParentRequestPage, ParentRequestStatus } from '@/types/api';
import { invalidateQueries } from '../query/query-client';
import { queryKeys } from '../query/query-keys';
import { PERSIST_FIRST_PAGE } from '../query/query-persistence';
import { type PagedQuery, usePagedQuery } from '../query/usePagedQuery';

export function useParentRequests(status: ParentRequestStatus): PagedQuery<ParentRequestPage> {
  return usePagedQuery({
    queryKey: [...queryKeys.pedigrees, 'requests', status],
    getPage: (cursor) => getParentRequests({ status, cursor }),
    ...PERSIST_FIRST_PAGE,
  });
}

// Both mutations refresh after a failure too, because the requester may have withdrawn the request.
export function useConfirmParentRequest(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: confirmParentRequest,
    onSettled: () => invalidateQueries(queryKeys.pedigrees),
  });
}

export function useDeleteParentRequest(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: deleteParentRequest,
    onSettled: () => invalidateQueries(queryKeys.pedigrees),
  });
}
