import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useBottomInset } from '@/hooks/useBottomInset';

/** A screen's scrolling body, with the side padding, clear of the tab bar and the home indicator. */
export function ScrollContainer({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactNode {
  const paddingBottom = useBottomInset() + 16;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
      <View className={clsx('grow px-5', className)}>{children}</View>
    </ScrollView>
  );
}
