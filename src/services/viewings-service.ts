import type { ProposeViewingRequest, Viewing } from '@/types/api';
import { httpClient } from './http-client';

export type ViewingAnswer = 'accept' | 'decline' | 'cancel';

export function getViewing(viewingId: string): Promise<Viewing> {
  return httpClient.get(`/viewings/${viewingId}`);
}

export function proposeViewing(matchId: string, request: ProposeViewingRequest): Promise<Viewing> {
  return httpClient.post(`/matches/${matchId}/viewings`, request);
}

export function answerViewing(viewingId: string, answer: ViewingAnswer): Promise<Viewing> {
  return httpClient.post(`/viewings/${viewingId}/${answer}`);
}
