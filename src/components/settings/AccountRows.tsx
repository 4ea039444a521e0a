import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountUnsentMessages } from '@/hooks/account/useCountUnsentMessages';
import { useExportData } from '@/hooks/account/useExportData';
import { useSignOut } from '@/hooks/account/useSignOut';
import { requestConfirmation } from '@/stores/confirmation-store';
import { SettingsRow } from './SettingsRow';

export function ExportDataRow(): ReactNode {
  const { t } = useTranslation();
  const { mutate: exportData, isPending } = useExportData();
  return (
    <SettingsRow
      icon={Download}
      color="teal"
      label={t(isPending ? 'settings.exporting' : 'settings.export')}
      isLoading={isPending}
      onPress={exportData}
    />
  );
}

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const countUnsentMessages = useCountUnsentMessages();
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const unsentMessageCount = await countUnsentMessages();
    if (unsentMessageCount > 0) {
      const isConfirmed = await requestConfirmation({
        title: t('settings.signOutTitle'),
        message: t('settings.unsentMessages', { count: unsentMessageCount }),
        confirmLabel: t('settings.signOutAnyway'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    signOut.mutate();
  }

  return (
    <SettingsRow
      icon={LogOut}
      color="gray"
      label={t('settings.signOut')}
      isLoading={signOut.isPending}
      onPress={confirmSignOut}
    />
  );
}

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsRow
      icon={Trash}
      color="red"
      label={t('settings.deletion.open')}
      isDestructive
      onPress={() => router.push('/delete-account')}
    />
  );
}
