import { noop } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useEffect, useMemo } from 'react';
import { getDevice } from '@/device/device';
import { getAccessToken } from '@/services/access-token';
import { toAbsoluteUrl } from '@/services/transport';
import { useSentPhotosStore } from '@/stores/sent-photos-store';
import { useSessionStore } from '@/stores/session-store';
import type { Media } from '@/types/api';
import { useOutboxEntries } from '../session/session-services';

/** Stores a new token in the session if the current one is old. Offline, the old one stays. */
export function renewAccessToken(): void {
  getAccessToken().catch(noop);
}

function useStoredFileName(clientId: string): string | undefined {
  const hasClientId = (photo: { clientId: string }): boolean => photo.clientId === clientId;
  // `message:new` can arrive before the acknowledgement, while the entry is still in the outbox.
  const queuedPhoto = useOutboxEntries((entries) =>
    entries.filter((entry) => entry.kind === 'image').find(hasClientId),
  );
  const sentPhoto = useSentPhotosStore(({ photos }) => photos.find(hasClientId));
  return (queuedPhoto ?? sentPhoto)?.fileName;
}

/**
 * The sources of a chat image: the sender's stored file, or URLs that need the access token. These do not wait
 * for a token refresh, and their cache keys do not depend on the token, so a downloaded image opens offline.
 */
export function useChatImageSources(
  { cardUrl, url }: Media,
  clientId: string,
): { card: ImageSource; full: ImageSource } {
  const fileName = useStoredFileName(clientId);
  const accessToken = useSessionStore((state) => state.session?.accessToken);
  useEffect(renewAccessToken, []);

  return useMemo(() => {
    if (fileName) {
      const source = { uri: getDevice().files.getStoredFileUri(fileName) };
      return { card: source, full: source };
    }
    const headers = { Authorization: `Bearer ${accessToken}` };
    const toSource = (path: string): ImageSource => ({ uri: toAbsoluteUrl(path), cacheKey: path, headers });
    return { card: toSource(cardUrl), full: toSource(url) };
  }, [accessToken, cardUrl, fileName, url]);
}
