import { memoizeByIdentity } from '@dollar-docket/domain/collections/memoize-by-identity';
import type { Story } from '@dollar-docket/domain/stories/story';
import { createWatchMatcher } from '@dollar-docket/domain/watches/match-watch';
import type { Watch } from '@dollar-docket/domain/watches/watch';

import { watches } from './watch-store';

// Every mounted row uses these two, so they are cached per argument and not per component.
const sortWatches = memoizeByIdentity((records: ReadonlyMap<string, Watch>): Watch[] =>
  [...records.values()].sort(
    (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt),
  ),
);
export const getWatchMatcher = memoizeByIdentity(createWatchMatcher);

/** Returns the watches in the order of their creation. */
export function useWatches(): readonly Watch[] {
  return watches.useRecords(sortWatches);
}

export function useMatchingWatches(story: Story): Watch[] {
  return useWatches().filter((watch) => getWatchMatcher(watch)(story));
}
