import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/stores/confirmation-store';

/**
 * Asks before the screen closes with unsaved changes, by button, gesture or Android's back button.
 * Call `disableGuard` after a save, before navigating away.
 */
export function useUnsavedChangesGuard(
  hasChanges: boolean,
  onDiscard?: () => void,
): { disableGuard: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDisabled = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isDisabled.current) {
      const isConfirmed = await requestConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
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
