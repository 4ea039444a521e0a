import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '@/utils/confirmations';

/**
 * Asks before the screen closes with unsaved changes, by button, gesture or Android's back button.
 * Call `disableGuard` after a save, before navigating away.
 */
export function useUnsavedChangesGuard(
  hasChanges: boolean,
  onDiscard?: () => void,
): { disableGuard: () => void } {
  const navigation = useNavigation();
  const isDisabled = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isDisabled.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    disableGuard: () => {
      isDisabled.current = true;
    },
  };
}
