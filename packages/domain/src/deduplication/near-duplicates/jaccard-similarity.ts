import { createTokenSet } from './hash-headline';

export const MIN_JACCARD_SIMILARITY = 0.8;

/** Returns the shared tokens of two normalized headlines as a fraction of all their tokens. */
export function calculateJaccardSimilarity(leftHeadline: string, rightHeadline: string): number {
  const leftTokens = createTokenSet(leftHeadline);
  const rightTokens = createTokenSet(rightHeadline);
  const sharedCount = [...leftTokens].filter((token) => rightTokens.has(token)).length;
  return sharedCount / (leftTokens.size + rightTokens.size - sharedCount);
}

/**
 * Returns how many tokens two sets of these sizes must share to reach `MIN_JACCARD_SIMILARITY`.
 * Solves `shared / (leftSize + rightSize - shared) >= 4 / 5` in integers, to avoid rounding error.
 */
export function calculateMinSharedCount(leftSize: number, rightSize: number): number {
  return Math.ceil((4 * (leftSize + rightSize)) / 9);
}

/**
 * Returns, in ascending order, the sizes of the sets that can be near duplicates of one of `size`.
 */
export function listComparableSizes(size: number): number[] {
  const sizes: number[] = [];
  for (let otherSize = Math.ceil((4 * size) / 5); 4 * otherSize <= 5 * size; otherSize += 1) {
    sizes.push(otherSize);
  }
  return sizes;
}
