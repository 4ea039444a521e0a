import { getDevice } from '@/device/device';
import { i18n } from '@/i18n/i18n';
import { explainDeniedPermission } from '@/utils/confirmations';

/** Resolves with whether camera access is granted. After a denial it explains the need and offers the settings. */
export async function requestCameraAccess(): Promise<boolean> {
  if (await getDevice().media.requestPermission('camera')) return true;

  await explainDeniedPermission(
    i18n.t('mediaPicker.cameraDeniedTitle'),
    i18n.t('mediaPicker.cameraDeniedMessage'),
  );
  return false;
}
