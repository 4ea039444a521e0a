import Calendar from 'lucide-react-native/icons/calendar';
import Egg from 'lucide-react-native/icons/egg';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/core/SwitchRow';
import { useUpdateSettings } from '@/hooks/account/useSettings';
import type { Profile } from '@/types/api';
import { IconTile } from './IconTile';
import { SettingsSection } from './SettingsSection';

const TOGGLES = [
  { channel: 'matches', setting: 'notifyMatches', icon: Heart, color: 'coral' },
  { channel: 'messages', setting: 'notifyMessages', icon: MessageCircle, color: 'blue' },
  { channel: 'viewings', setting: 'notifyViewings', icon: Calendar, color: 'green' },
  { channel: 'records', setting: 'notifyRecords', icon: Egg, color: 'amber' },
] as const;

export function NotificationSettings({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <SettingsSection title={t('settings.notifications')}>
      {TOGGLES.map(({ channel, setting, ...tile }) => (
        <SwitchRow
          key={channel}
          label={t(`notifications.channels.${channel}`)}
          leading={<IconTile {...tile} />}
          value={profile[setting]}
          onChange={(isEnabled) => updateSettings.mutate({ [setting]: isEnabled })}
        />
      ))}
    </SettingsSection>
  );
}
