import type { ReactNode } from 'react';
import { RemoteImage } from '@/components/core/RemoteImage';
import { MediaViewer } from '@/components/media/MediaViewer';
import { renewAccessToken, useChatImageSources } from '@/hooks/chat/useChatImageSources';
import { useDisclosure } from '@/hooks/useDisclosure';
import { removeSentPhoto } from '@/stores/sent-photos-store';
import type { Media } from '@/types/api';
import { PhotoFrame } from './PhotoFrame';

export function MessagePhoto({ image, clientId }: { image: Media; clientId: string }): ReactNode {
  const sources = useChatImageSources(image, clientId);
  const viewer = useDisclosure();

  function openViewer(): void {
    renewAccessToken();
    viewer.open();
  }

  return (
    <>
      <PhotoFrame photo={image} onPress={openViewer}>
        <RemoteImage
          source={sources.card}
          placeholder={{ thumbhash: image.thumbhash }}
          placeholderContentFit="cover"
          transition={180}
          // Without its stored file, a sent photo loads from the server.
          onError={() => removeSentPhoto(clientId)}
          style={{ flex: 1 }}
        />
      </PhotoFrame>
      {viewer.isOpen && (
        <MediaViewer items={[{ source: sources.full, placeholder: sources.card }]} onClose={viewer.close} />
      )}
    </>
  );
}
