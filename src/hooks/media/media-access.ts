import { getDevice } from '@/device/device';
import { i18n } from '@/i18n/i18n';
import { requestConfirmation } from '@/stores/confirmation-store';

/** Resolves with whether `permission` is granted. After a denial it explains the need and offers the settings. */
export async function requestMediaAccess(permission: 'camera' | 'library'): Promise<boolean> {
  if (await getDevice().media.requestPermission(permission)) return true;

  const shouldOpenSettings = await requestConfirmation({
    title: i18n.t(`mediaPicker.deniedTitles.${permission}`),
    message: i18n.t(`mediaPicker.deniedMessages.${permission}`),
    confirmLabel: i18n.t('common.openSettings'),
  });
  if (shouldOpenSettings) await getDevice().openSystemSettings();
  return false;
}
