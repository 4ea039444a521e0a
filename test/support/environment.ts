import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Device, setDevice } from '@/device/device';
import { startSession } from '@/stores/session-store';
import { createFakeDevice } from './fake-device';
import { FakeServer } from './fake-server';
import { buildAccount, buildAppConfig, MY_USER_ID } from './fixtures';

// Importing this module gives each test of the file a new server, device and storage.
export let server: FakeServer;
export let device: Device;

beforeEach(async () => {
  server = new FakeServer();
  await server.start();
  server.handleRequest('getAppConfig', () => buildAppConfig());
  server.handleRequest('getAccount', () => buildAccount());
  device = createFakeDevice(server.url);
  setDevice(device);
  await AsyncStorage.clear();
});

afterEach(() => server.stop());

export const TOKENS = { userId: MY_USER_ID, accessToken: 'access-token', refreshToken: 'refresh-token' };

export function startTestSession() {
  startSession(TOKENS);
}
