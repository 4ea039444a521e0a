import Heart from 'lucide-react-native/icons/heart';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { ChickenThumbnail } from '@/components/chicken/ChickenThumbnail';
import { Icon } from '@/components/core/Icon';
import { Photo } from '@/components/core/Photo';
import { Text } from '@/components/core/Text';
import { SHADOWS } from '@/constants/theme';
import type { ChickenSummary, Match } from '@/types/api';

const SPRING = { duration: 600, dampingRatio: 0.65 };
const HEART_DELAY_MS = 350;
const TILT_DEG = 8;
/** Positioned relative to the large heart, whose scale animation moves them outward. */
const SMALL_HEARTS = [
  { left: -42, top: 22, size: 22, rotate: '-18deg', opacity: 0.9 },
  { left: -78, top: 42, size: 14, rotate: '-30deg', opacity: 0.6 },
  { left: -108, top: 24, size: 10, rotate: '-12deg', opacity: 0.45 },
  { left: 82, top: 36, size: 20, rotate: '16deg', opacity: 0.9 },
  { left: 122, top: 46, size: 14, rotate: '28deg', opacity: 0.6 },
  { left: 158, top: 38, size: 10, rotate: '12deg', opacity: 0.45 },
];

interface FramedPhotoProps {
  chicken: ChickenSummary | null;
  /** -1 for the left photo, 1 for the right. */
  side: -1 | 1;
  progress: SharedValue<number>;
}

function FramedPhoto({ chicken, side, progress }: FramedPhotoProps): ReactNode {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const width = Math.min(window.width * 0.44, window.height * 0.22);
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: side * width * 1.5 * (1 - progress.get()) },
      { translateY: side * 8 },
      { rotate: `${side * TILT_DEG * (4 - 3 * progress.get())}deg` },
    ],
  }));
  return (
    <Animated.View style={[{ width, marginHorizontal: -3 }, entranceStyle]}>
      <View className="rounded-card bg-on-photo p-1.5 pb-0" style={SHADOWS.floating}>
        {chicken ? (
          <Photo
            url={chicken.cover.cardUrl}
            thumbhash={chicken.cover.thumbhash}
            className="aspect-[4/5] rounded-field"
          />
        ) : (
          <ChickenThumbnail cover={null} className="aspect-[4/5] rounded-field" />
        )}
        <Text variant="subheading" color="photoPanel" numberOfLines={1} className="px-5 py-1.5 text-center">
          {chicken?.name ?? t('discover.match.removedChicken')}
        </Text>
      </View>
    </Animated.View>
  );
}

/** The two chickens spring in from the sides, and then a heart appears between them. */
export function MatchPhotos({ match }: { match: Match }): ReactNode {
  const progress = useSharedValue(0);
  const heartScale = useSharedValue(0);
  useEffect(() => {
    progress.set(withSpring(1, SPRING));
    heartScale.set(withDelay(HEART_DELAY_MS, withSpring(1, SPRING)));
  }, [progress, heartScale]);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: heartScale.get() }] }));

  return (
    <View className="items-center pt-3">
      <View className="flex-row">
        <FramedPhoto chicken={match.myChicken} side={-1} progress={progress} />
        <FramedPhoto chicken={match.otherChicken} side={1} progress={progress} />
      </View>
      <Animated.View style={[{ marginTop: -14 }, heartStyle]}>
        {SMALL_HEARTS.map(({ size, rotate, ...style }) => (
          <View key={style.left} className="absolute" style={{ ...style, transform: [{ rotate }] }}>
            <Icon icon={Heart} color="onPhoto" size={size} isFilled />
          </View>
        ))}
        <View
          className="h-16 w-16 items-center justify-center rounded-full bg-on-photo"
          style={SHADOWS.floating}
        >
          <Icon icon={Heart} color="brand" size={32} isFilled />
        </View>
      </Animated.View>
    </View>
  );
}
