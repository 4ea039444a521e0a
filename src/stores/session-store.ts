import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { getDevice } from '@/device/device';
import type { KeyValueStorage } from '@/device/storage';
import type { Tokens } from '@/types/api';

export interface Session extends Tokens {
  /** By the phone's clock, so a token's age is right even when that clock is wrong. */
  accessTokenReceivedAt: number;
}

// Resolves the device on each call, because this module loads before the entry point sets it.
const secureStorage: KeyValueStorage = {
  getItem: (key) => getDevice().secureStorage.getItem(key),
  setItem: (key, value) => getDevice().secureStorage.setItem(key, value),
  removeItem: (key) => getDevice().secureStorage.removeItem(key),
};

export const useSessionStore = create(
  persist((): { session: Session | null } => ({ session: null }), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => secureStorage),
    skipHydration: true,
  }),
);

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function startSession(tokens: Tokens): void {
  useSessionStore.setState({ session: { ...tokens, accessTokenReceivedAt: Date.now() } });
}

export function storeAccessToken(accessToken: string): void {
  const session = getSession();
  if (session) startSession({ ...session, accessToken });
}

export function endSession(): void {
  useSessionStore.setState({ session: null });
}
