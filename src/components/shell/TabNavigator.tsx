import { LinearGradient } from 'expo-linear-gradient';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TAB_BAR_HEIGHT, useTabBarMargin } from '@/hooks/useBottomInset';
import { useThemeColors } from '@/hooks/useThemeColors';
import { TabBar } from './TabBar';

/** Fades out the content that scrolls behind and below the floating tab bar. */
function TabBarScrim(): ReactNode {
  const { background } = useThemeColors();
  const height = TAB_BAR_HEIGHT + useTabBarMargin();
  return (
    <View className="pointer-events-none absolute inset-x-0 bottom-0">
      <LinearGradient colors={[`${background}00`, background]} locations={[0, 0.35]} style={{ height }} />
    </View>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tabs
      tabBar={(props) => (
        <>
          <TabBarScrim />
          <TabBar {...props} />
        </>
      )}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
