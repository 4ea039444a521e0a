import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { confirmDiscard } from '@/utils/confirmations';

/**
 * Asks before the screen closes with unsaved changes, by button, gesture or Android's back button.
 * After a save, `leaveScreen` calls `navigate` without asking.
 */
export function useUnsavedChangesGuard(
  hasChanges: boolean,
  onDiscard?: () => void,
): { leaveScreen: (navigate: () => void) => void } {
  const navigation = useNavigation();
  const isDisabled = useRef(false);
  const pendingNavigation = useRef<() => void>(undefined);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isDisabled.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  useFocusEffect(useCallback(() => void pendingNavigation.current?.(), []));

  function leaveScreen(navigate: () => void): void {
    isDisabled.current = true;
    // During a slow save, a notification may have opened a screen above this one, which `navigate` would close.
    if (navigation.isFocused()) navigate();
    else pendingNavigation.current = navigate;
  }

  return { leaveScreen };
}
