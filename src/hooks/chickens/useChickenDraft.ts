import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useStore } from 'zustand';
import { deleteItemFiles, toUploadItem, type UploadItem } from '@/services/upload-item';
import { UploadQueue } from '@/services/upload-queue';
import { setChickenDraft, useChickenDraftStore } from '@/stores/chicken-draft-store';
import type { Media } from '@/types/api';
import { areValuesEqual, buildChickenSchema, type ChickenValues } from '@/utils/chicken-values';
import { useIsOnline } from '../query/app-status';

export interface DraftController {
  clientId: string;
  form: UseFormReturn<ChickenValues>;
  uploadQueue: UploadQueue;
  items: UploadItem[];
  isRestored: boolean;
  hasChanges: boolean;
  /** Removes the draft and its files from the phone. The editor must unmount afterwards. */
  discardDraft: () => void;
}

const joinKeys = (items: UploadItem[]): string => items.map(({ key }) => key).join();

/** The editor's form and uploads. Each change is persisted under `draftKey` and restored at the next mount. */
export function useChickenDraft(
  draftKey: string,
  initialValues: ChickenValues,
  savedMedia: Media[] = [],
): DraftController {
  const [baseline] = useState(() => ({
    clientId: randomUUID(),
    values: initialValues,
    items: savedMedia.map(toUploadItem),
  }));
  const [openedDraft] = useState(() => useChickenDraftStore.getState()[draftKey] ?? baseline);
  const [uploadQueue] = useState(() => new UploadQueue(openedDraft.items));
  const isDiscarded = useRef(false);
  const isOnline = useIsOnline();
  const { clientId } = openedDraft;

  const form = useForm({
    resolver: zodResolver(buildChickenSchema()),
    mode: 'onTouched',
    defaultValues: openedDraft.values,
  });
  const items = useStore(uploadQueue.store, (state) => state.items);
  const hasChangedValues = useWatch({
    control: form.control,
    compute: (values) => !areValuesEqual(baseline.values, values),
  });
  const hasChanges = hasChangedValues || joinKeys(items) !== joinKeys(baseline.items);

  useEffect(() => {
    if (!isOnline) return;
    uploadQueue.start();
    return () => uploadQueue.stop();
  }, [uploadQueue, isOnline]);

  useEffect(() => {
    function persistDraft(): void {
      if (isDiscarded.current) return;
      setChickenDraft(draftKey, hasChanges ? { clientId, values: form.getValues(), items } : undefined);
    }
    persistDraft();
    return form.subscribe({ formState: { values: true }, callback: persistDraft });
  }, [draftKey, clientId, form, items, hasChanges]);

  function discardDraft(): void {
    isDiscarded.current = true;
    uploadQueue.stop();
    setChickenDraft(draftKey, undefined);
    uploadQueue.getItems().forEach(deleteItemFiles);
  }

  return {
    clientId,
    form,
    uploadQueue,
    items,
    isRestored: openedDraft !== baseline,
    hasChanges,
    discardDraft,
  };
}
