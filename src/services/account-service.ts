import type {
  Account,
  Profile,
  RequestCodeRequest,
  SaveProfileRequest,
  UpdateSettingsRequest,
  VerifyCodeRequest,
} from '@/types/api';
import { httpClient } from './http-client';

export function getAccount(): Promise<Account> {
  return httpClient.get('/me');
}

export function saveProfile(request: SaveProfileRequest): Promise<Profile> {
  return httpClient.put('/me/profile', request);
}

export function updateSettings(request: UpdateSettingsRequest): Promise<Profile> {
  return httpClient.patch('/me/settings', request);
}

export function requestIdentifierCode(request: RequestCodeRequest): Promise<void> {
  return httpClient.post('/me/identifiers/request', request);
}

export function verifyIdentifierCode(request: VerifyCodeRequest): Promise<Account> {
  return httpClient.post('/me/identifiers/verify', request);
}

export function deleteAccount(): Promise<void> {
  return httpClient.delete('/me');
}
