import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getMyChickens } from '@/services/chickens-service';
import type { Chicken } from '@/types/api';

async function getAllMyChickens(query: string, cursor?: string): Promise<Chicken[]> {
  const { items, nextCursor } = await getMyChickens({ query, cursor });
  return nextCursor ? [...items, ...(await getAllMyChickens(query, nextCursor))] : items;
}

/** Loads every page of the user's chickens that match a search query, without the sold and deceased ones. */
export function useLoadFlock(): UseMutationResult<Chicken[], Error, string> {
  return useMutation({
    mutationFn: async (query) =>
      (await getAllMyChickens(query)).filter((chicken) => chicken.flockStatus === 'in_flock'),
  });
}
