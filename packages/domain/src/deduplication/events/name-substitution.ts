import type { HeadlineProfile } from '../profiles/headline-profile';
import { hasSharedProperNoun } from './event-similarity';

/** A run of name terms, such as "Northwind Freight". */
interface Name {
  termIds: number[];
  /** The terms on both sides. Each is undefined at that end of the headline. */
  precedingId: number | undefined;
  followingId: number | undefined;
}

function listNames({ termIds, termKinds }: HeadlineProfile): Name[] {
  const names: Name[] = [];
  let startIndex = 0;
  termKinds.forEach((kind, index) => {
    if (kind !== 'name') {
      startIndex = index + 1;
    } else if (termKinds[index + 1] !== 'name') {
      names.push({
        termIds: termIds.slice(startIndex, index + 1),
        precedingId: startIndex > 0 ? termIds[startIndex - 1] : undefined,
        followingId: termIds[index + 1],
      });
    }
  });
  return names;
}

function isAbsentFrom(profile: HeadlineProfile, name: Name): boolean {
  return !name.termIds.some((termId) => profile.termIds.includes(termId));
}

/** Tests whether both names are first, follow the same term or precede the same term. */
function hasSamePosition(left: Name, right: Name): boolean {
  return (
    left.precedingId === right.precedingId ||
    (left.followingId !== undefined && left.followingId === right.followingId)
  );
}

/**
 * Tests whether one headline replaces a name of the other: its only name, or one in the same
 * position, as in "Acme to buy Northwind" and "Acme to buy Contoso". Other differing names are
 * details that one outlet mentions and another omits.
 */
export function hasNameSubstitution(left: HeadlineProfile, right: HeadlineProfile): boolean {
  const leftNames = listNames(left);
  const rightNames = listNames(right);
  const isSoleIdentifier =
    leftNames.length === 1 && rightNames.length === 1 && !hasSharedProperNoun(left, right);
  return leftNames.some(
    (leftName) =>
      isAbsentFrom(right, leftName) &&
      rightNames.some(
        (rightName) =>
          isAbsentFrom(left, rightName) &&
          (isSoleIdentifier || hasSamePosition(leftName, rightName)),
      ),
  );
}
