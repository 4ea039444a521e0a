import Constants from 'expo-constants';

const DEFAULT_SERVER_PORT = 3000;

/** Returns `EXPO_PUBLIC_API_URL`, or else the server on the computer that serves the bundle. */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/$/, '');

  const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0];
  if (!bundlerHost) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
  return `http://${bundlerHost}:${DEFAULT_SERVER_PORT}`;
}
