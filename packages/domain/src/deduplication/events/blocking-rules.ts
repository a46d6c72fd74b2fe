import { listFactValues } from '../profiles/extract-facts';
import type { HeadlineProfile } from '../profiles/headline-profile';
import { hasCompatibleAmount } from './compare-amounts';
import { hasNameSubstitution } from './name-substitution';

/**
 * A funding round has two amounts, the sum raised and the valuation. A headline may state either.
 */
function hasComparableAmounts(left: HeadlineProfile, right: HeadlineProfile): boolean {
  return (
    left.amountsUsd.length > 0 &&
    right.amountsUsd.length > 0 &&
    left.statesValuation === right.statesValuation
  );
}

function hasAmountConflict(profile: HeadlineProfile, storyProfiles: HeadlineProfile[]): boolean {
  return (
    storyProfiles.some((other) => hasComparableAmounts(profile, other)) &&
    !storyProfiles.some((other) => hasCompatibleAmount(profile.amountsUsd, other.amountsUsd))
  );
}

/**
 * Tests whether both sides state an attribute, such as a state or a legal stage, with no equal
 * value.
 */
function hasFactConflict({ facts }: HeadlineProfile, storyProfiles: HeadlineProfile[]): boolean {
  const storyFacts = storyProfiles.flatMap((other) => other.facts);
  return facts.some(({ attribute }) => {
    const storyValues = listFactValues(storyFacts, attribute);
    return (
      storyValues.length > 0 &&
      !listFactValues(facts, attribute).some((value) => storyValues.includes(value))
    );
  });
}

/** A large story always has some headline with another subject, so most of them must conflict. */
function hasNameConflict(profile: HeadlineProfile, storyProfiles: HeadlineProfile[]): boolean {
  const namedProfiles = storyProfiles.filter((other) => other.termKinds.includes('name'));
  const conflictCount = namedProfiles.filter((other) => hasNameSubstitution(profile, other)).length;
  return conflictCount > namedProfiles.length / 2;
}

const BLOCKING_RULES = [hasAmountConflict, hasNameConflict, hasFactConflict];

/**
 * Tests whether `profile` contradicts a story. Each rule reads all of `storyProfiles`, so a
 * headline without an amount, name or location cannot connect two that conflict.
 */
export function isMergeBlocked(
  profile: HeadlineProfile,
  storyProfiles: HeadlineProfile[],
): boolean {
  return BLOCKING_RULES.some((hasConflict) => hasConflict(profile, storyProfiles));
}
