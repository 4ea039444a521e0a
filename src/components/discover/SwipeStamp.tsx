import Heart from 'lucide-react-native/icons/heart';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { SHADOWS } from '@/constants/theme';
import type { SwipeAction } from '@/types/api';
import { SWIPE_DISTANCE } from './swipe-threshold';
import type { CardMotion } from './useSwipeGesture';

// Each stamp is on the side of the card that stays on screen longest.
const STAMPS = {
  like: {
    direction: 1,
    icon: Heart,
    color: 'brand',
    position: { left: 24, transform: [{ rotate: '-16deg' }] },
  },
  pass: {
    direction: -1,
    icon: X,
    color: 'photoPanel',
    position: { right: 24, transform: [{ rotate: '16deg' }] },
  },
} as const;

export function SwipeStamp({ action, motion }: { action: SwipeAction; motion: CardMotion }): ReactNode {
  const { t } = useTranslation();
  const { direction, icon, color, position } = STAMPS[action];
  const { dragX, exitDirection } = motion;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp(direction * (exitDirection.get() || dragX.get() / SWIPE_DISTANCE), 0, 1),
  }));
  return (
    <Animated.View
      aria-hidden
      pointerEvents="none"
      style={[{ position: 'absolute', top: '34%' }, position, fadeStyle]}
    >
      <View
        className="flex-row items-center gap-2 rounded-field bg-on-photo px-4 py-1"
        style={SHADOWS.floating}
      >
        <Icon icon={icon} color={color} size={28} isFilled />
        <Text variant="title" color={color}>
          {t(`discover.${action}`)}
        </Text>
      </View>
    </Animated.View>
  );
}
