import { noop } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useEffect, useMemo } from 'react';
import { getAccessToken } from '@/services/access-token';
import { toAbsoluteUrl } from '@/services/transport';
import { useSessionStore } from '@/stores/session-store';
import type { Media } from '@/types/api';

/** Stores a new token in the session if the current one is old. Offline, the old one stays. */
export function renewAccessToken(): void {
  getAccessToken().catch(noop);
}

/**
 * The sources of a chat image, which needs the access token. They do not wait for a token refresh, and their
 * cache keys do not depend on the token, so a downloaded image opens offline.
 */
export function useChatImageSources({ cardUrl, url }: Media): { card: ImageSource; full: ImageSource } {
  const accessToken = useSessionStore((state) => state.session?.accessToken);
  useEffect(renewAccessToken, []);

  return useMemo(() => {
    const headers = { Authorization: `Bearer ${accessToken}` };
    const toSource = (path: string): ImageSource => ({ uri: toAbsoluteUrl(path), cacheKey: path, headers });
    return { card: toSource(cardUrl), full: toSource(url) };
  }, [accessToken, cardUrl, url]);
}
