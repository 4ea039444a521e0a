import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '@/constants/theme';

// react-native-web's useColorScheme resubscribes at each render, and so misses a change that causes one.
function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

const getThemeColors = (): ThemeColors =>
  Appearance.getColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;

/** For props that take a color value. Elsewhere use the classes, such as `bg-surface`. */
export function useThemeColors(): ThemeColors {
  return useSyncExternalStore(subscribeToAppearance, getThemeColors);
}
