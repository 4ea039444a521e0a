import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Set it, to true or false, when the chip is one of several choices. */
  isSelected?: boolean;
  icon?: LucideIcon;
  leading?: ReactNode;
}

export function Chip({ label, onPress, isSelected, icon, leading }: ChipProps): ReactNode {
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 flex-row items-center gap-1.5 rounded-full px-4',
        isSelected ? 'bg-tint' : 'bg-field',
      )}
    >
      {leading}
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant={isSelected ? 'smallStrong' : 'small'} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
