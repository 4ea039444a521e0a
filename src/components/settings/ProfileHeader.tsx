import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '@/components/core/Avatar';
import { BrandBackground } from '@/components/core/BrandBackground';
import { Icon } from '@/components/core/Icon';
import { IconButton } from '@/components/core/IconButton';
import { LightStatusBar } from '@/components/core/LightStatusBar';
import { Text } from '@/components/core/Text';
import { useCatalog } from '@/hooks/useCatalog';
import type { Profile } from '@/types/api';

export function ProfileHeader({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { getProvinceName } = useCatalog();
  return (
    <View className="overflow-hidden rounded-b-sheet" style={{ paddingTop: insets.top }}>
      <LightStatusBar />
      <BrandBackground />
      <View className="flex-row items-center gap-3 px-5 pb-6 pt-3">
        <View className="rounded-full border-[3px] border-on-photo">
          <Avatar user={profile} size={68} />
        </View>
        <View className="flex-1 items-start">
          <Text
            variant="heading"
            color="onPhoto"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
          >
            {profile.displayName}
          </Text>
          <View className="max-w-full flex-row items-center gap-1 rounded-full bg-black/25 px-2">
            <Icon icon={MapPin} color="onPhoto" size={13} />
            <Text variant="small" color="onPhoto" numberOfLines={1} className="shrink">
              {getProvinceName(profile.province)}
            </Text>
          </View>
        </View>
        <IconButton
          icon={Pencil}
          variant="onPhoto"
          label={t('settings.editProfile')}
          onPress={() => router.push('/settings/profile')}
        />
      </View>
    </View>
  );
}
