import type { SwipeRequest, SwipeResult } from '@/types/api';
import { httpClient } from './http-client';

export function createSwipe(request: SwipeRequest): Promise<SwipeResult> {
  return httpClient.post('/swipes', request);
}

export function deletePass(chickenId: string): Promise<void> {
  return httpClient.delete(`/swipes/passes/${chickenId}`);
}

export function deleteAllPasses(): Promise<void> {
  return httpClient.delete('/swipes/passes');
}
