import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { Text } from '@/components/core/Text';
import { useRequestCode } from '@/hooks/account/useSignIn';
import { useAppConfig } from '@/hooks/useCatalog';
import type { SignInMethod } from '@/types/api';
import { getErrorMessage } from '@/utils/error-message';
import { IdentifierField } from './IdentifierField';

const ALL_METHODS: SignInMethod[] = ['phone', 'email'];

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const methods = useAppConfig().data?.signInMethods ?? ALL_METHODS;
  const requestCode = useRequestCode();
  const [selectedMethod, setSelectedMethod] = useState<SignInMethod>('phone');
  const [identifiers, setIdentifiers] = useState({ phone: '', email: '' });
  const [error, setError] = useState<string>();
  const method = methods.includes(selectedMethod) ? selectedMethod : 'email';

  function submitIdentifier(): void {
    if (requestCode.isPending) return;
    const identifier = identifiers[method].trim();
    if (!identifier) return setError(t(`auth.required.${method}`));
    setError(undefined);
    requestCode.mutate(identifier, {
      onSuccess: () => router.push({ pathname: '/verify', params: { identifier } }),
      onError: (requestError) => setError(getErrorMessage(requestError)),
    });
  }

  return (
    <>
      <Text variant="heading" role="heading">
        {t('auth.title')}
      </Text>
      {methods.length > 1 && (
        <SegmentedControl
          options={methods.map((value) => ({ value, label: t(`auth.methods.${value}`) }))}
          value={method}
          onChange={(value) => {
            setSelectedMethod(value);
            setError(undefined);
          }}
        />
      )}
      <IdentifierField
        method={method}
        isLabelHidden={methods.length > 1}
        value={identifiers[method]}
        error={error}
        onSubmitEditing={submitIdentifier}
        onChangeText={(text) => {
          setIdentifiers({ ...identifiers, [method]: text });
          setError(undefined);
        }}
      />
      <Button
        label={error && requestCode.isError ? t('common.retry') : t('auth.sendCode')}
        isLoading={requestCode.isPending}
        onPress={submitIdentifier}
      />
    </>
  );
}
