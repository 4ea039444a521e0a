import { useState } from 'react';
import type { CropShape } from '@/constants/crop-shapes';
import { getDevice } from '@/device/device';
import type { SourceFile, SourcePhoto } from '@/device/media';
import type { MediaKind } from '@/types/api';
import { getErrorCodeMessage } from '@/utils/error-message';
import { type CheckedFiles, checkFiles } from '@/utils/media/check-files';
import type { Crop } from '@/utils/media/crop';
import { type PreparedFile, prepareFile } from '@/utils/media/prepare-file';
import { showToast } from '@/utils/toast';
import { requestCameraAccess } from './camera-access';

const MEDIA_KINDS: MediaKind[] = ['photo', 'video'];

export type CropsByUri = Record<string, Crop>;

export interface MediaSelectionOptions {
  /** Without it, photos are not cropped. */
  cropShape?: CropShape;
  maxPhotoCount: number;
  maxVideoCount?: number;
  /** Receives each file as soon as it is prepared, in the order of selection. */
  onPick: (file: PreparedFile) => void | Promise<void>;
}

type SelectionStep =
  | { name: 'camera'; mode: MediaKind; isMuted: boolean }
  | { name: 'crop'; photos: SourcePhoto[]; shape: CropShape; confirmCrops: (crops: CropsByUri) => void };

interface MediaSelection {
  step: SelectionStep | null;
  isPreparing: boolean;
  availableKinds: MediaKind[];
  openLibrary: () => Promise<void>;
  openCamera: (mode: MediaKind) => Promise<void>;
  selectFiles: (files: SourceFile[]) => void;
  cancelStep: () => void;
}

export function useMediaSelection(options: MediaSelectionOptions): MediaSelection {
  const { cropShape, maxPhotoCount, maxVideoCount = 0, onPick } = options;
  const [step, setStep] = useState<SelectionStep | null>(null);
  const [runningTaskCount, setRunningTaskCount] = useState(0);
  const maxCounts = { photo: maxPhotoCount, video: maxVideoCount };
  const availableKinds = MEDIA_KINDS.filter((kind) => maxCounts[kind] > 0);

  function trackTask<Result>(task: Promise<Result>): Promise<Result> {
    setRunningTaskCount((count) => count + 1);
    return task.finally(() => setRunningTaskCount((count) => count - 1));
  }

  async function prepareFiles(checkedFiles: CheckedFiles, crops: CropsByUri): Promise<void> {
    const errorMessages = new Set(checkedFiles.errorMessages);
    // One at a time: a decoded 12-megapixel photo takes 48 MB.
    for (const file of checkedFiles.acceptedFiles) {
      try {
        await onPick(await prepareFile(file, crops[file.uri]));
      } catch {
        errorMessages.add(getErrorCodeMessage('media_unsupported'));
      }
    }
    // Shown only now, because the crop editor's modal would have covered the toast.
    if (errorMessages.size > 0) showToast('error', [...errorMessages].join('\n'));
  }

  function selectFiles(files: SourceFile[]): void {
    const checkedFiles = checkFiles(files, maxCounts);
    const photos = checkedFiles.acceptedFiles.filter((file) => file.kind === 'photo');
    const confirmCrops = (crops: CropsByUri): void => {
      setStep(null);
      void trackTask(prepareFiles(checkedFiles, crops));
    };
    if (cropShape && photos.length > 0) setStep({ name: 'crop', photos, shape: cropShape, confirmCrops });
    else confirmCrops({});
  }

  async function openLibrary(): Promise<void> {
    await trackTask(getDevice().media.pickFromLibrary(availableKinds, maxPhotoCount + maxVideoCount)).then(
      selectFiles,
      () => showToast('error', getErrorCodeMessage('media_unsupported')),
    );
  }

  async function openCamera(mode: MediaKind): Promise<void> {
    if (!(await requestCameraAccess())) return;
    const hasAudio = mode === 'video' && (await getDevice().media.requestPermission('microphone'));
    setStep({ name: 'camera', mode, isMuted: !hasAudio });
  }

  return {
    step,
    isPreparing: runningTaskCount > 0,
    availableKinds,
    openLibrary,
    openCamera,
    selectFiles,
    cancelStep: () => setStep(null),
  };
}
