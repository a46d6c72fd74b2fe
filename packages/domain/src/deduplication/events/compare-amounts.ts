const EQUAL_TOLERANCE = 0.04;
const ROUNDING_TOLERANCE = 0.1;
/** Reports of one event differ by this much through revised estimates and exchange rates. */
const COMPATIBLE_TOLERANCE = 0.25;

function isWithinTolerance(leftUsd: number, rightUsd: number, tolerance: number): boolean {
  return Math.abs(leftUsd - rightUsd) <= tolerance * Math.max(leftUsd, rightUsd);
}

function hasOneSignificantDigit(amountUsd: number): boolean {
  return Number(amountUsd.toPrecision(1)) === amountUsd;
}

/**
 * "$11.6M" equals "nearly $12 million" and "$53M" equals "over $50 million". "$15M" is not "$16M".
 */
function isEqualAfterRounding(leftUsd: number, rightUsd: number): boolean {
  return (
    isWithinTolerance(leftUsd, rightUsd, EQUAL_TOLERANCE) ||
    (isWithinTolerance(leftUsd, rightUsd, ROUNDING_TOLERANCE) &&
      [leftUsd, rightUsd].some(hasOneSignificantDigit))
  );
}

/** Returns one of `leftAmounts` that equals one of `rightAmounts`, allowing for rounding. */
export function findEqualAmount(leftAmounts: number[], rightAmounts: number[]): number | undefined {
  return leftAmounts.find((leftUsd) =>
    rightAmounts.some((rightUsd) => isEqualAfterRounding(leftUsd, rightUsd)),
  );
}

/** Tests whether any two amounts are close enough to describe one event. */
export function hasCompatibleAmount(leftAmounts: number[], rightAmounts: number[]): boolean {
  return leftAmounts.some((leftUsd) =>
    rightAmounts.some((rightUsd) => isWithinTolerance(leftUsd, rightUsd, COMPATIBLE_TOLERANCE)),
  );
}
