import { findCloseAmount, type HeadlineProfile } from './headline-profile';
import { hasNameSubstitution } from './name-substitution';

/** Reports of one event differ by this much through rounding and revised estimates. */
const COMPATIBLE_AMOUNT_TOLERANCE = 0.25;

type BlockingRule = (
  profile: HeadlineProfile,
  storyProfiles: readonly HeadlineProfile[],
) => boolean;

/** A funding round has two amounts, the sum raised and the valuation, and a headline may state either. */
function hasComparableAmounts(left: HeadlineProfile, right: HeadlineProfile): boolean {
  return (
    left.amountsUsd.length > 0 &&
    right.amountsUsd.length > 0 &&
    left.statesValuation === right.statesValuation
  );
}

const hasAmountConflict: BlockingRule = (profile, storyProfiles) =>
  storyProfiles.some((other) => hasComparableAmounts(profile, other)) &&
  !storyProfiles.some((other) => findCloseAmount(profile, other, COMPATIBLE_AMOUNT_TOLERANCE));

const hasFactConflict: BlockingRule = ({ facts }, storyProfiles) =>
  facts.some(({ attribute }) => {
    const storyFacts = storyProfiles
      .flatMap((other) => other.facts)
      .filter((fact) => fact.attribute === attribute);
    return (
      storyFacts.length > 0 &&
      !storyFacts.some(({ value }) =>
        facts.some((fact) => fact.attribute === attribute && fact.value === value),
      )
    );
  });

/** A large story has some headline with another subject, so most of them must conflict. */
const hasNameConflict: BlockingRule = (profile, storyProfiles) => {
  const namedProfiles = storyProfiles.filter(({ terms }) =>
    terms.some((term) => term.kind === 'name'),
  );
  const conflictCount = namedProfiles.filter((other) => hasNameSubstitution(profile, other)).length;
  return conflictCount > namedProfiles.length / 2;
};

const BLOCKING_RULES = [hasAmountConflict, hasFactConflict, hasNameConflict];

/**
 * Tests whether `profile` contradicts a story. Each rule reads all of `storyProfiles`, so a headline
 * without an amount, location or name cannot connect two that conflict.
 */
export function isMergeBlocked(
  profile: HeadlineProfile,
  storyProfiles: readonly HeadlineProfile[],
): boolean {
  return BLOCKING_RULES.some((hasConflict) => hasConflict(profile, storyProfiles));
}
