import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { addChicks, deleteChick, updateChick } from '@/services/chicks-service';
import type { AddChicksRequest, ClutchDetail, UpdateChickRequest } from '@/types/api';
import { CLUTCH_MUTATION_OPTIONS } from './clutch-cache';

export function useAddChicks(clutchId: string): UseMutationResult<ClutchDetail, Error, AddChicksRequest> {
  return useMutation({ mutationFn: (request) => addChicks(clutchId, request), ...CLUTCH_MUTATION_OPTIONS });
}

export function useUpdateChick(chickId: string): UseMutationResult<ClutchDetail, Error, UpdateChickRequest> {
  return useMutation({ mutationFn: (request) => updateChick(chickId, request), ...CLUTCH_MUTATION_OPTIONS });
}

export function useDeleteChick(chickId: string): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => deleteChick(chickId), ...CLUTCH_MUTATION_OPTIONS });
}
