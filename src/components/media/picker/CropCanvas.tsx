import { Image } from 'expo-image';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CROP_ASPECT_RATIOS, type CropShape } from '@/constants/crop-shapes';
import type { Size, SourcePhoto } from '@/device/media';
import { type Crop, fitSize, moveCrop, zoomCrop } from '@/utils/media/crop';
import { CropGuide } from './CropGuide';

const FRAME_MARGIN = { horizontal: 20, vertical: 8 };

interface CropCanvasProps {
  photo: SourcePhoto;
  shape: CropShape;
  bounds: Size;
  crop: Crop;
  /** Runs at the end of each gesture. */
  onChange: (crop: Crop) => void;
}

/** A photo that pans and zooms behind a fixed frame. */
export function CropCanvas({ photo, shape, bounds, crop, onChange }: CropCanvasProps): ReactNode {
  const aspectRatio = CROP_ASPECT_RATIOS[shape];
  const frame = fitSize(
    { width: bounds.width - 2 * FRAME_MARGIN.horizontal, height: bounds.height - 2 * FRAME_MARGIN.vertical },
    aspectRatio,
  );
  const baseScale = frame.width / fitSize(photo, aspectRatio).width;
  const liveCrop = useSharedValue(crop);
  useEffect(() => liveCrop.set(crop), [liveCrop, crop]);

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const scale = frame.width / liveCrop.get().width;
      liveCrop.set(moveCrop(liveCrop.get(), photo, -changeX / scale, -changeY / scale));
    })
    .onEnd(() => scheduleOnRN(onChange, liveCrop.get()));
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => liveCrop.set(zoomCrop(liveCrop.get(), photo, scaleChange)))
    .onEnd(() => scheduleOnRN(onChange, liveCrop.get()));

  const transformStyle = useAnimatedStyle(() => {
    const { originX, originY, width, height } = liveCrop.get();
    const scale = frame.width / width;
    return {
      transform: [
        { translateX: ((photo.width - width) / 2 - originX) * scale },
        { translateY: ((photo.height - height) / 2 - originY) * scale },
        { scale: scale / baseScale },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View collapsable={false} className="absolute inset-0 items-center justify-center">
        <Animated.View
          style={[{ width: photo.width * baseScale, height: photo.height * baseScale }, transformStyle]}
        >
          <View className="pointer-events-none flex-1 bg-on-photo">
            <Image source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />
          </View>
        </Animated.View>
        <CropGuide shape={shape} bounds={bounds} frame={frame} />
      </View>
    </GestureDetector>
  );
}
