import type { MessagePage, QueryOf } from '@/types/api';
import { httpClient } from './http-client';

export function getMessagePage(matchId: string, query?: QueryOf<'getMessagePage'>): Promise<MessagePage> {
  return httpClient.get(`/matches/${matchId}/messages`, query);
}
