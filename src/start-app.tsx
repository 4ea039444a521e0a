import '../global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { type Device, setDevice } from '@/device/device';

const routes = require.context('./app');

function App(): ReactNode {
  return <ExpoRoot context={routes} />;
}

export function startApp(device: Device): void {
  setDevice(device);
  void preventAutoHideAsync();
  registerRootComponent(App);
}
