import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { requestIdentifierCode, verifyIdentifierCode } from '@/services/account-service';
import type { Account, VerifyCodeRequest } from '@/types/api';
import { queryClient } from '../query/query-client';
import { queryKeys } from '../query/query-keys';

export function useRequestIdentifierCode(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (identifier) => requestIdentifierCode({ identifier }),
    meta: { isErrorShownByCaller: true },
  });
}

export function useVerifyIdentifierCode(
  onVerified: () => void,
): UseMutationResult<Account, Error, VerifyCodeRequest> {
  return useMutation({
    mutationFn: verifyIdentifierCode,
    meta: { isErrorShownByCaller: true },
    onSuccess: (account) => {
      queryClient.setQueryData(queryKeys.account, account);
      onVerified();
    },
  });
}
