import { clsx } from 'clsx';
import Feather from 'lucide-react-native/icons/feather';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { Photo } from '@/components/core/Photo';
import type { Media } from '@/types/api';

interface ChickenThumbnailProps {
  /** Without one, as for a removed chicken, a feather shows. */
  cover: Media | null | undefined;
  /** Gives the size and radius. */
  className: string;
}

export function ChickenThumbnail({ cover, className }: ChickenThumbnailProps): ReactNode {
  if (!cover) {
    return (
      <View className={clsx('items-center justify-center bg-field', className)}>
        <Icon icon={Feather} color="muted" size={18} />
      </View>
    );
  }
  // In a square or a circle, the top of the photo keeps the head.
  return (
    <Photo url={cover.thumbnailUrl} thumbhash={cover.thumbhash} contentPosition="top" className={className} />
  );
}
