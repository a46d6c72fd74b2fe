import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInHour } from 'date-fns/constants';

const MAX_BACKOFF_INTERVAL_COUNT = 8;
/** Keeps one erroneous Retry-After header from outlasting the default backfill window. */
const MAX_RETRY_AFTER_MS = 12 * millisecondsInHour;

interface Failure {
  /** The number of consecutive failures, including this one. */
  failureCount: number;
  intervalMs: number;
  retryAfterMs?: number;
}

/** Returns `now` plus 1, 2, 4 and then always 8 intervals, or plus `retryAfterMs` if longer. */
export function calculateRetryTime(
  { failureCount, intervalMs, retryAfterMs = 0 }: Failure,
  now: Date,
): Date {
  const backoffMs = intervalMs * Math.min(2 ** (failureCount - 1), MAX_BACKOFF_INTERVAL_COUNT);
  return addMilliseconds(now, Math.max(backoffMs, Math.min(retryAfterMs, MAX_RETRY_AFTER_MS)));
}
