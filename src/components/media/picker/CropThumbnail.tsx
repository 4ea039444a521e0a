import { clsx } from 'clsx';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/core/Touchable';
import type { SourcePhoto } from '@/device/media';
import type { Crop } from '@/utils/media/crop';

const THUMBNAIL_WIDTH = 44;

interface CropThumbnailProps {
  photo: SourcePhoto;
  crop: Crop;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function CropThumbnail({ photo, crop, label, isSelected, onPress }: CropThumbnailProps): ReactNode {
  const scale = THUMBNAIL_WIDTH / crop.width;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx('rounded-xl border-2 p-0.5', isSelected ? 'border-on-photo' : 'border-transparent')}
    >
      <View
        className="pointer-events-none overflow-hidden rounded-lg bg-on-photo"
        style={{ width: THUMBNAIL_WIDTH, height: crop.height * scale }}
      >
        <Image
          source={{ uri: photo.uri }}
          style={{
            position: 'absolute',
            left: -crop.originX * scale,
            top: -crop.originY * scale,
            width: photo.width * scale,
            height: photo.height * scale,
          }}
        />
      </View>
    </Touchable>
  );
}
