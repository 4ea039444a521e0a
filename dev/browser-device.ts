import { TextInput } from 'react-native';
import type { Device } from '@/device/device';
import type { KeyValueStorage } from '@/device/storage';
import { browserCalendar } from './browser-calendar';
import { browserDownloads } from './browser-downloads';
import { browserFiles } from './browser-files';
import { browserMaps } from './browser-maps';
import { browserNotifications } from './browser-notifications';
import { browserMedia } from './browser-media';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';

const browserStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export const browserDevice: Device = {
  apiUrl: `http://${location.hostname}:${document.getElementById('root')?.dataset.apiPort}`,
  secureStorage: browserStorage,
  cacheStorage: browserStorage,
  files: browserFiles,
  downloads: browserDownloads,
  calendar: browserCalendar,
  maps: browserMaps,
  notifications: browserNotifications,
  media: browserMedia,
  DateTimePicker: BrowserDateTimePicker,
  SheetTextInput: TextInput,
  shareText: async (message) => void prompt('A phone opens the share sheet with this text:', message),
  interceptBackButton(handler) {
    const handleKeyUp = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') handler();
    };
    window.addEventListener('keyup', handleKeyUp);
    return () => window.removeEventListener('keyup', handleKeyUp);
  },
  openSystemSettings: async () => console.info('A phone opens the system settings here.'),
};
