import { getDevice } from '@/device/device';
import { i18n } from '@/i18n/i18n';
import { requestConfirmation } from '@/stores/confirmation-store';

/** Resolves with whether camera access is granted. After a denial it explains the need and offers the settings. */
export async function requestCameraAccess(): Promise<boolean> {
  if (await getDevice().media.requestPermission('camera')) return true;

  const shouldOpenSettings = await requestConfirmation({
    title: i18n.t('mediaPicker.cameraDeniedTitle'),
    message: i18n.t('mediaPicker.cameraDeniedMessage'),
    confirmLabel: i18n.t('common.openSettings'),
  });
  if (shouldOpenSettings) await getDevice().openSystemSettings();
  return false;
}
