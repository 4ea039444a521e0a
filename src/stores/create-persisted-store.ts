import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

/** A store kept in AsyncStorage under `name`. List it in `persisted-stores.ts`, which loads it at start. */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
): PersistedStore<State> {
  return create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}
