import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useThemeColors } from '@/hooks/useThemeColors';
import { IconTile, type IconTileProps } from './IconTile';

interface SettingsRowProps extends IconTileProps {
  label: string;
  /** Moves below the label if both do not fit on one line. */
  value?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

export function SettingsRow({
  label,
  value,
  isDestructive,
  isLoading,
  onPress,
  ...tile
}: SettingsRowProps): ReactNode {
  const colors = useThemeColors();
  return (
    <Touchable
      aria-label={value ? `${label}: ${value}` : label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      className="min-h-control flex-row items-center gap-3 py-2"
    >
      <IconTile {...tile} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
        {value !== undefined && (
          <Text variant="small" color="muted" numberOfLines={1} ellipsizeMode="middle">
            {value}
          </Text>
        )}
      </View>
      {isLoading ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon icon={ChevronRight} color="muted" size={20} />
      )}
    </Touchable>
  );
}
