import { router } from 'expo-router';
import Egg from 'lucide-react-native/icons/egg';
import Network from 'lucide-react-native/icons/network';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/core/Card';
import { CountBadge } from '@/components/core/CountBadge';
import { Text } from '@/components/core/Text';
import { useParentRequests } from '@/hooks/pedigree/useParentRequests';
import { useRefetchOnFocus } from '@/hooks/query/useRefetchOnFocus';
import { TintedIcon } from './TintedIcon';

const SHORTCUTS = [
  { name: 'clutches', path: '/clutches', icon: Egg, tone: 'warning' },
  { name: 'health', path: '/health-records/new', icon: Syringe, tone: 'success' },
  { name: 'parentRequests', path: '/parent-requests', icon: Network, tone: 'primary' },
] as const;

export function BreedingShortcuts(): ReactNode {
  const { t } = useTranslation();
  const pendingRequests = useParentRequests('pending');
  const pendingCount = pendingRequests.data?.pages[0]?.pendingCount ?? 0;
  useRefetchOnFocus(pendingRequests);

  return (
    <View className="flex-row gap-2">
      {SHORTCUTS.map(({ name, path, icon, tone }) => {
        const label = t(`breeding.shortcuts.${name}`);
        const count = name === 'parentRequests' ? pendingCount : 0;
        return (
          <Card
            key={name}
            aria-label={count > 0 ? `${label}, ${t('breeding.pendingCount', { count })}` : label}
            className="flex-1 items-center gap-1 px-1 py-2.5"
            onPress={() => router.push(path)}
          >
            <View>
              <TintedIcon icon={icon} tone={tone} />
              <CountBadge count={count} className="absolute -right-2 -top-1" />
            </View>
            <Text variant="captionStrong" className="text-center">
              {label}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}
