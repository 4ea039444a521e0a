import type { UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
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
  clearError: () => void;
  submitIdentifier: () => void;
} {
  const { t } = useTranslation();
  const [error, setError] = useState<string>();

  function submitIdentifier(): void {
    if (requestCode.isPending) return;
    const identifier = text.trim();
    if (!identifier) return setError(t(`auth.required.${method}`));
    setError(undefined);
    requestCode.mutate(identifier, {
      onSuccess: () => router.push({ pathname: verifyPath, params: { identifier } }),
      onError: (requestError) => setError(getErrorMessage(requestError)),
    });
  }

  return { error, clearError: () => setError(undefined), submitIdentifier };
}
