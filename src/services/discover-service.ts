import type { ChickenPage, QueryOf } from '@/types/api';
import { httpClient } from './http-client';

export function getDiscoverPage(query: QueryOf<'getDiscoverPage'>): Promise<ChickenPage> {
  return httpClient.get('/discover', query);
}
