import { onlineManager } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useEffect, useState } from 'react';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

/** An image that stays on disk for offline use. It repeats a failed download, which expo-image does not. */
export function RemoteImage({ onError, ...imageProps }: Omit<ImageProps, 'onLoad'>): ReactNode {
  const [retryCount, setRetryCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) return;
    function retryDownload(): void {
      if (!onlineManager.isOnline()) return;
      setHasFailed(false);
      setRetryCount(retryCount + 1);
    }
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
    const retryTimer = setTimeout(retryDownload, delayMs);
    const unsubscribe = onlineManager.subscribe(retryDownload);
    return () => {
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }, [hasFailed, retryCount]);

  return (
    <Image
      key={retryCount}
      cachePolicy="memory-disk"
      {...imageProps}
      onLoad={() => setHasFailed(false)}
      onError={(event) => {
        setHasFailed(true);
        onError?.(event);
      }}
    />
  );
}
