import { findTerm, type HeadlineProfile } from './headline-profile';

/** The terms on both sides of a name. Each is undefined at that end of the headline. */
interface NameContext {
  precedingText: string | undefined;
  followingText: string | undefined;
}

/** Returns the context of each run of name terms in `profile` that shares no word with `other`. */
function listUnsharedNames(profile: HeadlineProfile, other: HeadlineProfile): NameContext[] {
  const { terms } = profile;
  const contexts: NameContext[] = [];
  let startIndex = 0;
  terms.forEach((term, index) => {
    if (term.kind !== 'name') {
      startIndex = index + 1;
    } else if (terms[index + 1]?.kind !== 'name') {
      if (terms.slice(startIndex, index + 1).some(({ text }) => findTerm(other, text))) return;
      contexts.push({
        precedingText: terms[startIndex - 1]?.text,
        followingText: terms[index + 1]?.text,
      });
    }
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
  return listUnsharedNames(left, right).some(({ precedingText, followingText }) =>
    rightNames.some(
      (rightName) =>
        rightName.precedingText === precedingText ||
        (followingText !== undefined && rightName.followingText === followingText),
    ),
  );
}
