import { clsx } from 'clsx';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

/** One block of a loading layout. `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }): ReactNode {
  return <View className={clsx('bg-border', className)} />;
}

interface SkeletonListProps {
  /** Gives the size and radius of each row's thumbnail. */
  thumbnailClassName: string;
  rowCount?: number;
}

/** Rows of a thumbnail beside two lines of text. */
export function SkeletonList({ thumbnailClassName, rowCount = 4 }: SkeletonListProps): ReactNode {
  return (
    <View className="gap-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 rounded-card bg-surface p-3">
          <Skeleton className={thumbnailClassName} />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-4 w-1/2 rounded-full" />
            <Skeleton className="h-3 w-3/4 rounded-full" />
          </View>
        </View>
      ))}
    </View>
  );
}

export function SkeletonForm(): ReactNode {
  return (
    <View className="gap-5">
      {[0, 1, 2, 3].map((index) => (
        <View key={index} className="gap-2">
          <Skeleton className="h-3.5 w-24 rounded-full" />
          <Skeleton className="h-control rounded-field" />
        </View>
      ))}
    </View>
  );
}

/** Pulses its blocks together and announces them as one loading element. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.9);
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ flexGrow: 1 }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}
