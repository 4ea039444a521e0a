import type { FavoritePage } from '@/types/api';
import { httpClient } from './http-client';

export function getFavorites(cursor?: string): Promise<FavoritePage> {
  return httpClient.get('/favorites', { cursor });
}

export function addFavorite(chickenId: string): Promise<void> {
  return httpClient.put(`/favorites/${chickenId}`);
}

export function removeFavorite(chickenId: string): Promise<void> {
  return httpClient.delete(`/favorites/${chickenId}`);
}
