import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { BackHandler, Linking } from 'react-native';
import type { Device } from '../device';
import { getApiUrl } from './api-url';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';
import { phoneCalendar } from './phone-calendar';
import { phoneDownloads } from './phone-downloads';
import { phoneFiles } from './phone-files';
import { phoneMaps } from './phone-maps';
import { createPhoneNotifications } from './phone-notifications';
import { phoneMedia } from './phone-media';
import { fileStorage, keychainStorage } from './phone-storage';
import { shareText } from './share-text';

function interceptBackButton(handler: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handler();
    return true;
  });
  return () => subscription.remove();
}

export const phoneDevice: Device = {
  apiUrl: getApiUrl(),
  secureStorage: keychainStorage,
  cacheStorage: fileStorage,
  files: phoneFiles,
  downloads: phoneDownloads,
  calendar: phoneCalendar,
  maps: phoneMaps,
  notifications: createPhoneNotifications(() => import('expo-notifications')),
  media: phoneMedia,
  DateTimePicker: PhoneDateTimePicker,
  SheetTextInput: BottomSheetTextInput,
  shareText,
  interceptBackButton,
  openSystemSettings: () => Linking.openSettings(),
};
