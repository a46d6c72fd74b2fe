import type { Watch } from '@dollar-docket/domain/watches/watch';
import { listUnreadMatches, type WatchMatch } from '@dollar-docket/domain/watches/watch-matches';
import { useMemo } from 'react';

import { useWatches } from './use-watches';
import { watchMatches } from './watch-store';

export interface WatchActivity {
  watch: Watch;
  matches: readonly WatchMatch[];
  unreadStoryIds: readonly string[];
}

export function useWatchActivity(): WatchActivity[] {
  const watches = useWatches();
  const matchesByWatchId = watchMatches.useRecords((allRecords) => allRecords);
  return useMemo(
    () =>
      watches.map((watch) => {
        const matches = matchesByWatchId.get(watch.id) ?? [];
        const unreadStoryIds = listUnreadMatches(watch, matches).map((match) => match.story.id);
        return { watch, matches, unreadStoryIds };
      }),
    [watches, matchesByWatchId],
  );
}

/** Counts a story once, even if several watches match it. */
export function countUnreadStories(activities: readonly WatchActivity[]): number {
  return new Set(activities.flatMap((activity) => activity.unreadStoryIds)).size;
}
