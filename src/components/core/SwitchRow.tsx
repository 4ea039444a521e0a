import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { useThemeColors } from '@/hooks/useThemeColors';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  className?: string;
}

/** A labelled switch. The whole row is the touch target. */
export function SwitchRow({ label, hint, leading, value, onChange, className }: SwitchRowProps): ReactNode {
  const colors = useThemeColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      className={clsx('min-h-control flex-row items-center gap-3', className)}
    >
      {leading}
      <View className="flex-1">
        <Text>{label}</Text>
        {hint !== undefined && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )}
      </View>
      <View aria-hidden className="pointer-events-none">
        <Switch
          value={value}
          trackColor={{ true: colors.primary, false: colors.muted }}
          ios_backgroundColor={colors.muted}
          thumbColor={colors.onPhoto}
        />
      </View>
    </Touchable>
  );
}
