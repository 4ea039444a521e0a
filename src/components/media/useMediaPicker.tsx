import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '@/components/core/ActionSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { type MediaSelectionOptions, useMediaSelection } from '@/hooks/media/useMediaSelection';
import { CameraCapture } from './picker/CameraCapture';
import { CropEditor } from './picker/CropEditor';
import { PickerModal } from './picker/PickerModal';

const CAPTURE_ICONS = { photo: Camera, video: Video };

interface MediaPickerOptions extends MediaSelectionOptions {
  /** The title of the source sheet. */
  title: string;
  /** Listed below the sources. */
  extraActions?: SheetAction[];
}

export interface MediaPicker {
  openPicker: () => void;
  /** True from the selection until `onPick` has received the last file. */
  isPreparing: boolean;
  /** The source sheet, the camera and the crop editor. Render it anywhere in the screen. */
  pickerElement: ReactNode;
}

/** Leads from the source sheet through the camera or the library and the crop to prepared files. */
export function useMediaPicker({ title, extraActions = [], ...options }: MediaPickerOptions): MediaPicker {
  const { t } = useTranslation();
  const sourceSheet = useDisclosure();
  const selection = useMediaSelection(options);
  const { step } = selection;

  const actions = [
    { label: t('mediaPicker.chooseFromLibrary'), icon: Images, onPress: selection.openLibrary },
    ...selection.availableKinds.map((kind) => ({
      label: t(`mediaPicker.capture.${kind}`),
      icon: CAPTURE_ICONS[kind],
      onPress: () => selection.openCamera(kind),
    })),
    ...extraActions,
  ];

  const pickerElement = (
    <>
      <ActionSheet isOpen={sourceSheet.isOpen} onClose={sourceSheet.close} title={title} actions={actions} />
      {step && (
        <PickerModal
          title={step.name === 'crop' ? t('mediaPicker.cropTitle') : t(`mediaPicker.capture.${step.mode}`)}
          onClose={selection.cancelStep}
        >
          {step.name === 'crop' ? (
            <CropEditor photos={step.photos} shape={step.shape} onConfirm={step.confirmCrops} />
          ) : (
            <CameraCapture
              mode={step.mode}
              isMuted={step.isMuted}
              guideShape={options.cropShape}
              onCapture={(file) => selection.selectFiles([file])}
            />
          )}
        </PickerModal>
      )}
    </>
  );

  return { openPicker: sourceSheet.open, isPreparing: selection.isPreparing, pickerElement };
}
