import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The floating tab bar, including its raised center photo. */
export const TAB_BAR_HEIGHT = 86;
const TAB_BAR_MIN_MARGIN = 8;

export function useTabBarMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, TAB_BAR_MIN_MARGIN);
}

/** The height that the home indicator and, on a tab, the tab bar cover at the bottom of the screen. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const tabBarMargin = useTabBarMargin();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return isInTab ? TAB_BAR_HEIGHT + tabBarMargin : insets.bottom;
}
