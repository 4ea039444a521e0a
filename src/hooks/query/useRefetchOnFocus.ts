import type { RefetchOptions } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Refetches each time the screen gains focus. A tab stays mounted, so its query would not refetch by itself. */
export function useRefetchOnFocus({ refetch }: { refetch: (options: RefetchOptions) => unknown }): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
