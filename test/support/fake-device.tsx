import { randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';
import type { Device } from '@/device/device';
import { createFakeMedia } from './fake-media';
import { buildMedia } from './fixtures';

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** A test selects a value with `fireEvent.changeText` on the input labelled "date picker" or "time picker". */
function FakeDateTimePicker({ mode, value, onConfirm }) {
  return <TextInput aria-label={`${mode} picker`} value={value} onChangeText={onConfirm} />;
}

export function createFakeDevice(apiUrl): Device {
  return {
    apiUrl,
    secureStorage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    files: {
      uploadFile: jest.fn(async () => ({ status: 200, body: JSON.stringify(buildMedia()) })),
      storeFile: jest.fn(async () => `${randomUUID()}.jpg`),
      getStoredFileUri: (fileName) => `file:///stored/${fileName}`,
      deleteStoredFile: jest.fn(async () => {}),
      deleteAllStoredFiles: jest.fn(async () => {}),
    },
    downloads: {
      downloadArchive: jest.fn(async ({ fileName }) => ({
        status: 200,
        fileUri: `file:///cache/${fileName}`,
      })),
      shareArchive: jest.fn(async () => {}),
      deleteArchives: jest.fn(async () => {}),
    },
    calendar: { addEvent: jest.fn(async () => 'saved') },
    maps: { MapPreview: jest.fn(() => null), openPlace: jest.fn(async () => {}) },
    notifications: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      configurePresentation: jest.fn(async () => {}),
      getDeviceToken: jest.fn(async () => ({ token: 'device-token', platform: 'ios' })),
      addTokenListener: jest.fn(() => () => {}),
      addTapListener: jest.fn(() => () => {}),
      replaceReminders: jest.fn(async () => {}),
      clearNotifications: jest.fn(async () => {}),
    },
    media: createFakeMedia(),
    DateTimePicker: FakeDateTimePicker,
    SheetTextInput: TextInput,
    shareText: jest.fn(async () => {}),
    interceptBackButton: jest.fn(() => () => {}),
    openSystemSettings: jest.fn(async () => {}),
  };
}
