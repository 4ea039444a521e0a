import type { UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/services/api-error';
import type { SignInMethod } from '@/types/api';
import { getErrorMessage } from '@/utils/error-message';

interface SubmissionOptions {
  method: SignInMethod;
  text: string;
  requestCode: UseMutationResult<void, Error, string>;
  verifyPath: string;
}

/** Requests a code for the identifier in `text`, and then opens `verifyPath`. */
export function useIdentifierSubmission({ method, text, requestCode, verifyPath }: SubmissionOptions): {
  error: string | undefined;
  /** The request failed, but it or an earlier one may have delivered a code. */
  mayHaveCode: boolean;
  clearError: () => void;
  openCodeEntry: () => void;
  submitIdentifier: () => void;
} {
  const { t } = useTranslation();
  const [error, setError] = useState<string>();
  const identifier = text.trim();
  const mayHaveCode =
    error !== undefined &&
    (hasErrorCode(requestCode.error, 'rate_limited') || hasErrorCode(requestCode.error, 'timeout'));

  function openCodeEntry(): void {
    router.navigate({ pathname: verifyPath, params: { identifier } });
  }

  function submitIdentifier(): void {
    if (requestCode.isPending) return;
    if (!identifier) return setError(t(`auth.required.${method}`));
    setError(undefined);
    requestCode.mutate(identifier, {
      onSuccess: openCodeEntry,
      onError: (requestError) => setError(getErrorMessage(requestError)),
    });
  }

  return { error, mayHaveCode, clearError: () => setError(undefined), openCodeEntry, submitIdentifier };
}
