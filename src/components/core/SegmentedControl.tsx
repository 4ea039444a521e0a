import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" className="min-h-control flex-row rounded-field bg-field p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'items-center justify-center rounded-xl px-2',
              options.length === 2 ? 'flex-1' : 'shrink grow',
              isSelected ? 'bg-surface dark:bg-border' : 'bg-transparent',
            )}
            style={isSelected && SHADOWS.card}
          >
            <Text variant="bodyStrong" color={isSelected ? 'text' : 'muted'} className="text-center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
