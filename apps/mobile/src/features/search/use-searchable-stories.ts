import { getFoldedStoryText } from '@dollar-docket/domain/stories/folded-story-text';
import { sortByTime } from '@dollar-docket/domain/stories/ranking';
import { excludeStories, type Story } from '@dollar-docket/domain/stories/story';
import { useEffect, useMemo } from 'react';

import { useFeed } from '../feed/feed-store';
import { useSavedStories } from '../saved/saved-store';

/** Returns the cached and the saved stories, once each, newest first. */
export function useSearchableStories(): Story[] {
  const feed = useFeed();
  const savedStories = useSavedStories();
  const stories = useMemo(() => {
    const feedStories = feed?.stories ?? [];
    return sortByTime(feedStories.concat(excludeStories(savedStories, feedStories)));
  }, [feed, savedStories]);

  // Folds the text while the screen opens, so that the first keystroke does not wait for it.
  useEffect(() => stories.forEach(getFoldedStoryText), [stories]);
  return stories;
}
