import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getLanguage } from '@/i18n/i18n';
import { requestCode, verifyCode } from '@/services/auth-service';
import { startSession } from '@/stores/session-store';
import type { Tokens, VerifyCodeRequest } from '@/types/api';
import { clearAccountState } from './account-data';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (identifier) => requestCode({ identifier, language: getLanguage() }),
    meta: { isErrorShownByCaller: true },
  });
}

export function useSignIn(): UseMutationResult<Tokens, Error, VerifyCodeRequest> {
  return useMutation({
    mutationFn: verifyCode,
    meta: { isErrorShownByCaller: true },
    onSuccess: (tokens) => {
      // A response that arrived after the previous session ended may have written to the cache.
      clearAccountState();
      startSession(tokens);
    },
  });
}
