import type {
  Chicken,
  CreateChickenRequest,
  OwnChickenPage,
  QueryOf,
  UpdateChickenRequest,
} from '@/types/api';
import { httpClient } from './http-client';

export function getChicken(chickenId: string): Promise<Chicken> {
  return httpClient.get(`/chickens/${chickenId}`);
}

export function getMyChickens(query: QueryOf<'listOwnChickens'>): Promise<OwnChickenPage> {
  return httpClient.get('/me/chickens', query);
}

export function createChicken(request: CreateChickenRequest): Promise<Chicken> {
  return httpClient.post('/chickens', request);
}

export function updateChicken(chickenId: string, request: UpdateChickenRequest): Promise<Chicken> {
  return httpClient.patch(`/chickens/${chickenId}`, request);
}

export function deleteChicken(chickenId: string): Promise<void> {
  return httpClient.delete(`/chickens/${chickenId}`);
}
