import { formatCompactAmount, formatStoryCount } from './format-number';

test.each([
  [5, '$5'],
  [9.5, '$9.50'],
  [250_000, '$250K'],
  [999_999, '$1M'],
  [3_500_000, '$3.5M'],
  [27_600_000, '$27.6M'],
  [6.2e9, '$6.2B'],
  [1.25e12, '$1.25T'],
])('formatCompactAmount(%d) is %s', (amountUsd, expected) => {
  expect(formatCompactAmount(amountUsd)).toBe(expected);
});

test.each([
  [0, '0 stories'],
  [1, '1 story'],
  [24_000, '24,000 stories'],
])('formatStoryCount(%d) is %s', (storyCount, expected) => {
  expect(formatStoryCount(storyCount)).toBe(expected);
});
