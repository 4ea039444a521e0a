import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

/** Renders nothing for a count of zero. */
export function CountBadge({ count, className }: { count: number; className?: string }): ReactNode {
  if (count === 0) return null;
  return (
    <View
      className={clsx('h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1.5', className)}
    >
      <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1} numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
