import type { UploadItem } from '@/services/upload-item';
import type { ChickenValues } from '@/utils/chicken-values';
import { createPersistedStore } from './create-persisted-store';

/** Any other draft has the id of its chicken or chick as its key. */
export const NEW_CHICKEN_DRAFT_KEY = 'new';

/** The unsaved content of the editor. It remains only if the app ended while the editor was open. */
export interface ChickenDraft {
  clientId: string;
  values: ChickenValues;
  items: UploadItem[];
}

export const useChickenDraftStore = createPersistedStore<Record<string, ChickenDraft | undefined>>(
  'chicken-drafts',
  {},
);

export function setChickenDraft(draftKey: string, draft: ChickenDraft | undefined): void {
  useChickenDraftStore.setState({ [draftKey]: draft });
}
