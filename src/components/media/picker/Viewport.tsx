import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Size } from '@/device/media';

/** Takes the free height of its parent, and centers what `children` renders for that size. */
export function Viewport({ children }: { children: (size: Size) => ReactNode }): ReactNode {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(width);
  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {children({ width, height })}
    </View>
  );
}
