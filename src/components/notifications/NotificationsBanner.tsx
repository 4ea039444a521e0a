import { clsx } from 'clsx';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { getDevice } from '@/device/device';
import {
  requestNotificationPermission,
  useNotificationPermission,
} from '@/hooks/notifications/useNotificationPermission';

/** Renders only while the user could turn notifications on. */
export function NotificationsBanner({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  if (permission !== 'requestable' && permission !== 'blocked') return null;
  const isBlocked = permission === 'blocked';
  return (
    <Touchable
      className={clsx(
        'min-h-11 flex-row items-center gap-2.5 rounded-field bg-warning-tint px-3.5 py-2',
        className,
      )}
      onPress={() => (isBlocked ? getDevice().openSystemSettings() : requestNotificationPermission())}
    >
      <Icon icon={BellOff} color="warning" size={20} />
      <Text variant="small" color="warning" className="flex-1">
        {t('notifications.disabled')}
      </Text>
      <Text variant="smallStrong" color="warning">
        {t(isBlocked ? 'common.openSettings' : 'notifications.enable')}
      </Text>
    </Touchable>
  );
}
