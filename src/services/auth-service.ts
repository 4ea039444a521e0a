import type { RequestCodeRequest, Tokens, VerifyCodeRequest } from '@/types/api';
import { httpClient } from './http-client';
import { sendRequest } from './transport';

export function requestCode(request: RequestCodeRequest): Promise<void> {
  return sendRequest({ method: 'POST', url: '/auth/request', data: request });
}

export function verifyCode(request: VerifyCodeRequest): Promise<Tokens> {
  return sendRequest({ method: 'POST', url: '/auth/verify', data: request });
}

export function revokeSession(): Promise<void> {
  return httpClient.post('/auth/sign-out');
}
