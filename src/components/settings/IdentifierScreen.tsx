import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IdentifierField } from '@/components/auth/IdentifierField';
import { useIdentifierSubmission } from '@/components/auth/useIdentifierSubmission';
import { Button } from '@/components/core/Button';
import { FormScreen } from '@/components/core/FormScreen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { Text } from '@/components/core/Text';
import { useRequestIdentifierCode } from '@/hooks/account/useChangeIdentifier';
import { useIdentifier } from '@/hooks/account/useIdentifier';

export function IdentifierScreen(): ReactNode {
  const { t } = useTranslation();
  const method = useLocalSearchParams().method === 'phone' ? 'phone' : 'email';
  const currentIdentifier = useIdentifier(method);
  const requestCode = useRequestIdentifierCode();
  const [text, setText] = useState('');
  const { error, mayHaveCode, clearError, openCodeEntry, submitIdentifier } = useIdentifierSubmission({
    method,
    text,
    requestCode,
    verifyPath: '/settings/verify',
  });

  return (
    <FormScreen
      header={
        <ScreenHeader title={t(`settings.identifier.${currentIdentifier ? 'change' : 'add'}.${method}`)} />
      }
      footer={
        <Button label={t('auth.sendCode')} isLoading={requestCode.isPending} onPress={submitIdentifier} />
      }
    >
      {currentIdentifier !== undefined && (
        <View className="rounded-card bg-tint px-4 py-3">
          <Text variant="small" color="muted">
            {t('settings.identifier.current')}
          </Text>
          <Text variant="bodyStrong">{currentIdentifier}</Text>
        </View>
      )}
      <IdentifierField
        method={method}
        value={text}
        hint={t(currentIdentifier ? 'settings.identifier.changeHint' : 'settings.identifier.addHint')}
        error={error}
        autoFocus
        onSubmitEditing={submitIdentifier}
        onChangeText={(newText) => {
          setText(newText);
          clearError();
        }}
      />
      {mayHaveCode && <Button label={t('auth.haveCode')} variant="secondary" onPress={openCodeEntry} />}
    </FormScreen>
  );
}
