/**
 * Converts a Retry-After header, in seconds or as an HTTP date, to milliseconds after `now`.
 * Returns 0 for a missing, invalid or past value.
 */
export function parseRetryAfter(header: string | null, now: Date): number {
  if (header === null) return 0;
  const seconds = Number(header);
  const delayMs = Number.isNaN(seconds) ? Date.parse(header) - now.getTime() : seconds * 1000;
  return delayMs > 0 ? delayMs : 0;
}
