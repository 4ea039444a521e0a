import type { ImageSource } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { RemoteImage } from '@/components/core/RemoteImage';
import { useCloseOnBlur } from '@/hooks/useCloseOnBlur';
import { MediaPager } from './MediaPager';
import { MediaViewerToolbar, TOOLBAR_HEIGHT } from './MediaViewerToolbar';
import { OnDemandVideo } from './OnDemandVideo';
import { ZoomableView } from './ZoomableView';

export interface MediaViewerItem {
  /** The photo, or the poster frame of a video. */
  source: ImageSource;
  /** Shown until `source` has loaded: a thumbhash, or a smaller size that is already cached. */
  placeholder?: ImageSource;
  /** The `url` of a video `Media`. */
  videoUrl?: string;
}

interface MediaViewerProps {
  items: MediaViewerItem[];
  initialIndex?: number;
  onClose: () => void;
}

/** Full-screen photos with pinch zoom, and videos with sound. It is open while it is mounted. */
export function MediaViewer({ items, initialIndex = 0, onClose }: MediaViewerProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  useCloseOnBlur(onClose);

  function selectIndex(nextIndex: number): void {
    setIsZoomed(false);
    setIndex(nextIndex);
  }

  function renderItem({ source, placeholder, videoUrl }: MediaViewerItem, isCurrent: boolean): ReactNode {
    const image = (
      <RemoteImage
        source={source}
        placeholder={placeholder}
        contentFit="contain"
        placeholderContentFit="contain"
        accessible
        accessibilityLabel={t(videoUrl ? 'mediaViewer.video' : 'mediaViewer.photo')}
        pointerEvents="none"
        style={{ flex: 1 }}
      />
    );
    if (!videoUrl) {
      return (
        <ZoomableView isZoomed={isCurrent && isZoomed} onZoomChange={setIsZoomed}>
          {image}
        </ZoomableView>
      );
    }
    return (
      <View
        className="flex-1"
        style={{ marginTop: insets.top + TOOLBAR_HEIGHT, marginBottom: insets.bottom }}
      >
        {image}
        {isCurrent && <OnDemandVideo url={videoUrl} isRequested={index === initialIndex} />}
      </View>
    );
  }

  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={{ flex: 1 }}>
        <View className="flex-1 bg-black">
          <MediaPager
            items={items}
            index={index}
            height={height}
            isScrollEnabled={!isZoomed}
            onIndexChange={selectIndex}
            renderItem={renderItem}
          />
          <MediaViewerToolbar
            index={index}
            itemCount={items.length}
            canZoom={!items[index]?.videoUrl}
            isZoomed={isZoomed}
            onIndexChange={selectIndex}
            onZoomChange={setIsZoomed}
            onClose={onClose}
          />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
