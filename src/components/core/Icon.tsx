import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, color = 'text', size = 22, isFilled }: IconProps): ReactNode {
  const colorValue = useThemeColors()[color];
  return (
    <View aria-hidden className="pointer-events-none">
      <Glyph color={colorValue} size={size} fill={isFilled ? colorValue : 'none'} />
    </View>
  );
}
