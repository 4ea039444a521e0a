import { clsx } from 'clsx';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

/** One block of a loading layout. `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }): ReactNode {
  return <View className={clsx('bg-border', className)} />;
}

/** A column of equal blocks, for a loading list. */
export function SkeletonRows({
  className,
  rowCount = 4,
}: {
  className: string;
  rowCount?: number;
}): ReactNode {
  return (
    <View className="gap-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} className={clsx('rounded-card', className)} />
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
