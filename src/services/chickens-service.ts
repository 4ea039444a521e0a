import type { Chicken, OwnChickenPage, QueryOf } from '@/types/api';
import { httpClient } from './http-client';

export function getChicken(chickenId: string): Promise<Chicken> {
  return httpClient.get(`/chickens/${chickenId}`);
}

export function getMyChickens(query: QueryOf<'listOwnChickens'>): Promise<OwnChickenPage> {
  return httpClient.get('/me/chickens', query);
}
