import { Image } from 'expo-image';
import { type ReactNode, useRef, useState } from 'react';
import { MediaViewer } from '@/components/media/MediaViewer';
import { renewAccessToken, useChatImageSources } from '@/hooks/chat/useChatImageSources';
import { useSocketEvent } from '@/hooks/session/session-services';
import { useDisclosure } from '@/hooks/useDisclosure';
import { removeSentPhoto } from '@/stores/sent-photos-store';
import type { Media } from '@/types/api';
import { PhotoFrame } from './PhotoFrame';

export function MessagePhoto({ image, clientId }: { image: Media; clientId: string }): ReactNode {
  const sources = useChatImageSources(image, clientId);
  const viewer = useDisclosure();
  const hasFailed = useRef(false);
  const [attemptCount, setAttemptCount] = useState(0);

  // expo-image does not repeat a failed download, so a reconnect remounts it.
  useSocketEvent('connect', () => {
    if (hasFailed.current) setAttemptCount(attemptCount + 1);
    hasFailed.current = false;
  });

  function handleLoadError(): void {
    hasFailed.current = true;
    // Without its stored file, a sent photo loads from the server.
    removeSentPhoto(clientId);
  }

  function openViewer(): void {
    renewAccessToken();
    viewer.open();
  }

  return (
    <>
      <PhotoFrame photo={image} onPress={openViewer}>
        <Image
          key={attemptCount}
          source={sources.card}
          placeholder={{ thumbhash: image.thumbhash }}
          placeholderContentFit="cover"
          cachePolicy="memory-disk"
          transition={180}
          onError={handleLoadError}
          style={{ flex: 1 }}
        />
      </PhotoFrame>
      {viewer.isOpen && (
        <MediaViewer items={[{ source: sources.full, placeholder: sources.card }]} onClose={viewer.close} />
      )}
    </>
  );
}
