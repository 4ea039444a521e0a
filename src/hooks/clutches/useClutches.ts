import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createClutch,
  deleteClutch,
  getClutch,
  getClutches,
  getPairings,
  updateClutch,
} from '@/services/clutches-service';
import type {
  ClutchDetail,
  ClutchPage,
  CreateClutchRequest,
  PairingPage,
  UpdateClutchRequest,
} from '@/types/api';
import { queryKeys } from '../query/query-keys';
import { PERSIST_ALL, PERSIST_FIRST_PAGE } from '../query/query-persistence';
import { type PagedQuery, usePagedQuery } from '../query/usePagedQuery';
import { CLUTCH_MUTATION_OPTIONS, getClutchQueryKey } from './clutch-cache';

export function useClutches(): PagedQuery<ClutchPage> {
  return usePagedQuery({
    queryKey: [...queryKeys.clutches, 'list'],
    getPage: getClutches,
    ...PERSIST_FIRST_PAGE,
  });
}

export function usePairings(): PagedQuery<PairingPage> {
  return usePagedQuery({
    queryKey: [...queryKeys.clutches, 'pairings'],
    getPage: getPairings,
    ...PERSIST_FIRST_PAGE,
  });
}

export function useClutch(clutchId: string): UseQueryResult<ClutchDetail> {
  return useQuery({
    queryKey: getClutchQueryKey(clutchId),
    queryFn: () => getClutch(clutchId),
    ...PERSIST_ALL,
  });
}

export function useCreateClutch(): UseMutationResult<ClutchDetail, Error, CreateClutchRequest> {
  return useMutation({ mutationFn: createClutch, ...CLUTCH_MUTATION_OPTIONS });
}

export function useUpdateClutch(
  clutchId: string,
): UseMutationResult<ClutchDetail, Error, UpdateClutchRequest> {
  return useMutation({
    mutationFn: (request) => updateClutch(clutchId, request),
    ...CLUTCH_MUTATION_OPTIONS,
  });
}

export function useDeleteClutch(clutchId: string): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => deleteClutch(clutchId), ...CLUTCH_MUTATION_OPTIONS });
}
