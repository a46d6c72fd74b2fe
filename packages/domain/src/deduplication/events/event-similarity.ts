import { findTermKind, type HeadlineProfile } from '../profiles/headline-profile';
import { AMOUNT_WEIGHT, getAmountId, isProperNoun, WEIGHT_BY_TERM_KIND } from '../profiles/term';
import { findEqualAmount } from './compare-amounts';

/** Added to the denominator, so that two shared words cannot match a very short headline. */
const SMOOTHING_WEIGHT = 3;

/** By term id or amount id: 1 for one that is unique to a story, lower for a frequent one. */
export type RarityById = ReadonlyMap<number, number>;

/**
 * Returns a weighted overlap coefficient from 0 to 1: the weight of the terms and the amount that
 * both headlines have, each multiplied by its rarity, over the weight of the shorter headline.
 */
export function calculateEventSimilarity(
  left: HeadlineProfile,
  right: HeadlineProfile,
  rarityById: RarityById,
): number {
  const amountUsd = findEqualAmount(left.amountsUsd, right.amountsUsd);
  let sharedWeight = amountUsd ? AMOUNT_WEIGHT * (rarityById.get(getAmountId(amountUsd)) ?? 1) : 0;
  for (const termId of left.termIds) {
    const rightKind = findTermKind(right, termId);
    const leftKind = rightKind && findTermKind(left, termId);
    if (!leftKind) continue;
    // The kinds differ when the case of only one headline shows that a word is a name.
    const weight = (WEIGHT_BY_TERM_KIND[leftKind] + WEIGHT_BY_TERM_KIND[rightKind]) / 2;
    sharedWeight += weight * (rarityById.get(termId) ?? 1);
  }
  return sharedWeight / (Math.min(left.totalWeight, right.totalWeight) + SMOOTHING_WEIGHT);
}

/** Tests whether the headlines have a name or a location in common. */
export function hasSharedProperNoun(left: HeadlineProfile, right: HeadlineProfile): boolean {
  return left.termIds.some((termId) => {
    const rightKind = findTermKind(right, termId);
    const leftKind = rightKind && findTermKind(left, termId);
    return leftKind && (isProperNoun(leftKind) || isProperNoun(rightKind));
  });
}
