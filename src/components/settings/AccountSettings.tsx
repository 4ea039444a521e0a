import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockedUsers } from '@/hooks/blocks/useBlockedUsers';
import { useAppConfig } from '@/hooks/useCatalog';
import type { Profile } from '@/types/api';
import { ExportDataRow } from './AccountRows';
import { IdentifierRow } from './IdentifierRow';
import { LanguageRow } from './LanguageRow';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

export function AccountSettings({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const signInMethods = useAppConfig().data?.signInMethods;
  const blockedUserCount = useBlockedUsers().data?.pages[0]?.totalCount;
  return (
    <SettingsSection title={t('settings.account')}>
      <SettingsRow
        icon={House}
        color="coral"
        label={t('settings.publicPage')}
        onPress={() => router.push(`/user/${profile.id}`)}
      />
      {signInMethods?.map((method) => (
        <IdentifierRow key={method} method={method} />
      ))}
      <LanguageRow selectedLanguage={profile.language} />
      <SettingsRow
        icon={Ban}
        color="gray"
        label={t('blocks.title')}
        value={blockedUserCount ? String(blockedUserCount) : undefined}
        onPress={() => router.push('/settings/blocked-users')}
      />
      <ExportDataRow />
    </SettingsSection>
  );
}
