import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { Screen } from '@/components/core/Screen';
import { ScrollContainer } from '@/components/core/ScrollContainer';
import { Text } from '@/components/core/Text';
import { DeleteAccountRow, ExportDataRow, SignOutRow } from './AccountRows';
import { HelpSettings } from './HelpSettings';
import { SettingsSection } from './SettingsSection';

export function SuspendedScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContainer className="gap-4 pt-6">
        <View className="items-center gap-2 pb-1">
          <View className="mb-1 rounded-full bg-warning-tint p-5">
            <Icon icon={ShieldAlert} color="warning" size={44} />
          </View>
          <Text variant="heading" role="heading" className="text-center">
            {t('settings.suspendedTitle')}
          </Text>
          <Text color="muted" className="text-center">
            {t('settings.suspendedMessage')}
          </Text>
        </View>
        <HelpSettings />
        <SettingsSection title={t('settings.account')}>
          <ExportDataRow />
          <SignOutRow />
          <DeleteAccountRow />
        </SettingsSection>
      </ScrollContainer>
    </Screen>
  );
}
