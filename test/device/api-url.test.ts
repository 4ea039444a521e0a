import Constants from 'expo-constants';
import { getApiUrl } from '@/device/phone/api-url';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  Constants.expoConfig.hostUri = '192.0.2.10:8081';
});

it('prefers EXPO_PUBLIC_API_URL, without its trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';

  expect(getApiUrl()).toBe('https://api.example.com');
});

it("uses the bundler's host in development", () => {
  expect(getApiUrl()).toBe('http://192.0.2.10:3000');
});

it('names the missing variable in a release build', () => {
  Constants.expoConfig.hostUri = undefined;

  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
});
