import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { TILE_COLORS } from '@/constants/theme';

export interface IconTileProps {
  icon: LucideIcon;
  color: keyof typeof TILE_COLORS;
}

export function IconTile({ icon, color }: IconTileProps): ReactNode {
  return (
    <View
      className="h-8 w-8 items-center justify-center rounded-[10px]"
      style={{ backgroundColor: TILE_COLORS[color] }}
    >
      <Icon icon={icon} color="onPhoto" size={18} />
    </View>
  );
}
