import type { ChickenPage, ReceivedLikePage } from '@/types/api';
import { httpClient } from './http-client';

export function getReceivedLikes(cursor?: string): Promise<ReceivedLikePage> {
  return httpClient.get('/likes/received', { cursor });
}

export function getSentLikes(cursor?: string): Promise<ChickenPage> {
  return httpClient.get('/likes/sent', { cursor });
}
