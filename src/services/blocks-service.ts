import type { BlockedUserPage } from '@/types/api';
import { httpClient } from './http-client';

export function getBlockedUsers(cursor?: string): Promise<BlockedUserPage> {
  return httpClient.get('/blocks', { cursor });
}

export function blockUser(userId: string): Promise<void> {
  return httpClient.put(`/blocks/${userId}`);
}

export function unblockUser(userId: string): Promise<void> {
  return httpClient.delete(`/blocks/${userId}`);
}
