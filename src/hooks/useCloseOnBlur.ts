import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** A sheet or a modal renders above the navigator, so it would cover a screen that a notification opens. */
export function useCloseOnBlur(onClose: () => void, isOpen = true): void {
  const navigation = useNavigation();
  const handleBlur = useEffectEvent(onClose);

  useEffect(() => {
    if (isOpen) return navigation.addListener('blur', () => handleBlur());
  }, [navigation, isOpen]);
}
