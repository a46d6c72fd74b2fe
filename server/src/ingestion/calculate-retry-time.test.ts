import { expect, test } from 'vitest';

import { calculateRetryTime } from './calculate-retry-time';

const NOW = new Date('2027-01-07T00:00:00Z');
const INTERVAL_MS = 300_000;

test.each([
  [{ failureCount: 1 }, '00:05'],
  [{ failureCount: 3 }, '00:20'],
  [{ failureCount: 5000 }, '00:40'],
  [{ failureCount: 3, retryAfterMs: 60_000 }, '00:20'],
  [{ failureCount: 1, retryAfterMs: 7_200_000 }, '02:00'],
  [{ failureCount: 1, retryAfterMs: Infinity }, '12:00'],
])('schedules the retry of %o at %s', (failure, expectedTime) => {
  expect(calculateRetryTime({ ...failure, intervalMs: INTERVAL_MS }, NOW)).toEqual(
    new Date(`2027-01-07T${expectedTime}:00Z`),
  );
});
