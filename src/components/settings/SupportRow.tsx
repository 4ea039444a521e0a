import { setStringAsync } from 'expo-clipboard';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from '@/utils/toast';
import { SettingsRow } from './SettingsRow';

export function SupportRow({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();

  async function contactSupport(): Promise<void> {
    try {
      await Linking.openURL(`mailto:${email}`);
    } catch {
      // The phone has no mail app.
      await setStringAsync(email);
      showToast('success', t('settings.supportCopied'));
    }
  }

  return (
    <SettingsRow
      icon={LifeBuoy}
      color="blue"
      label={t('settings.support')}
      value={email}
      onPress={contactSupport}
    />
  );
}
