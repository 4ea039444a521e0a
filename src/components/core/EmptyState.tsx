import bantam from '@assets/brand/mascot-bantam.webp';
import hen from '@assets/brand/mascot-hen.webp';
import lacedHen from '@assets/brand/mascot-laced-hen.webp';
import rooster from '@assets/brand/mascot-rooster.webp';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

const MASCOTS = { bantam, hen, lacedHen, rooster };
const MASCOT_SIZE = 220;
const SHORT_WINDOW_MASCOT_SIZE = 136;

interface EmptyStateProps {
  mascot?: keyof typeof MASCOTS;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Further actions, below the main one. */
  children?: ReactNode;
}

/** Fills its parent. Outside a list, put it in a `ScrollContainer`. */
export function EmptyState({ mascot, title, message, action, children }: EmptyStateProps): ReactNode {
  const size = useIsShortWindow() ? SHORT_WINDOW_MASCOT_SIZE : MASCOT_SIZE;
  return (
    <View className="w-full max-w-80 grow justify-center gap-2 self-center py-4">
      {mascot && (
        <View className="mb-3 self-center rounded-full bg-tint" style={{ padding: size * 0.05 }}>
          <Image
            source={MASCOTS[mascot]}
            contentFit="contain"
            style={{ width: size * 0.9, height: size * 0.9 }}
          />
        </View>
      )}
      <Text variant="heading" role="heading" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      )}
      {action && <Button {...action} className="mt-2" />}
      {children}
    </View>
  );
}
