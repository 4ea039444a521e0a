import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { Text } from '@/components/core/Text';
import { useRequestCode } from '@/hooks/account/useSignIn';
import { useAppConfig } from '@/hooks/useCatalog';
import type { SignInMethod } from '@/types/api';
import { IdentifierField } from './IdentifierField';
import { useIdentifierSubmission } from './useIdentifierSubmission';

const ALL_METHODS: SignInMethod[] = ['phone', 'email'];

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const methods = useAppConfig().data?.signInMethods ?? ALL_METHODS;
  const requestCode = useRequestCode();
  const [selectedMethod, setSelectedMethod] = useState<SignInMethod>('phone');
  const [identifiers, setIdentifiers] = useState({ phone: '', email: '' });
  const method = methods.includes(selectedMethod) ? selectedMethod : 'email';
  const { error, mayHaveCode, clearError, openCodeEntry, submitIdentifier } = useIdentifierSubmission({
    method,
    text: identifiers[method],
    requestCode,
    verifyPath: '/verify',
  });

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
            clearError();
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
          clearError();
        }}
      />
      <Button
        label={error && requestCode.isError ? t('common.retry') : t('auth.sendCode')}
        isLoading={requestCode.isPending}
        onPress={submitIdentifier}
      />
      {mayHaveCode && <Button label={t('auth.haveCode')} variant="secondary" onPress={openCodeEntry} />}
    </>
  );
}
