import { LinearGradient } from 'expo-linear-gradient';
import Heart from 'lucide-react-native/icons/heart';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { Touchable } from '@/components/core/Touchable';
import { BRAND_GRADIENT, SHADOWS } from '@/constants/theme';
import type { SwipeAction } from '@/types/api';

interface SwipeButtonsProps {
  isFavorite: boolean;
  onSwipe: (action: SwipeAction) => void;
  onFavoriteChange: (isFavorite: boolean) => void;
}

export function SwipeButtons({ isFavorite, onSwipe, onFavoriteChange }: SwipeButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-7 self-center">
      <Touchable
        aria-label={t('discover.pass')}
        className="h-16 w-16 items-center justify-center rounded-full bg-surface dark:bg-border"
        style={SHADOWS.floating}
        onPress={() => onSwipe('pass')}
      >
        <Icon icon={X} color="muted" size={32} />
      </Touchable>
      <Touchable
        aria-label={t(isFavorite ? 'favorites.remove' : 'favorites.add')}
        className="h-control w-control items-center justify-center rounded-full bg-surface dark:bg-border"
        style={SHADOWS.floating}
        onPress={() => onFavoriteChange(!isFavorite)}
      >
        <Icon icon={Star} color="favorite" size={26} isFilled={isFavorite} />
      </Touchable>
      <Touchable
        aria-label={t('discover.like')}
        className="h-16 w-16 items-center justify-center rounded-full"
        style={SHADOWS.floating}
        onPress={() => onSwipe('like')}
      >
        <LinearGradient
          colors={BRAND_GRADIENT}
          start={{ x: 0.8, y: 1 }}
          end={{ x: 0.2, y: 0 }}
          style={[StyleSheet.absoluteFill, { borderRadius: 32 }]}
        />
        <Icon icon={Heart} color="onPhoto" size={30} isFilled />
      </Touchable>
    </View>
  );
}
