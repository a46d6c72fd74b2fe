export interface Ratio {
  numerator: number;
  denominator: number;
}

/** Returns how many of `items` satisfy `predicate`, out of all `items`. */
export function calculateRatio<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): Ratio {
  return { numerator: items.filter(predicate).length, denominator: items.length };
}

export function formatDecimal({ numerator, denominator }: Ratio): string {
  if (denominator === 0) return 'n/a';
  return `${(numerator / denominator).toFixed(3)} (${numerator}/${denominator})`;
}

export function formatPercentage({ numerator, denominator }: Ratio): string {
  if (denominator === 0) return 'n/a';
  return `${((100 * numerator) / denominator).toFixed(1)}% (${numerator}/${denominator})`;
}
