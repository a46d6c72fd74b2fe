import { expect, test } from 'vitest';

import { parseRetryAfter } from './parse-retry-after';

const NOW = new Date('2027-01-07T12:00:00Z');

test.each([
  ['120', 120_000],
  ['Thu, 07 Jan 2027 12:30:00 GMT', 1_800_000],
  ['Thu, 07 Jan 2027 11:00:00 GMT', 0],
  ['-5', 0],
  ['soon', 0],
  ['', 0],
  [null, 0],
])('converts %j to %i ms', (header, expectedDelayMs) => {
  expect(parseRetryAfter(header, NOW)).toBe(expectedDelayMs);
});
