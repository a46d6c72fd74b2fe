import { subMinutes } from 'date-fns';

import { formatDay, formatRelativeTime, formatTimestamp } from './format-time';

const NOW = new Date(2027, 0, 7, 12);

test.each([
  [-5, 'just now'],
  [0, 'just now'],
  [59, '59m ago'],
  [60, '1h ago'],
  [1439, '23h ago'],
  [1440, '1d ago'],
])('formatRelativeTime shows an age of %d minutes as %j', (ageMinutes, expected) => {
  expect(formatRelativeTime(subMinutes(NOW, ageMinutes), NOW, 'short')).toBe(expected);
});

test.each([
  ['9:12 AM', new Date(2027, 0, 7, 9, 12)],
  ['Jan 6, 9:12 AM', new Date(2027, 0, 6, 9, 12)],
  ['Dec 31, 2026, 9:12 AM', new Date(2026, 11, 31, 9, 12)],
])('formatTimestamp returns %j', (expected, time) => {
  expect(formatTimestamp(time, NOW)).toBe(expected);
});

test.each([
  ['Today', 7],
  ['Yesterday', 6],
  ['Jan 5', 5],
])('formatDay returns %j', (expected, dayOfMonth) => {
  expect(formatDay(new Date(2027, 0, dayOfMonth), NOW)).toBe(expected);
});
