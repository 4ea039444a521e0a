import type { ExpoConfig } from 'expo/config';
import englishTexts from './assets/locales/en.json';
import { version } from './package.json';

const APP_ID = 'app.kaingam';
const BRAND_COLOR = '#FF6B4A';
const permissionTexts = englishTexts.ios;

const config: ExpoConfig = {
  name: 'KaiNgam',
  slug: 'kaingam',
  scheme: 'kaingam',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: { en: './assets/locales/en.json', th: './assets/locales/th.json' },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    // Without Firebase's file the app has no FCM token, and schedules local reminders instead.
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // A restored backup would hold the outbox and the cache without the keystore's tokens.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Libraries declare these. The system's event editor and photo picker need no permission.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  extra: { hasAndroidMapsKey: Boolean(process.env.ANDROID_GOOGLE_MAPS_API_KEY) },
  plugins: [
    'expo-router',
    ['expo-localization', { supportedLocales: ['th', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    // The app never requests this permission, but the App Store requires its text because the library links PhotoKit.
    ['expo-image-picker', { photosPermission: permissionTexts.NSPhotoLibraryUsageDescription }],
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: permissionTexts.NSMicrophoneUsageDescription,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: permissionTexts.NSCalendarsUsageDescription,
        // The app reads no reminders, but expo-calendar aborts at start on iOS when this text is missing.
        remindersPermission: permissionTexts.NSRemindersUsageDescription,
      },
    ],
    ['expo-notifications', { icon: './assets/icons/notification-icon.png', color: BRAND_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_GOOGLE_MAPS_API_KEY }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-icon.png',
        imageWidth: 128,
        backgroundColor: '#FAFAFA',
        dark: { image: './assets/icons/splash-icon.png', backgroundColor: '#141110' },
      },
    ],
  ],
};

export default config;
