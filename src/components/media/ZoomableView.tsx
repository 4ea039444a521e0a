import { type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DEFAULT_ZOOM_SCALE = 2.5;
const MAX_SCALE = 5;

interface ZoomableViewProps {
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Limits `offset` so that content of `size`, magnified by `scale`, still covers the window. */
function clampOffset(offset: number, size: number, scale: number): number {
  'worklet';
  const maxOffset = (size * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Window-sized content that zooms by pinch, by double tap and through `isZoomed`. */
export function ZoomableView({ isZoomed, onZoomChange, children }: ZoomableViewProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (isZoomed) {
      if (scale.get() === 1) scale.set(withTiming(DEFAULT_ZOOM_SCALE));
      return;
    }
    scale.set(withTiming(1));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }, [isZoomed, scale, offsetX, offsetY]);

  function moveContent(changeX: number, changeY: number): void {
    'worklet';
    offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
    offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const growth = nextScale / scale.get() - 1;
      scale.set(nextScale);
      // The point between the fingers stays where it is.
      moveContent(
        (width / 2 + offsetX.get() - focalX) * growth,
        (height / 2 + offsetY.get() - focalY) * growth,
      );
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => moveContent(changeX, changeY));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(() => scheduleOnRN(onZoomChange, !isZoomed));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} className="flex-1">
        <Animated.View style={[{ flex: 1 }, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
