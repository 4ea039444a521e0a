import logo from '@assets/brand/logo.webp';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';

export function Logo({ size, borderRadius = size / 4 }: { size: number; borderRadius?: number }): ReactNode {
  return <Image source={logo} style={{ width: size, height: size, borderRadius }} />;
}
