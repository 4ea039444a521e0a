import type { BottomSheetModal, BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { type Ref, useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';
import { getDevice } from '@/device/device';

interface SheetModalProps extends Pick<BottomSheetModalProps, 'onAnimate' | 'onChange' | 'onDismiss'> {
  ref: Ref<BottomSheetModal>;
}

/** Returns the props with which an imperative `BottomSheetModal` follows `isOpen` and the back button. */
export function useSheetModal(isOpen: boolean, onClose: () => void): SheetModalProps {
  const ref = useRef<BottomSheetModal>(null);
  const shouldBeOpen = useRef(isOpen);
  // After a dismiss() while the sheet is off screen, the library ignores present().
  const isOnScreen = useRef(false);
  const handleBackButton = useEffectEvent(onClose);

  useEffect(() => {
    shouldBeOpen.current = isOpen;
    if (!isOpen) {
      if (isOnScreen.current) ref.current?.dismiss();
      return;
    }
    Keyboard.dismiss();
    ref.current?.present();
    return getDevice().interceptBackButton(() => handleBackButton());
  }, [isOpen]);

  function handleSnapIndex(index: number): void {
    if (index < 0) return;
    isOnScreen.current = true;
    if (!shouldBeOpen.current) ref.current?.dismiss();
  }

  return {
    ref,
    onAnimate: (_fromIndex, toIndex) => handleSnapIndex(toIndex),
    onChange: handleSnapIndex,
    onDismiss: () => {
      isOnScreen.current = false;
      onClose();
    },
  };
}
