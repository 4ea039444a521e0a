import '@expo/metro-runtime';
import { phoneDevice } from '@/device/phone/phone-device';
import { startApp } from '@/start-app';

startApp(phoneDevice);
