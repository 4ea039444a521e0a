import type { InfiniteData, RefetchOptions } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

/** A refetch requests every loaded page, so each page after the first adds this much between two refetches. */
const INTERVAL_PER_PAGE_MS = 15_000;

interface RefetchableQuery {
  data: unknown;
  refetch: (options: RefetchOptions) => unknown;
}

/** Refetches when the screen gains focus. A tab stays mounted, so its query would not refetch by itself. */
export function useRefetchOnFocus({ data, refetch }: RefetchableQuery): void {
  const pageCount = (data as Partial<InfiniteData<unknown>> | undefined)?.pages?.length ?? 1;
  const minIntervalMs = useRef(0);
  const refetchedAt = useRef(-Infinity);

  useEffect(() => {
    minIntervalMs.current = (pageCount - 1) * INTERVAL_PER_PAGE_MS;
  }, [pageCount]);

  useFocusEffect(
    useCallback(() => {
      if (Date.now() - refetchedAt.current < minIntervalMs.current) return;
      refetchedAt.current = Date.now();
      void refetch({ cancelRefetch: false });
    }, [refetch]),
  );
}
