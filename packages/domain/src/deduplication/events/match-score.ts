import { millisecondsInDay } from 'date-fns/constants';

import { hasLegalStage } from '../profiles/extract-facts';
import type { HeadlineProfile } from '../profiles/headline-profile';
import { findEqualAmount } from './compare-amounts';
import { calculateEventSimilarity, hasSharedProperNoun, type RarityById } from './event-similarity';

export const MIN_MATCH_SCORE = 0.22;

/** An outlet rarely reports one event twice, and words its reports of different cases alike. */
const SAME_OUTLET_PENALTY = 0.15;
/** Many criminal cases have the same offense and stage. */
const UNIDENTIFIED_CASE_PENALTY = 0.15;
const OTHER_CATEGORY_PENALTY = 0.05;
const AGE_PENALTY_PER_DAY = 0.07;
const NEW_DEVELOPMENT_PENALTY = 0.06;
/** A preview or explainer shares its subject with the later report of what happened. */
const EXPLAINER_STORY_PENALTY = 0.04;
const COVERAGE_BONUS_PER_DOUBLING = 0.04;
const FIRST_COVERAGE_DURATION_DAYS = 0.8;

/** Returns 0 if the headlines share a name or a location. */
function calculateNoSharedNamePenalty(left: HeadlineProfile, right: HeadlineProfile): number {
  if (hasSharedProperNoun(left, right)) return 0;
  const isUnidentifiedCase =
    (hasLegalStage(left.facts) || hasLegalStage(right.facts)) &&
    findEqualAmount(left.amountsUsd, right.amountsUsd) === undefined;
  return (
    (isUnidentifiedCase ? UNIDENTIFIED_CASE_PENALTY : 0) +
    (left.category === right.category ? 0 : OTHER_CATEGORY_PENALTY)
  );
}

/**
 * While outlets first cover an event, the next headline on its subject is probably about it too.
 * After that, a headline on a widely covered subject is probably a follow-up: the result is
 * negative.
 */
function calculateCoverageBonus(headlineCount: number, ageDays: number): number {
  const remainingFraction = 1 - ageDays / FIRST_COVERAGE_DURATION_DAYS;
  return COVERAGE_BONUS_PER_DOUBLING * Math.log2(headlineCount) * remainingFraction;
}

/**
 * Returns the similarity of `profile` to the closest of `storyProfiles`, adjusted for context.
 * `ageMs` is the absolute time between the article's and the story's `publishedAt`.
 */
export function calculateMatchScore(
  profile: HeadlineProfile,
  storyProfiles: readonly HeadlineProfile[],
  ageMs: number,
  rarityById: RarityById,
): number {
  const ageDays = ageMs / millisecondsInDay;
  const similarities = storyProfiles.map(
    (other) =>
      calculateEventSimilarity(profile, other, rarityById) -
      calculateNoSharedNamePenalty(profile, other) -
      (other.outletDomain === profile.outletDomain ? SAME_OUTLET_PENALTY : 0),
  );
  const hasNewDevelopment =
    profile.development !== undefined &&
    storyProfiles.every((other) => other.development !== profile.development);
  const isExplainerStory = storyProfiles.every((other) => other.isExplainer);
  return (
    Math.max(...similarities) +
    calculateCoverageBonus(storyProfiles.length, ageDays) -
    AGE_PENALTY_PER_DAY * ageDays -
    (hasNewDevelopment ? NEW_DEVELOPMENT_PENALTY : 0) -
    (isExplainerStory ? EXPLAINER_STORY_PENALTY : 0)
  );
}
