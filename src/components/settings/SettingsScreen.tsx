import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineBanner } from '@/components/core/OfflineBanner';
import { ScrollContainer } from '@/components/core/ScrollContainer';
import { Text } from '@/components/core/Text';
import { NotificationsBanner } from '@/components/notifications/NotificationsBanner';
import { useOptimisticProfile } from '@/hooks/account/useSettings';
import { useIsOnline } from '@/hooks/query/app-status';
import { DeleteAccountRow, SignOutRow } from './AccountRows';
import { AccountSettings } from './AccountSettings';
import { HelpSettings } from './HelpSettings';
import { NotificationSettings } from './NotificationSettings';
import { ProfileHeader } from './ProfileHeader';
import { SettingsSection } from './SettingsSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useOptimisticProfile();
  const isOnline = useIsOnline();
  if (!profile) return null;

  return (
    <View className="flex-1 bg-background">
      {/* Continues the offline banner behind the header's rounded corners. */}
      <View className={isOnline ? 'bg-background' : 'bg-warning-tint'}>
        <ProfileHeader profile={profile} />
      </View>
      <OfflineBanner />
      <ScrollContainer className="gap-4 pt-4">
        <NotificationsBanner />
        <NotificationSettings profile={profile} />
        <AccountSettings profile={profile} />
        <HelpSettings />
        <SettingsSection>
          <SignOutRow />
          <DeleteAccountRow />
        </SettingsSection>
        <Text variant="caption" color="muted" className="text-center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollContainer>
    </View>
  );
}
