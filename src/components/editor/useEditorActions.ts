import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftController } from '@/hooks/chickens/useChickenDraft';
import { useSaveChicken } from '@/hooks/chickens/useSaveChicken';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { Chicken } from '@/types/api';
import type { ChickenValues } from '@/utils/chicken-values';
import { confirmDiscard } from '@/utils/confirmations';
import { getErrorCodeMessage } from '@/utils/error-message';
import { showSubmitError } from '@/utils/form-errors';
import { navigateBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';

export type SaveMode = 'close' | 'addAnother';

export interface EditorTarget {
  /** The chicken to edit. */
  chicken?: Chicken;
  /** The chick whose profile the new chicken becomes. */
  chickId?: string;
  /** Requests a fresh form that starts with `sharedValues`. */
  onRestart: (sharedValues: Partial<ChickenValues>) => void;
}

interface EditorActions {
  runningSaveMode: SaveMode | undefined;
  saveForm: (mode: SaveMode) => Promise<void>;
  confirmRestart: () => Promise<void>;
  closeAfterDeletion: () => void;
}

/** Every way in which the editor ends. Each one discards the draft. */
export function useEditorActions(
  draft: DraftController,
  { chicken, chickId, onRestart }: EditorTarget,
): EditorActions {
  const { t } = useTranslation();
  const { form, discardDraft } = draft;
  const [saveMode, setSaveMode] = useState<SaveMode>();
  const saveChicken = useSaveChicken(draft, { chickenId: chicken?.id, chickId });
  const { leaveScreen } = useUnsavedChangesGuard(draft.hasChanges, discardDraft);

  function finishSave({ name }: Chicken, mode: SaveMode): void {
    discardDraft();
    showToast('success', t(`editor.saved.${mode}`, { name }));
    // Chickens that are entered in a row are usually from one clutch.
    const { breed, breedOther, color, hatchDate, bloodline, isPublished } = form.getValues();
    if (mode === 'addAnother') onRestart({ breed, breedOther, color, hatchDate, bloodline, isPublished });
    else leaveScreen(navigateBack);
  }

  function startSave(mode: SaveMode): void {
    setSaveMode(mode);
    saveChicken.mutate(undefined, {
      onSuccess: (savedChicken) => savedChicken && finishSave(savedChicken, mode),
      onError: (error) => showSubmitError(form, error),
    });
  }

  function saveForm(mode: SaveMode): Promise<void> {
    // An invalid field can be outside the viewport.
    const showInvalidToast = (): void => showToast('error', getErrorCodeMessage('validation_failed'));
    return form.handleSubmit(() => startSave(mode), showInvalidToast)();
  }

  async function confirmRestart(): Promise<void> {
    if (!(await confirmDiscard())) return;
    discardDraft();
    onRestart({});
  }

  function closeAfterDeletion(): void {
    discardDraft();
    leaveScreen(() => router.dismissTo('/my-chickens'));
  }

  return {
    runningSaveMode: saveChicken.isPending ? saveMode : undefined,
    saveForm,
    confirmRestart,
    closeAfterDeletion,
  };
}
