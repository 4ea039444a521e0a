import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { getToday } from '@/utils/dates';

/** The date in Bangkok. The component re-renders when the app returns to the foreground on a later day. */
export function useToday(): string {
  return useSyncExternalStore(focusManager.subscribe, getToday);
}
