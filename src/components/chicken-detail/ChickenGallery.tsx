import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/core/Badge';
import { Photo } from '@/components/core/Photo';
import { MediaPager } from '@/components/media/MediaPager';
import { MediaViewer, type MediaViewerItem } from '@/components/media/MediaViewer';
import { PlaySymbol } from '@/components/media/OnDemandVideo';
import { useDisclosure } from '@/hooks/useDisclosure';
import { toAbsoluteUrl } from '@/services/transport';
import type { Media } from '@/types/api';

function toViewerItem({ kind, url, cardUrl }: Media): MediaViewerItem {
  const cardSource = { uri: toAbsoluteUrl(cardUrl) };
  return kind === 'video'
    ? { source: cardSource, videoUrl: url }
    : { source: { uri: toAbsoluteUrl(url) }, placeholder: cardSource };
}

/** Shows the card-size photos, which Discover has cached. Full sizes and videos load only in the viewer. */
export function ChickenGallery({ media, height }: { media: Media[]; height: number }): ReactNode {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const viewer = useDisclosure();
  return (
    <View style={{ height }}>
      <MediaPager
        items={media}
        index={index}
        height={height}
        onIndexChange={setIndex}
        renderItem={({ kind, cardUrl, thumbhash }) => (
          // Not a Touchable, whose pressed state would flash at the start of each scroll.
          <Pressable
            role="button"
            aria-label={t(kind === 'video' ? 'mediaViewer.playVideo' : 'mediaViewer.openPhoto')}
            className="flex-1 items-center justify-center"
            onPress={viewer.open}
          >
            <Photo url={cardUrl} thumbhash={thumbhash} contentPosition="top" className="absolute inset-0" />
            {kind === 'video' && <PlaySymbol />}
          </Pressable>
        )}
      />
      {media.length > 1 && (
        <Badge
          tone="onPhoto"
          label={`${index + 1} / ${media.length}`}
          className="absolute bottom-10 right-4"
        />
      )}
      {viewer.isOpen && (
        <MediaViewer items={media.map(toViewerItem)} initialIndex={index} onClose={viewer.close} />
      )}
    </View>
  );
}
