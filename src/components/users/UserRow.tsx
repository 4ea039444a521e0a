import { clsx } from 'clsx';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/core/Avatar';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useCatalog } from '@/hooks/useCatalog';
import type { UserSummary } from '@/types/api';

interface UserRowProps {
  user: UserSummary;
  chickenCount?: number;
  className?: string;
}

/** Opens the user's page. */
export function UserRow({ user, chickenCount, className }: UserRowProps): ReactNode {
  const { t } = useTranslation();
  const provinceName = useCatalog().getProvinceName(user.province);
  const details = chickenCount
    ? `${provinceName} · ${t('catalog.chickenCount', { count: chickenCount })}`
    : provinceName;
  return (
    <Touchable
      aria-label={`${user.displayName}, ${details}`}
      className={clsx('min-h-14 flex-row items-center gap-3', className)}
      onPress={() => router.push(`/user/${user.id}`)}
    >
      <Avatar user={user} size={48} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {details}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="muted" size={20} />
    </Touchable>
  );
}
