import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { i18n } from '@/i18n/i18n';
import { hasErrorCode } from '@/services/api-error';
import { createChicken, updateChicken } from '@/services/chickens-service';
import { isUploadedPhoto, type UploadItem } from '@/services/upload-item';
import { requestConfirmation } from '@/stores/confirmation-store';
import type { Chicken } from '@/types/api';
import { toChickenFields } from '@/utils/chicken-values';
import { useLinkChick } from '../clutches/useLinkChick';
import { cacheSavedChicken } from './own-chicken-cache';
import type { DraftController } from './useChickenDraft';

async function confirmFailedUploads(items: UploadItem[]): Promise<boolean> {
  const failedCount = items.filter((item) => item.error).length;
  if (failedCount === 0) return true;
  if (!items.some(isUploadedPhoto)) return false;
  return requestConfirmation({
    title: i18n.t('editor.failedTitle', { count: failedCount }),
    message: i18n.t('editor.failedMessage'),
    confirmLabel: i18n.t('editor.saveAnyway'),
    cancelLabel: i18n.t('common.keepEditing'),
  });
}

async function sendDraft(
  { clientId, form, uploadQueue }: DraftController,
  chickenId?: string,
): Promise<Chicken | null> {
  if (!(await uploadQueue.waitUntilSettled())) return null;
  // The form stays editable during the wait, so it is validated and read only now.
  if (!(await form.trigger())) return null;
  const items = uploadQueue.getItems();
  if (!(await confirmFailedUploads(items))) return null;

  const request = {
    ...toChickenFields(form.getValues()),
    mediaIds: items.flatMap(({ media }) => media?.id ?? []),
  };
  return chickenId ? updateChicken(chickenId, request) : createChicken({ ...request, clientId });
}

/**
 * Updates `chickenId`, or creates a chicken and links it to `chickId`. The result is `null` if the save was
 * cancelled: by the user, by going offline, or by a failure that the form already shows.
 */
export function useSaveChicken(
  draft: DraftController,
  { chickenId, chickId }: { chickenId?: string; chickId?: string },
): UseMutationResult<Chicken | null, Error, void> {
  const linkChick = useLinkChick();
  return useMutation({
    meta: { isErrorShownByCaller: true },
    mutationFn: async () => {
      const chicken = await sendDraft(draft, chickenId).catch((error: unknown) => {
        if (!hasErrorCode(error, 'media_unavailable')) throw error;
        draft.uploadQueue.repeatUploads();
        return sendDraft(draft, chickenId);
      });
      if (!chicken) return null;
      cacheSavedChicken(chicken, { isNew: !chickenId });
      if (chickId) await linkChick.mutateAsync({ chickId, chickenId: chicken.id });
      return chicken;
    },
  });
}
