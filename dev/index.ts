import '@expo/metro-runtime';
import { startApp } from '@/start-app';
import { browserDevice } from './browser-device';

startApp(browserDevice);
