import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deleteChicken } from '@/services/chickens-service';
import { removeCachedChicken } from './own-chicken-cache';

export function useDeleteChicken(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: deleteChicken,
    onSuccess: (_result, chickenId) => removeCachedChicken(chickenId),
  });
}
