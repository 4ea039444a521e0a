import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const FILL_CLASSES = { primary: 'bg-primary', success: 'bg-success', muted: 'bg-muted/40' };

/** Illustrates a figure that text beside it states. `fraction` is from 0 to 1. */
export function FractionBar({
  fraction,
  tone,
}: {
  fraction: number;
  tone: keyof typeof FILL_CLASSES;
}): ReactNode {
  return (
    <View aria-hidden className="h-2 rounded-full bg-field">
      <View
        className={clsx('h-2 rounded-full', FILL_CLASSES[tone])}
        style={{ width: `${fraction * 100}%` }}
      />
    </View>
  );
}
