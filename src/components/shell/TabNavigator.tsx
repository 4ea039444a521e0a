import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { TabBar } from './TabBar';

export function TabNavigator(): ReactNode {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
