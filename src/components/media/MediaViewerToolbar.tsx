import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';

export const TOOLBAR_HEIGHT = 56;

interface MediaViewerToolbarProps {
  index: number;
  itemCount: number;
  canZoom: boolean;
  isZoomed: boolean;
  onIndexChange: (index: number) => void;
  onZoomChange: (isZoomed: boolean) => void;
  onClose: () => void;
}

export function MediaViewerToolbar(props: MediaViewerToolbarProps): ReactNode {
  const { index, itemCount, canZoom, isZoomed, onIndexChange, onZoomChange, onClose } = props;
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-3 flex-row items-center justify-between"
      style={{ top, height: TOOLBAR_HEIGHT }}
    >
      <IconButton icon={X} label={t('common.close')} variant="onPhoto" onPress={onClose} />
      {itemCount > 1 && (
        <View className="flex-row items-center gap-2 rounded-full bg-black/60">
          <IconButton
            icon={ChevronLeft}
            label={t('mediaViewer.previous')}
            variant="onPhoto"
            isDisabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <Text variant="bodyStrong" color="onPhoto" aria-live="polite">
            {`${index + 1} / ${itemCount}`}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('mediaViewer.next')}
            variant="onPhoto"
            isDisabled={index === itemCount - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </View>
      )}
      <IconButton
        icon={isZoomed ? ZoomOut : ZoomIn}
        label={t(isZoomed ? 'mediaViewer.zoomOut' : 'mediaViewer.zoomIn')}
        variant="onPhoto"
        isDisabled={!canZoom}
        onPress={() => onZoomChange(!isZoomed)}
      />
    </View>
  );
}
