import type { BreedSummaryPage, ChickenPage, QueryOf, UserDetailPage } from '@/types/api';
import { httpClient } from './http-client';

export function searchChickens(query: QueryOf<'searchChickens'>): Promise<ChickenPage> {
  return httpClient.get('/search/chickens', query);
}

export function searchUsers(query: QueryOf<'searchUsers'>): Promise<UserDetailPage> {
  return httpClient.get('/search/users', query);
}

export function getBreedSummaries(cursor?: string): Promise<BreedSummaryPage> {
  return httpClient.get('/search/breeds', { cursor });
}
