import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppConfig } from '@/hooks/useCatalog';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';
import { SupportRow } from './SupportRow';

export function HelpSettings(): ReactNode {
  const { t } = useTranslation();
  const appConfig = useAppConfig().data;
  return (
    <SettingsSection title={t('settings.help')}>
      {appConfig && <SupportRow email={appConfig.supportEmail} />}
      <SettingsRow
        icon={BookOpen}
        color="amber"
        label={t('auth.communityRules')}
        onPress={() => router.push('/legal/rules')}
      />
      <SettingsRow
        icon={ShieldCheck}
        color="green"
        label={t('auth.privacyNotice')}
        onPress={() => router.push('/legal/privacy')}
      />
    </SettingsSection>
  );
}
