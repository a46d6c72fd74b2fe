import { filterStories, type CategoryFilter } from '@dollar-docket/domain/stories/category-filter';
import { excludeStories } from '@dollar-docket/domain/stories/story';
import { useMemo } from 'react';

import { useFrozenValue } from '../../hooks/use-frozen-value';
import type { CachedFeed } from './cached-feed';
import { useFeed } from './feed-store';

interface DisplayedFeed {
  feed: CachedFeed | null;
  /** The number of synced stories that pass the filter and are not in `feed` yet. */
  newStoryCount: number;
}

/** Follows the synced feed, except while `isScrolled`, so that a sync never moves visible rows. */
export function useDisplayedFeed(isScrolled: boolean, filter: CategoryFilter): DisplayedFeed {
  const latestFeed = useFeed();
  const feed = useFrozenValue(latestFeed, isScrolled);

  const newStoryCount = useMemo(() => {
    if (!feed || !latestFeed || feed === latestFeed) return 0;
    return filterStories(excludeStories(latestFeed.stories, feed.stories), filter).length;
  }, [feed, latestFeed, filter]);
  return { feed, newStoryCount };
}
