import type { HeadlineProfile } from './headline-profile';

/** The terms on both sides of a name. Each is undefined at that end of the headline. */
interface NameContext {
  precedingId: number | undefined;
  followingId: number | undefined;
}

/** Returns the context of each run of name terms in `profile` that shares no term with `other`. */
function listUnsharedNames(profile: HeadlineProfile, other: HeadlineProfile): NameContext[] {
  const { termIds, termKinds } = profile;
  const contexts: NameContext[] = [];
  let precedingId: number | undefined;
  let isShared = false;
  termIds.forEach((termId, index) => {
    if (termKinds[index] !== 'name') {
      precedingId = termId;
      isShared = false;
      return;
    }
    isShared ||= other.termIds.includes(termId);
    const isEndOfName = termKinds[index + 1] !== 'name';
    if (isEndOfName && !isShared) contexts.push({ precedingId, followingId: termIds[index + 1] });
  });
  return contexts;
}

/**
 * Tests whether the headlines put different names in the same position: first, after the same term
 * ("to buy Northwind", "to buy Contoso") or before the same term ("Okafor sentenced", "Ruiz
 * sentenced"). Names in other positions are details that one outlet mentions and another omits.
 */
export function hasNameSubstitution(left: HeadlineProfile, right: HeadlineProfile): boolean {
  const rightNames = listUnsharedNames(right, left);
  return listUnsharedNames(left, right).some(({ precedingId, followingId }) =>
    rightNames.some(
      (rightName) =>
        rightName.precedingId === precedingId ||
        (followingId !== undefined && rightName.followingId === followingId),
    ),
  );
}
