import { clsx } from 'clsx';
import type { ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { toAbsoluteUrl } from '@/services/transport';
import { RemoteImage } from './RemoteImage';

const FADE_DURATION_MS = 180;

interface PhotoProps
  extends
    Pick<ViewProps, 'className' | 'style'>,
    Pick<ImageProps, 'contentFit' | 'contentPosition' | 'priority'> {
  /** One of a `Media`'s URLs. Use the smallest that fills the space. */
  url: string;
  thumbhash?: string;
  /** Read by screen readers. Omit it where text beside the photo says the same. */
  label?: string;
}

/** A photo from the server, which fades in from its placeholder. */
export function Photo({ url, thumbhash, label, className, style, ...imageProps }: PhotoProps): ReactNode {
  return (
    <View className={clsx('pointer-events-none overflow-hidden bg-field', className)} style={style}>
      <RemoteImage
        source={{ uri: toAbsoluteUrl(url) }}
        placeholder={thumbhash ? { thumbhash } : undefined}
        placeholderContentFit="cover"
        recyclingKey={url}
        transition={FADE_DURATION_MS}
        accessible={label !== undefined}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
    </View>
  );
}
