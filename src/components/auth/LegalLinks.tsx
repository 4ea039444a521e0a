import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';

function LegalLink({ label, path }: { label: string; path: string }): ReactNode {
  return (
    <Touchable role="link" className="min-h-11 justify-center px-1.5" onPress={() => router.push(path)}>
      <Text variant="smallStrong" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="small" color="muted" className="-mb-2.5 text-center">
        {t('auth.agreement')}
      </Text>
      <View className="flex-row flex-wrap items-center justify-center">
        <LegalLink label={t('auth.communityRules')} path="/legal/rules" />
        <Text variant="small" color="muted">
          {t('auth.and')}
        </Text>
        <LegalLink label={t('auth.privacyNotice')} path="/legal/privacy" />
      </View>
    </View>
  );
}
