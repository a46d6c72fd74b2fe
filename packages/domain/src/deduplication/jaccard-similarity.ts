/** Returns the size of the intersection divided by the size of the union, or 0 for two empty sets. */
export function calculateJaccardSimilarity(
  leftTokens: ReadonlySet<string>,
  rightTokens: ReadonlySet<string>,
): number {
  let sharedCount = 0;
  for (const token of leftTokens) {
    if (rightTokens.has(token)) sharedCount += 1;
  }
  return sharedCount === 0 ? 0 : sharedCount / (leftTokens.size + rightTokens.size - sharedCount);
}
