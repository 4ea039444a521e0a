import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/hooks/query/app-status';
import { Icon } from './Icon';
import { Text } from './Text';

/** Renders only while offline. `message` says what that means on this screen. */
export function OfflineBanner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="mb-1 flex-row items-center justify-center gap-2 bg-warning-tint px-4 py-1.5"
    >
      <Icon icon={WifiOff} color="warning" size={16} />
      <Text variant="small" color="warning" className="shrink">
        {message ?? t('common.offlineTitle')}
      </Text>
    </View>
  );
}
