import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of a single-choice list. */
export function OptionRow({ label, isSelected, onPress }: OptionRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-control flex-row items-center gap-3 border-b border-border"
    >
      <Text
        variant={isSelected ? 'bodyStrong' : 'body'}
        color={isSelected ? 'primary' : 'text'}
        className="flex-1"
      >
        {label}
      </Text>
      {isSelected && <Icon icon={Check} color="primary" />}
    </Touchable>
  );
}
