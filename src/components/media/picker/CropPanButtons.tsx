import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/core/IconButton';
import type { Size } from '@/device/media';
import { type Crop, moveCrop } from '@/utils/media/crop';

const STEP_SHARE_OF_CROP_WIDTH = 0.1;

const DIRECTIONS = [
  { name: 'left', icon: ChevronLeft, signX: -1, signY: 0, className: 'absolute left-1' },
  { name: 'right', icon: ChevronRight, signX: 1, signY: 0, className: 'absolute right-1' },
  { name: 'up', icon: ChevronUp, signX: 0, signY: -1, className: 'absolute top-1' },
  { name: 'down', icon: ChevronDown, signX: 0, signY: 1, className: 'absolute bottom-1' },
] as const;

interface CropPanButtonsProps {
  photo: Size;
  crop: Crop;
  onChange: (crop: Crop) => void;
}

/** The alternative to dragging: a button at each edge beyond which the photo continues. */
export function CropPanButtons({ photo, crop, onChange }: CropPanButtonsProps): ReactNode {
  const { t } = useTranslation();
  const stepPx = crop.width * STEP_SHARE_OF_CROP_WIDTH;
  return DIRECTIONS.map(({ name, icon, signX, signY, className }) => {
    const movedCrop = moveCrop(crop, photo, signX * stepPx, signY * stepPx);
    const distancePx = Math.hypot(movedCrop.originX - crop.originX, movedCrop.originY - crop.originY);
    return (
      distancePx >= 1 && (
        <IconButton
          key={name}
          icon={icon}
          label={t(`mediaPicker.moveFrame.${name}`)}
          variant="onPhoto"
          onPress={() => onChange(movedCrop)}
          className={className}
        />
      )
    );
  });
}
