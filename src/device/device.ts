import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { CalendarAdapter } from './calendar';
import type { DateTimePickerProps } from './date-time-picker';
import type { DownloadAdapter } from './downloads';
import type { FileAdapter } from './files';
import type { MapAdapter } from './maps';
import type { NotificationAdapter } from './notifications';
import type { MediaAdapter } from './media';
import type { KeyValueStorage } from './storage';

/** The capabilities that only a phone has. The entry point hands in an implementation. */
export interface Device {
  apiUrl: string;
  /** For tokens. */
  secureStorage: KeyValueStorage;
  /** For the offline cache, which can exceed the 2 MB that AsyncStorage reads in one value on Android. */
  cacheStorage: KeyValueStorage;
  files: FileAdapter;
  downloads: DownloadAdapter;
  calendar: CalendarAdapter;
  maps: MapAdapter;
  notifications: NotificationAdapter;
  media: MediaAdapter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** A text input that keeps its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
  /** Opens the system's share sheet. */
  shareText(message: string): Promise<void>;
  /** Handles Android's back button until the returned function is called. */
  interceptBackButton(handler: () => void): () => void;
  openSystemSettings(): Promise<void>;
}

let currentDevice: Device | undefined;

export function setDevice(device: Device): void {
  currentDevice = device;
}

export function getDevice(): Device {
  if (!currentDevice) throw new Error('getDevice() was called before setDevice()');
  return currentDevice;
}
