import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/core/Avatar';
import { Badge } from '@/components/core/Badge';
import { BrandBackground } from '@/components/core/BrandBackground';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { useCatalog } from '@/hooks/useCatalog';
import type { UserDetail } from '@/types/api';
import { formatDate, getBangkokDate } from '@/utils/dates';

function DetailRow({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon icon={icon} color="primary" size={16} />
      <Text variant="small" color="muted" className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function UserHeader({ user, isOwnPage }: { user: UserDetail; isOwnPage: boolean }): ReactNode {
  const { t } = useTranslation();
  const { getProvinceName } = useCatalog();
  const signUpMonth = formatDate(getBangkokDate(user.createdAt), 'MMM YYYY');
  return (
    <Card className="mt-1">
      <View className="h-24 items-end overflow-hidden rounded-t-card p-3">
        <BrandBackground />
        {isOwnPage && <Badge tone="onPhoto" label={t('users.ownPageHint')} />}
        {user.matchId !== null && <Badge tone="onPhoto" icon={Heart} label={t('users.matched')} />}
      </View>
      <View className="gap-2.5 px-4 pb-4">
        <View className="-mt-12 self-start rounded-full bg-surface p-1">
          <Avatar user={user} size={88} />
        </View>
        <View className="-mt-1.5">
          <Text variant="heading" role="heading">
            {user.displayName}
          </Text>
          <View className="flex-row flex-wrap gap-x-4">
            <DetailRow icon={MapPin} text={getProvinceName(user.province)} />
            <DetailRow icon={CalendarDays} text={t('users.memberSince', { month: signUpMonth })} />
          </View>
        </View>
        {Boolean(user.bio) && <Text>{user.bio}</Text>}
        {user.matchId !== null && (
          <Button
            label={t('users.openChat')}
            icon={MessageCircle}
            className="mt-1"
            onPress={() => router.push(`/chat/${user.matchId}`, { dangerouslySingular: true })}
          />
        )}
        {isOwnPage && (
          <Button
            label={t('users.editProfile')}
            icon={Pencil}
            variant="secondary"
            className="mt-1"
            onPress={() => router.push('/settings/profile')}
          />
        )}
      </View>
    </Card>
  );
}
