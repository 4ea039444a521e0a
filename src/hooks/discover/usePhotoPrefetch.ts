import { useEffect, useState } from 'react';
import type { Chicken } from '@/types/api';
import { useIsOnline } from '../query/app-status';
import { PhotoPrefetcher } from './photo-prefetcher';

export function usePhotoPrefetch(cards: Chicken[]): void {
  const [prefetcher] = useState(() => new PhotoPrefetcher());
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) prefetcher.setCards(cards);
    return () => prefetcher.setCards([]);
  }, [prefetcher, cards, isOnline]);
}
