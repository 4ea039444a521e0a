import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from './OfflineBanner';

export interface ScreenProps {
  header?: ReactNode;
  offlineMessage?: string;
  background?: 'background' | 'surface';
  children: ReactNode;
}

/** The frame of a screen: the status bar inset, the header and the offline banner. */
export function Screen({
  header,
  offlineMessage,
  background = 'background',
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={clsx('flex-1', background === 'surface' ? 'bg-surface' : 'bg-background')}
      style={{ paddingTop: insets.top }}
    >
      {header}
      <OfflineBanner message={offlineMessage} />
      {children}
    </View>
  );
}
