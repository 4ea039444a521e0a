import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRequestCode, useSignIn } from '@/hooks/account/useSignIn';
import { CodeEntryScreen } from './CodeEntryScreen';

export function VerifyScreen(): ReactNode {
  const { identifier } = useLocalSearchParams<{ identifier?: string }>();
  const requestCode = useRequestCode();
  const signIn = useSignIn();
  if (!identifier) return <Redirect href="/sign-in" />;
  return <CodeEntryScreen identifier={identifier} requestCode={requestCode} verifyCode={signIn} />;
}
