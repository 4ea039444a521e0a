import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { addFavorite, getFavorites, removeFavorite } from '@/services/favorites-service';
import type { FavoritePage } from '@/types/api';
import { updateCachedChicken } from '../chickens/chicken-cache';
import { invalidateQueries } from '../query/query-client';
import { queryKeys } from '../query/query-keys';
import { PERSIST_FIRST_PAGE } from '../query/query-persistence';
import { type PagedQuery, usePagedQuery } from '../query/usePagedQuery';

export function useFavorites(): PagedQuery<FavoritePage> {
  return usePagedQuery({ queryKey: queryKeys.favorites, getPage: getFavorites, ...PERSIST_FIRST_PAGE });
}

/** Shows the change at once, and reverts it if the request fails. */
export function useSetFavorite(): UseMutationResult<void, Error, { chickenId: string; isFavorite: boolean }> {
  return useMutation({
    // Requests in one scope run in order, so the last of several quick taps wins.
    scope: { id: 'favorites' },
    mutationFn: ({ chickenId, isFavorite }) =>
      isFavorite ? addFavorite(chickenId) : removeFavorite(chickenId),
    onMutate: ({ chickenId, isFavorite }) => updateCachedChicken(chickenId, { isFavorite }),
    onError: (_error, { chickenId, isFavorite }) =>
      updateCachedChicken(chickenId, { isFavorite: !isFavorite }),
    onSuccess: () => invalidateQueries(queryKeys.favorites),
  });
}
