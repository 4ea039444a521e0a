import { File, Paths } from 'expo-file-system';
import { deleteAsync, moveAsync, writeAsStringAsync } from 'expo-file-system/legacy';
import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from '../storage';

// A token refresh can finish after the phone has locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychainStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

const getFile = (key: string): File => new File(Paths.document, `${key}.json`);

export const fileStorage: KeyValueStorage = {
  getItem: async (key) => (getFile(key).exists ? getFile(key).text() : null),
  async setItem(key, value) {
    // Android writes in place, so a process that ends in mid-write would leave a truncated file.
    const temporaryUri = getFile(`${key}.partial`).uri;
    // File.write would block the JavaScript thread.
    await writeAsStringAsync(temporaryUri, value);
    await moveAsync({ from: temporaryUri, to: getFile(key).uri });
  },
  removeItem: (key) => deleteAsync(getFile(key).uri, { idempotent: true }),
};
