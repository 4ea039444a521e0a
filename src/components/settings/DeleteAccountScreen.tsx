import CalendarX from 'lucide-react-native/icons/calendar-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/core/Button';
import { Icon } from '@/components/core/Icon';
import { Screen } from '@/components/core/Screen';
import { ScreenFooter } from '@/components/core/ScreenFooter';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { ScrollContainer } from '@/components/core/ScrollContainer';
import { Text } from '@/components/core/Text';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';
import { requestConfirmation } from '@/stores/confirmation-store';
import { ExportDataRow } from './AccountRows';
import { SettingsSection } from './SettingsSection';

const CONSEQUENCES = [
  { name: 'hidden', icon: EyeOff },
  { name: 'chats', icon: MessageCircle },
  { name: 'viewings', icon: CalendarX },
  { name: 'erased', icon: Trash },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  return (
    <Screen header={<ScreenHeader title={t('settings.deletion.title')} />}>
      <ScrollContainer className="gap-4 pt-2">
        <SettingsSection title={t('settings.deletion.consequencesTitle')}>
          {CONSEQUENCES.map(({ name, icon }) => (
            <View key={name} className="flex-row items-center gap-4 py-3 pl-1">
              <Icon icon={icon} color="danger" />
              <Text className="flex-1">{t(`settings.deletion.consequences.${name}`)}</Text>
            </View>
          ))}
        </SettingsSection>
        <SettingsSection title={t('settings.deletion.exportTitle')}>
          <ExportDataRow />
        </SettingsSection>
      </ScrollContainer>
      <ScreenFooter>
        <Button
          label={t('settings.deletion.title')}
          variant="danger"
          isLoading={deleteAccount.isPending}
          onPress={confirmDeletion}
        />
      </ScreenFooter>
    </Screen>
  );
}
