import { writeAsStringAsync } from 'expo-file-system/legacy';
import * as SecureStore from 'expo-secure-store';
import { fileStorage, keychainStorage } from '@/device/phone/phone-storage';

const mockValues = new Map();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  getItemAsync: async (key) => mockValues.get(key) ?? null,
  setItemAsync: jest.fn(async (key, value) => mockValues.set(key, value)),
  deleteItemAsync: async (key) => mockValues.delete(key),
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents/' },
  File: jest.fn((directory, fileName) => {
    const uri = directory + fileName;
    return { uri, exists: mockValues.has(uri), text: async () => mockValues.get(uri) };
  }),
}));
jest.mock('expo-file-system/legacy', () => ({
  writeAsStringAsync: jest.fn(async (uri, value) => mockValues.set(uri, value)),
  moveAsync: async ({ from, to }) => mockValues.set(to, mockValues.get(from)).delete(from),
  deleteAsync: async (uri) => mockValues.delete(uri),
}));

describe.each(Object.entries({ keychainStorage, fileStorage }))('%s', (_name, storage) => {
  it('returns a stored value', async () => {
    await storage.setItem('key', 'ไก่งาม');

    expect(await storage.getItem('key')).toBe('ไก่งาม');
  });

  it('returns null for a removed key', async () => {
    await storage.setItem('key', 'value');
    await storage.removeItem('key');

    expect(await storage.getItem('key')).toBeNull();
  });
});

it('keeps the previous file after an interrupted write', async () => {
  await fileStorage.setItem('key', 'previous');
  writeAsStringAsync.mockImplementationOnce(async (uri, value) => {
    mockValues.set(uri, value.slice(0, 2));
    throw new Error('No space left on device');
  });

  await expect(fileStorage.setItem('key', 'next')).rejects.toThrow('No space left');

  expect(await fileStorage.getItem('key')).toBe('previous');
});

it('keeps keychain items accessible while the phone is locked', async () => {
  await keychainStorage.setItem('session', 'tokens');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', 'tokens', {
    keychainAccessible: 'afterFirstUnlock',
  });
});
