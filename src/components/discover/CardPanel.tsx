import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTraits } from '@/components/chicken/chicken-traits';
import { SexBadge } from '@/components/chicken/SexBadge';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useCatalog } from '@/hooks/useCatalog';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { Chicken } from '@/types/api';
import { hasLongName } from '@/utils/chicken-format';

export function CardPanel({ chicken, onPress }: { chicken: Chicken; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { photoPanel } = useThemeColors();
  const { getBreedName } = useCatalog();
  const isCompact = useIsShortWindow();
  return (
    <View>
      <View className="pointer-events-none absolute inset-x-0 -top-9 bottom-0">
        <LinearGradient
          colors={[`${photoPanel}00`, `${photoPanel}A0`, `${photoPanel}D8`, photoPanel]}
          locations={[0, 0.3, 0.55, 1]}
          style={{ flex: 1 }}
        />
      </View>
      <Touchable className={isCompact ? 'px-4 pb-10' : 'px-5 pb-12'} onPress={onPress}>
        <View className="flex-row items-center gap-2.5">
          <Text
            variant={isCompact || hasLongName(chicken) ? 'heading' : 'title'}
            color="onPhoto"
            numberOfLines={1}
            className="shrink"
          >
            {chicken.name}
          </Text>
          <View className="grow items-start">
            <SexBadge sex={chicken.sex} isIconOnly={hasLongName(chicken)} />
          </View>
          <Icon icon={Info} color="onPhoto" size={24} />
        </View>
        <View className="flex-row items-center gap-2.5">
          <Text variant={isCompact ? 'small' : 'body'} color="onPhoto" numberOfLines={1} className="shrink">
            {getBreedName(chicken)}
          </Text>
          {chicken.isOpenForBreeding && (
            <View className="flex-row items-center gap-1">
              <Icon icon={HeartHandshake} color="successOnPhoto" size={15} />
              <Text variant="captionStrong" color="successOnPhoto" maxFontSizeMultiplier={1.2}>
                {t('catalog.openForBreeding')}
              </Text>
            </View>
          )}
        </View>
        <View className="mt-1.5 flex-row gap-1.5">
          {getTraits(chicken).map(({ name, icon, text }) => (
            <View
              key={name}
              className={clsx(
                'flex-row items-center gap-1 rounded-full bg-white/20 px-2.5 py-1',
                name === 'color' && 'shrink',
              )}
            >
              <Icon icon={icon} color="onPhoto" size={14} />
              <Text
                variant={isCompact ? 'caption' : 'small'}
                color="onPhoto"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                className="shrink"
              >
                {text}
              </Text>
            </View>
          ))}
        </View>
      </Touchable>
    </View>
  );
}
