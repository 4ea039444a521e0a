import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BRAND_GRADIENT } from '@/constants/theme';

/** The coral gradient with circles. It fills its parent; render it as the first child. */
export function BrandBackground(): ReactNode {
  return (
    <View className="pointer-events-none absolute inset-0 overflow-hidden">
      <LinearGradient
        colors={BRAND_GRADIENT}
        locations={[0, 0.4, 1]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute -right-20 -top-10 h-52 w-52 rounded-full bg-white/10" />
      <View className="absolute -left-14 top-1/3 h-48 w-48 rounded-full bg-white/10" />
      <View className="absolute -bottom-16 -right-6 h-36 w-36 rounded-full bg-white/10" />
    </View>
  );
}
