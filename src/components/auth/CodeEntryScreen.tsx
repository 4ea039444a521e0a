import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/core/Button';
import { FormScreen } from '@/components/core/FormScreen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { Text } from '@/components/core/Text';
import { LIMITS } from '@/constants/limits';
import { useCountdown } from '@/hooks/useCountdown';
import type { VerifyCodeRequest } from '@/types/api';
import { getErrorMessage } from '@/utils/error-message';
import { showToast } from '@/utils/toast';
import { CodeInput } from './CodeInput';

interface CodeEntryScreenProps {
  /** The phone number or e-mail address that a code was just sent to. */
  identifier: string;
  requestCode: UseMutationResult<void, Error, string>;
  verifyCode: UseMutationResult<unknown, Error, VerifyCodeRequest>;
}

export function CodeEntryScreen({ identifier, requestCode, verifyCode }: CodeEntryScreenProps): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const { remainingSec, restartCountdown } = useCountdown(LIMITS.codeResendSec);
  const error = verifyCode.error ?? requestCode.error;

  function changeCode(newCode: string): void {
    if (verifyCode.isPending || newCode === code) return;
    setCode(newCode);
    requestCode.reset();
    verifyCode.reset();
    if (newCode.length === LIMITS.codeLength) verifyCode.mutate({ identifier, code: newCode });
  }

  function resendCode(): void {
    verifyCode.reset();
    requestCode.mutate(identifier, {
      onSuccess: () => {
        setCode('');
        restartCountdown();
        showToast('success', t('auth.codeResent'));
      },
    });
  }

  const submitButton = (
    <Button
      label={verifyCode.isError ? t('common.retry') : t('auth.verify')}
      isDisabled={code.length < LIMITS.codeLength}
      isLoading={verifyCode.isPending}
      onPress={() => verifyCode.mutate({ identifier, code })}
    />
  );

  return (
    <FormScreen header={<ScreenHeader />} footer={submitButton}>
      <View className="pb-2">
        <Text variant="title" role="heading">
          {t('auth.codeTitle')}
        </Text>
        <Text color="muted">{t('auth.codeSentTo', { identifier })}</Text>
      </View>
      <CodeInput code={code} onChange={changeCode} error={error ? getErrorMessage(error) : undefined} />
      {remainingSec > 0 ? (
        <Text color="muted" className="py-3 text-center">
          {t('auth.resendIn', { seconds: remainingSec })}
        </Text>
      ) : (
        <Button
          label={t('auth.resend')}
          variant="text"
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
      )}
    </FormScreen>
  );
}
