import AsyncStorage from '@react-native-async-storage/async-storage';
import type { OutboxEntry } from './outbox-entry';

/** A change to `OutboxEntry` needs a new version and a migration in `loadEntries`. */
const FORMAT_VERSION = 1;

export interface OutboxStorage {
  loadEntries(): Promise<OutboxEntry[]>;
  saveEntries(entries: OutboxEntry[]): Promise<void>;
}

export function createOutboxStorage(userId: string): OutboxStorage {
  const key = `outbox:${userId}`;
  return {
    async loadEntries() {
      const json = await AsyncStorage.getItem(key);
      return json ? (JSON.parse(json) as { entries: OutboxEntry[] }).entries : [];
    },
    saveEntries(entries) {
      if (entries.length === 0) return AsyncStorage.removeItem(key);
      return AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, entries }));
    },
  };
}
