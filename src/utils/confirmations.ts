import { getDevice } from '@/device/device';
import { i18n } from '@/i18n/i18n';
import { requestConfirmation } from '@/stores/confirmation-store';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('common.discardTitle'),
    message: i18n.t('common.discardMessage'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.keepEditing'),
    isDestructive: true,
  });
}

/** Explains why a denied permission is needed, and offers the system settings. */
export async function explainDeniedPermission(title: string, message: string): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title,
    message,
    confirmLabel: i18n.t('common.openSettings'),
  });
  if (isConfirmed) await getDevice().openSystemSettings();
}
