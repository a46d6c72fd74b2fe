import type { Story } from '@dollar-docket/domain/stories/story';
import { createWatchMatcher } from '@dollar-docket/domain/watches/match-watch';
import type { Watch } from '@dollar-docket/domain/watches/watch';
import { useMemo } from 'react';

import { watches } from './watch-store';

/** Returns the watches in the order of their creation. */
export function useWatches(): Watch[] {
  const records = watches.useRecords((allRecords) => allRecords);
  return useMemo(
    () =>
      [...records.values()].sort(
        (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt),
      ),
    [records],
  );
}

export function useMatchingWatches(story: Story): Watch[] {
  const allWatches = useWatches();
  const matchers = useMemo(() => allWatches.map(createWatchMatcher), [allWatches]);
  return allWatches.filter((_, index) => matchers[index]?.(story));
}
