import { parseApiUrl } from '@dollar-docket/mobile/src/services/parse-api-url';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_API_PORT = 3000;

/** Returns the server's address on the computer that serves this bundle. */
export function getDevelopmentApiUrl(): string {
  const { hostname } =
    Platform.OS === 'web' ? window.location : new URL(`http://${Constants.expoConfig?.hostUri}`);
  const port = Number(process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT);
  return parseApiUrl(process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${port}`);
}
