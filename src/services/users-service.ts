import type { ChickenPage, UserDetail } from '@/types/api';
import { httpClient } from './http-client';

export function getUser(userId: string): Promise<UserDetail> {
  return httpClient.get(`/users/${userId}`);
}

export function getUserChickens(userId: string, cursor?: string): Promise<ChickenPage> {
  return httpClient.get(`/users/${userId}/chickens`, { cursor });
}
