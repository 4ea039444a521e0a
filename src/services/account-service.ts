import type { Account, Profile, SaveProfileRequest } from '@/types/api';
import { httpClient } from './http-client';

export function getAccount(): Promise<Account> {
  return httpClient.get('/me');
}

export function saveProfile(request: SaveProfileRequest): Promise<Profile> {
  return httpClient.put('/me/profile', request);
}
