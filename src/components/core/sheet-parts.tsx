// The library's own parts are announced as controls with English labels. `Sheet` has a close button instead.
import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <View aria-hidden pointerEvents="box-none" className="absolute inset-0">
      <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
    </View>
  );
}

export function SheetBackground(): ReactNode {
  return <View className="absolute inset-0 rounded-t-sheet bg-surface" />;
}

export function SheetHandle(): ReactNode {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-border" />;
}
