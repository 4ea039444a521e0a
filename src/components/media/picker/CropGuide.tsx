import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { CropShape } from '@/constants/crop-shapes';
import type { Size } from '@/device/media';
import { useThemeColors } from '@/hooks/useThemeColors';

interface CropGuideProps {
  shape: CropShape;
  /** The size of the parent. */
  bounds: Size;
  frame: Size;
}

/** Outlines a frame in the center of its parent and dims everything outside it. */
export function CropGuide({ shape, bounds, frame: { width, height } }: CropGuideProps): ReactNode {
  const { photoPanel, onPhoto } = useThemeColors();
  const left = (bounds.width - width) / 2;
  const top = (bounds.height - height) / 2;
  const halfCircle = `a${width / 2},${width / 2} 0 1 0`;
  const outline =
    shape === 'circle'
      ? `M${left},${bounds.height / 2} ${halfCircle} ${width},0 ${halfCircle} ${-width},0 Z`
      : `M${left},${top} h${width} v${height} h${-width} Z`;
  const gridLines = [1 / 3, 2 / 3]
    .map(
      (fraction) =>
        `M${left + width * fraction},${top} v${height} M${left},${top + height * fraction} h${width}`,
    )
    .join(' ');

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width={bounds.width} height={bounds.height}>
        <Path
          d={`M0,0 H${bounds.width} V${bounds.height} H0 Z ${outline}`}
          fill={photoPanel}
          fillOpacity={0.7}
          fillRule="evenodd"
        />
        {shape === 'portrait' && <Path d={gridLines} stroke={onPhoto} strokeOpacity={0.35} />}
        <Path d={outline} fill="none" stroke={onPhoto} strokeWidth={2} />
      </Svg>
    </View>
  );
}
