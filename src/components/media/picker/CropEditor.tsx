import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import { CROP_ASPECT_RATIOS, type CropShape } from '@/constants/crop-shapes';
import type { SourcePhoto } from '@/device/media';
import type { CropsByUri } from '@/hooks/media/useMediaSelection';
import { type Crop, getCenterCrop, zoomCrop } from '@/utils/media/crop';
import { CropCanvas } from './CropCanvas';
import { CropPanButtons } from './CropPanButtons';
import { CropThumbnail } from './CropThumbnail';
import { Viewport } from './Viewport';

const ZOOM_STEP = 1.25;

interface CropEditorProps {
  /** At least one. */
  photos: SourcePhoto[];
  shape: CropShape;
  onConfirm: (crops: CropsByUri) => void;
}

/** Crops a whole selection on one screen, so photos that need no change cost no tap. */
export function CropEditor({ photos, shape, onConfirm }: CropEditorProps): ReactNode {
  const { t } = useTranslation();
  const [photo, setPhoto] = useState(photos[0]!);
  const [crops, setCrops] = useState<CropsByUri>(() =>
    Object.fromEntries(photos.map((item) => [item.uri, getCenterCrop(item, CROP_ASPECT_RATIOS[shape])])),
  );
  const crop = crops[photo.uri]!;
  const setCrop = (changedCrop: Crop): void =>
    setCrops((current) => ({ ...current, [photo.uri]: changedCrop }));
  const zoomPhoto = (factor: number): void => setCrop(zoomCrop(crop, photo, factor));

  return (
    <>
      <Viewport>
        {(bounds) => (
          <>
            <CropCanvas
              key={photo.uri}
              photo={photo}
              shape={shape}
              bounds={bounds}
              crop={crop}
              onChange={setCrop}
            />
            <CropPanButtons photo={photo} crop={crop} onChange={setCrop} />
          </>
        )}
      </Viewport>
      <View className="gap-3 pt-2">
        <View className="flex-row items-center gap-2 px-5">
          <IconButton
            icon={ZoomOut}
            label={t('mediaPicker.zoomOut')}
            variant="onPhoto"
            onPress={() => zoomPhoto(1 / ZOOM_STEP)}
          />
          <Text variant="small" color="onPhoto" className="flex-1 text-center">
            {t('mediaPicker.cropHint')}
          </Text>
          <IconButton
            icon={ZoomIn}
            label={t('mediaPicker.zoomIn')}
            variant="onPhoto"
            onPress={() => zoomPhoto(ZOOM_STEP)}
          />
        </View>
        {photos.length > 1 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="grow justify-center gap-1 px-5"
          >
            {photos.map((item, index) => (
              <CropThumbnail
                key={item.uri}
                photo={item}
                crop={crops[item.uri]!}
                label={t('mediaPicker.itemLabels.photo', { number: index + 1 })}
                isSelected={item === photo}
                onPress={() => setPhoto(item)}
              />
            ))}
          </ScrollView>
        )}
        <Button
          label={t('mediaPicker.usePhotos', { count: photos.length })}
          onPress={() => onConfirm(crops)}
          className="mx-5"
        />
      </View>
    </>
  );
}
