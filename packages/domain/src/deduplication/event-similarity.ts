import { findCloseAmount, findTerm, getAmountKey, type HeadlineProfile } from './headline-profile';
import type { TermKind } from './term';

const WEIGHT_BY_TERM_KIND: Record<TermKind, number> = {
  boilerplate: 0.6,
  word: 1,
  city: 1.2,
  state: 1.2,
  country: 1.2,
  name: 1.5,
};
const AMOUNT_WEIGHT = 2;
/** "$11.6M" and "nearly $12 million" are one amount. */
const EQUAL_AMOUNT_TOLERANCE = 0.1;
/** Added to the denominator, so that two shared words cannot match a very short headline. */
const SMOOTHING_WEIGHT = 3;

/** The rarity of each term and amount key of a headline: 1 if unique, lower if frequent. */
export type RarityByKey = ReadonlyMap<string, number>;

function calculateTotalWeight({ terms, amountsUsd }: HeadlineProfile): number {
  const amountWeight = amountsUsd.length > 0 ? AMOUNT_WEIGHT : 0;
  return terms.reduce((sum, term) => sum + WEIGHT_BY_TERM_KIND[term.kind], amountWeight);
}

/**
 * Returns a weighted overlap coefficient from 0 to 1: the weight of the terms and the amount that
 * both headlines have, each multiplied by its rarity, over the weight of the shorter headline.
 */
export function calculateEventSimilarity(
  profile: HeadlineProfile,
  candidate: HeadlineProfile,
  rarityByKey: RarityByKey,
): number {
  const sharedAmount = findCloseAmount(profile, candidate, EQUAL_AMOUNT_TOLERANCE);
  let sharedWeight = sharedAmount
    ? AMOUNT_WEIGHT * (rarityByKey.get(getAmountKey(sharedAmount)) ?? 1)
    : 0;
  for (const candidateTerm of candidate.terms) {
    const rarity = rarityByKey.get(candidateTerm.text);
    const term = rarity && findTerm(profile, candidateTerm.text);
    if (!term) continue;
    // A word can be a name in one headline only, if the other starts with it or uses title case.
    const weight = (WEIGHT_BY_TERM_KIND[term.kind] + WEIGHT_BY_TERM_KIND[candidateTerm.kind]) / 2;
    sharedWeight += weight * rarity;
  }
  const totalWeight = Math.min(calculateTotalWeight(profile), calculateTotalWeight(candidate));
  return sharedWeight / (totalWeight + SMOOTHING_WEIGHT);
}

/** Tests whether the headlines have a name, a location or an amount in common. */
export function hasSharedIdentifier(left: HeadlineProfile, right: HeadlineProfile): boolean {
  const hasProperNounOf = ({ terms }: HeadlineProfile, other: HeadlineProfile): boolean =>
    terms.some(
      ({ kind, text }) => kind !== 'boilerplate' && kind !== 'word' && findTerm(other, text),
    );
  return (
    findCloseAmount(left, right, EQUAL_AMOUNT_TOLERANCE) !== undefined ||
    hasProperNounOf(left, right) ||
    hasProperNounOf(right, left)
  );
}
