import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  confirmParentRequest,
  deleteParentRequest,
  getParentRequests,
} from '@/services/parent-requests-service';
import type { ParentRequest, ParentRequestPage, ParentRequestStatus } from '@/types/api';
import { updatePagedItems } from '../query/paged-cache';
import { invalidateQueries } from '../query/query-client';
import { queryKeys } from '../query/query-keys';
import { PERSIST_FIRST_PAGE } from '../query/query-persistence';
import { type PagedQuery, usePagedQuery } from '../query/usePagedQuery';

const QUERY_KEY = [...queryKeys.pedigrees, 'requests'];

export function useParentRequests(status: ParentRequestStatus): PagedQuery<ParentRequestPage> {
  return usePagedQuery({
    queryKey: [...QUERY_KEY, status],
    getPage: (cursor) => getParentRequests({ status, cursor }),
    ...PERSIST_FIRST_PAGE,
  });
}

const MUTATION_OPTIONS = {
  onSuccess: (_result: void, requestId: string): void =>
    updatePagedItems<ParentRequest>(QUERY_KEY, (requests) => requests.filter(({ id }) => id !== requestId)),
  // After a failure too, because the requester may have withdrawn the request.
  onSettled: (): void => invalidateQueries(queryKeys.pedigrees),
};

export function useConfirmParentRequest(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: confirmParentRequest, ...MUTATION_OPTIONS });
}

export function useDeleteParentRequest(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: deleteParentRequest, ...MUTATION_OPTIONS });
}
