import { filterStories } from '@dollar-docket/domain/stories/category-filter';
import type { Feed } from '@dollar-docket/domain/stories/feed';
import { buildFeedSections } from '@dollar-docket/domain/stories/feed-sections';
import { useMemo } from 'react';

import type { StorySection } from '../story/story-list';
import { useFeedViewStore } from './feed-view-store';

/** Returns the stories of `feed` under the selected filter and sort order. */
export function useFeedSections(feed: Feed | null): StorySection[] {
  const { filter, sortOrder } = useFeedViewStore();
  return useMemo(() => {
    if (!feed) return [];
    const stories = filterStories(feed.stories, filter);
    const sections = buildFeedSections(stories, sortOrder, new Date(feed.generatedAt));
    return [
      { stories: sections.recentStories },
      { title: 'Earlier', stories: sections.earlierStories },
    ];
  }, [feed, filter, sortOrder]);
}
