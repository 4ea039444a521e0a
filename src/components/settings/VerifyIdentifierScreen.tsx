import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeEntryScreen } from '@/components/auth/CodeEntryScreen';
import { useRequestIdentifierCode, useVerifyIdentifierCode } from '@/hooks/account/useChangeIdentifier';
import { showToast } from '@/utils/toast';

export function VerifyIdentifierScreen(): ReactNode {
  const { t } = useTranslation();
  const { identifier } = useLocalSearchParams<{ identifier?: string }>();
  const requestCode = useRequestIdentifierCode();
  const verifyCode = useVerifyIdentifierCode(() => {
    showToast('success', t('common.saved'));
    router.dismissTo('/profile');
  });
  if (!identifier) return <Redirect href="/profile" />;
  return <CodeEntryScreen identifier={identifier} requestCode={requestCode} verifyCode={verifyCode} />;
}
