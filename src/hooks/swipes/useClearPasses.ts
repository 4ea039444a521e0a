import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deleteAllPasses } from '@/services/swipes-service';
import { removeSwipes } from '@/stores/swipe-store';
import { queryClient } from '../query/query-client';
import { queryKeys } from '../query/query-keys';

/** Returns the passed chickens to the card stack. The mutation is pending until the stack has reloaded. */
export function useClearPasses(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: deleteAllPasses,
    onSuccess: async () => {
      await queryClient.invalidateQueries({ queryKey: queryKeys.discover });
      removeSwipes((swipe) => swipe.action === 'pass');
    },
  });
}
