/** Returns the value of EXPO_PUBLIC_API_URL without a trailing slash. */
export function parseApiUrl(value: unknown): string {
  if (typeof value !== 'string') throw new Error('EXPO_PUBLIC_API_URL is not set');
  return value.replace(/\/+$/, '');
}
