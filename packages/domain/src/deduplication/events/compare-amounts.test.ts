import { expect, test } from 'vitest';

import { findEqualAmount, hasCompatibleAmount } from './compare-amounts';

test.each([
  [11.6e6, 12e6, 11.6e6],
  [53e6, 50e6, 53e6],
  [15e6, 16e6, undefined],
  [57e6, 50e6, undefined],
])('findEqualAmount of %d and %d is %s', (leftUsd, rightUsd, expected) => {
  expect(findEqualAmount([leftUsd], [rightUsd])).toBe(expected);
});

test.each([
  [[100], [75], true],
  [[100], [74], false],
  [[400e6, 6e9], [400e6], true],
  [[100], [], false],
])('hasCompatibleAmount of %j and %j is %s', (leftAmounts, rightAmounts, expected) => {
  expect(hasCompatibleAmount(leftAmounts, rightAmounts)).toBe(expected);
});
